import { createEpochRepository } from '@/database/epochRepository';
import { createRecommendationRepository } from '@/database/recommendationRepository';
import { createBedtimeReminderStore } from '@/stores/bedtimeReminderStore';

import { createAnalyticsService, type AnalyticsService } from './analytics/analyticsService';
import { createManualNightService, type ManualNightService } from './analytics/manualNightService';
import {
  createBedtimeReminderService,
  type BedtimeReminderService,
} from './coaching/bedtimeReminderService';
import { createCoachService, type CoachService } from './coaching/coachService';
import type { AccountServices } from './createAccountServices';
import type { CoreServices } from './createCoreServices';
import type { SleepServices } from './createSleepServices';

export interface InsightServices {
  analytics: AnalyticsService;
  bedtimeReminder: BedtimeReminderService;
  coach: CoachService;
  manualNights: ManualNightService;
}

export async function createInsightServices(
  services: CoreServices & SleepServices & AccountServices,
): Promise<InsightServices> {
  const { platform, database, entitlement, history, locale, profile, tracking } = services;
  const coach = createCoachService({
    history,
    profile,
    epochRepository: createEpochRepository(database),
    recommendationRepository: createRecommendationRepository(database),
  });
  const bedtimeReminder = createBedtimeReminderService({
    ...platform,
    coach,
    reminderStore: await createBedtimeReminderStore(platform),
    historyStore: history.store,
    localeStore: locale.store,
    profileStore: profile.store,
    trackingStore: tracking.store,
  });
  services.onDispose(bedtimeReminder.dispose);

  return {
    analytics: createAnalyticsService({ history, profile }),
    bedtimeReminder,
    coach,
    manualNights: createManualNightService({
      ...platform,
      history,
      limitsStore: entitlement.store,
    }),
  };
}
