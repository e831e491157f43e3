import type { PlatformServices } from '@/types/platform';

import { createAccountServices, type AccountServices } from './createAccountServices';
import { createCoreServices, type CoreServices } from './createCoreServices';
import { createSleepServices, type SleepServices } from './createSleepServices';

export type Services = CoreServices & SleepServices & AccountServices;

export async function createServices(platform: PlatformServices): Promise<Services> {
  const core = await createCoreServices(platform);
  const sleep = await createSleepServices(core);
  const account = await createAccountServices(core);
  return { ...core, ...sleep, ...account };
}
