import { createMixRepository } from '@/database/mixRepository';

import type { AccountServices } from './createAccountServices';
import type { CoreServices } from './createCoreServices';
import type { MediaServices } from './createMediaServices';
import type { SleepServices } from './createSleepServices';
import { createMixService, type MixService } from './mixes/mixService';
import { startMixTriggers } from './mixes/mixTriggers';

export interface MixServices {
  mixes: MixService;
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
  onDispose(
    startMixTriggers({
      logger: platform.logger,
      mixStore: mixes.store,
      playback,
      sessionSetupStore,
      trackingStore: tracking.store,
    }),
  );
  return { mixes };
}
