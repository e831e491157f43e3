import type { PlatformServices } from '@/types/platform';

import type { CreateFakeState } from './fakeState';

type SharedService =
  'clock' | 'configuration' | 'fileStore' | 'permissions' | 'secretStore' | 'sendRequest';

/** The parts of the simulated phone that the fakes of its system apps build on. */
export interface FakeContext extends Pick<PlatformServices, SharedService> {
  createState: CreateFakeState;
}
