import { createMixRepository } from '@/database/mixRepository';

import type { AccountServices } from './createAccountServices';
import type { CoreServices } from './createCoreServices';
import type { MediaServices } from './createMediaServices';
import type { SleepServices } from './createSleepServices';
import { createMixService, type MixService } from './mixes/mixService';
import { startMixTriggers } from './mixes/mixTriggers';
import { createSessionSoundService, type SessionSoundService } from './mixes/sessionSoundService';

export interface MixServices {
  mixes: MixService;
  sessionSound: SessionSoundService;
}

export async function createMixServices(
  services: CoreServices & SleepServices & AccountServices & MediaServices,
): Promise<MixServices> {
  const { platform, database, entitlement, playback, sessionSetupStore, tracking, onDispose } =
    services;
  const mixRepository = createMixRepository(database);
  const mixes = await createMixService({
    ...platform,
    mixRepository,
    limitsStore: entitlement.store,
  });
  const sessionSound = createSessionSoundService({ ...services, mixes });
  onDispose(
    startMixTriggers({
      localeStore: services.locale.store,
      logger: platform.logger,
      mixes,
      playback,
      sessionSetupStore,
      sessionSound,
      trackingStore: tracking.store,
    }),
  );
  return { mixes, sessionSound };
}
