import { createExportRepository } from '@/database/exportRepository';
import { createHealthSyncRepository } from '@/database/healthSyncRepository';
import { createSessionRepository } from '@/database/sessionRepository';
import { createHealthSettingsStore } from '@/stores/healthSettingsStore';

import type { AccountServices } from './createAccountServices';
import type { CoreServices } from './createCoreServices';
import type { SleepServices } from './createSleepServices';
import { createExportContent } from './export/exportContent';
import { createExportFileCleaner } from './export/exportFileCleaner';
import { createExportService, type ExportService } from './export/exportService';
import { createHealthImporter } from './health/healthImporter';
import { createHealthSyncService, type HealthSyncService } from './health/healthSyncService';
import { createHealthWriter } from './health/healthWriter';

export interface SharingServices {
  exporter: ExportService;
  healthSync: HealthSyncService;
}

export async function createSharingServices(
  services: CoreServices & SleepServices & AccountServices,
): Promise<SharingServices> {
  const { platform, database, entitlement, history, locale, profile, onDispose } = services;
  const healthDependencies = {
    ...platform,
    history,
    profile,
    healthSettingsStore: await createHealthSettingsStore(platform),
    healthSyncRepository: createHealthSyncRepository(database),
    sessionRepository: createSessionRepository(database),
  };
  const healthSync = createHealthSyncService({
    ...healthDependencies,
    importer: createHealthImporter(healthDependencies),
    writer: createHealthWriter(healthDependencies),
  });
  onDispose(healthSync.dispose);

  const exporter = createExportService({
    ...platform,
    history,
    content: createExportContent({ ...platform, history, profile, localeStore: locale.store }),
    exportRepository: createExportRepository(database),
    fileCleaner: createExportFileCleaner(platform),
    limitsStore: entitlement.store,
  });
  onDispose(exporter.dispose);

  return { exporter, healthSync };
}
