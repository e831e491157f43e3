import type { PlatformServices } from '@/types/platform';

import { createAccountServices, type AccountServices } from './createAccountServices';
import { createCoreServices, type CoreServices } from './createCoreServices';
import { createInsightServices, type InsightServices } from './createInsightServices';
import { createMediaServices, type MediaServices } from './createMediaServices';
import { createMixServices, type MixServices } from './createMixServices';
import { createSharingServices, type SharingServices } from './createSharingServices';
import { createSleepServices, type SleepServices } from './createSleepServices';

export type Services = CoreServices &
  SleepServices &
  AccountServices &
  MediaServices &
  MixServices &
  InsightServices &
  SharingServices;

async function createSubjectServices(core: CoreServices): Promise<Services> {
  const base = {
    ...core,
    ...(await createSleepServices(core)),
    ...(await createAccountServices(core)),
  };
  const media = await createMediaServices(base);
  return {
    ...base,
    ...media,
    ...(await createMixServices({ ...base, ...media })),
    ...(await createInsightServices(base)),
    ...(await createSharingServices(base)),
  };
}

/** Waits only for local storage, never for the network. */
export async function createServices(platform: PlatformServices): Promise<Services> {
  const core = await createCoreServices(platform);
  try {
    return await createSubjectServices(core);
  } catch (error) {
    await core.dispose();
    throw error;
  }
}
