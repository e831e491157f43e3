import { createHealthSyncRepository } from '@/database/healthSyncRepository';
import { createHealthSettingsStore } from '@/stores/healthSettingsStore';

import type { AccountServices } from './createAccountServices';
import type { CoreServices } from './createCoreServices';
import type { SleepServices } from './createSleepServices';
import { createHealthImporter } from './health/healthImporter';
import { createHealthSyncService, type HealthSyncService } from './health/healthSyncService';
import { createHealthWriter } from './health/healthWriter';

export interface SharingServices {
  healthSync: HealthSyncService;
}

export async function createSharingServices(
  services: CoreServices & SleepServices & AccountServices,
): Promise<SharingServices> {
  const { platform, database, history, profile, onDispose } = services;
  const healthDependencies = {
    ...platform,
    history,
    profile,
    healthSettingsStore: await createHealthSettingsStore(platform),
    healthSyncRepository: createHealthSyncRepository(database),
  };
  const healthSync = createHealthSyncService({
    ...healthDependencies,
    importer: createHealthImporter(healthDependencies),
    writer: createHealthWriter(healthDependencies),
  });
  onDispose(healthSync.dispose);

  return { healthSync };
}
