import type { EpochRepository } from '@/database/epochRepository';
import type { RecommendationRepository } from '@/database/recommendationRepository';
import { selectCompleteNights } from '@/domain/analytics/nightStatistics';
import type { SleepDay } from '@/domain/analytics/sleepDays';
import {
  ASSOCIATION_DAY_COUNT,
  findAssociations,
  type Association,
} from '@/domain/coaching/associations';
import {
  findRecurringNoise,
  summarizeEnvironment,
  type EnvironmentSummary,
  type NightEpochs,
} from '@/domain/coaching/environment';
import { planTonight, type TonightPlan } from '@/domain/coaching/tonightPlan';
import { selectWeeklyTips, TIP_TYPES, type Tip, type TipId } from '@/domain/coaching/weeklyTips';
import { DEBT_DAY_COUNT } from '@/domain/scores/sleepDebt';
import { DAYS_PER_WEEK } from '@/domain/time/calendar';
import { getTrailingRange } from '@/domain/time/localDate';
import type { LocalDate } from '@/types/time';

import type { HistoryAccess } from '../analytics/analyticsService';
import type { HistoryService } from '../history/historyService';
import type { ProfileService } from '../profile/profileService';

export interface CoachReport {
  plan: TonightPlan;
  tips: Tip[];
  hasDismissedTips: boolean;
  environment: EnvironmentSummary;
  /** Null without premium. */
  associations: Association[] | null;
}

interface Dependencies {
  history: HistoryService;
  profile: ProfileService;
  epochRepository: EpochRepository;
  recommendationRepository: RecommendationRepository;
}

export interface CoachService {
  loadTonightPlan(today: LocalDate): Promise<TonightPlan>;
  loadReport(access: HistoryAccess): Promise<CoachReport>;
  /** Hides the tip for seven days, starting on `date`. `text` is its title as shown. */
  dismissTip(id: TipId, text: string, date: LocalDate): Promise<void>;
  restoreTips(): Promise<void>;
}

export function createCoachService(dependencies: Dependencies): CoachService {
  const { history, profile, epochRepository, recommendationRepository } = dependencies;

  async function listRecentNights(today: LocalDate, dayCount: number): Promise<SleepDay[]> {
    const range = getTrailingRange(today, dayCount);
    return selectCompleteNights(await history.listSleepDays(range), range);
  }

  async function loadEpochs({ mainSession }: SleepDay): Promise<NightEpochs> {
    return { epochs: await epochRepository.list(mainSession.id), timeZone: mainSession.timeZone };
  }

  async function loadReport({ today, limits }: HistoryAccess): Promise<CoachReport> {
    const schedule = profile.getProfile();
    const recentNights = await listRecentNights(today, DEBT_DAY_COUNT);
    const plan = planTonight(recentNights, schedule, today);

    const week = getTrailingRange(today, DAYS_PER_WEEK);
    const nights = selectCompleteNights(recentNights, week);
    const recurringNoise = findRecurringNoise(await Promise.all(nights.map(loadEpochs)));
    const allTips = selectWeeklyTips({ nights, schedule, plan, recurringNoise });
    const dismissedIds = await recommendationRepository.listIdsDismissedSince(week.firstDate);
    const tips = allTips.filter(({ id }) => !dismissedIds.includes(id));
    return {
      plan,
      tips,
      hasDismissedTips: tips.length < allTips.length,
      environment: summarizeEnvironment(recentNights),
      associations: limits.canViewDetailedCoaching
        ? findAssociations(await listRecentNights(today, ASSOCIATION_DAY_COUNT))
        : null,
    };
  }

  return {
    loadReport,
    loadTonightPlan: async (today) =>
      planTonight(await listRecentNights(today, DEBT_DAY_COUNT), profile.getProfile(), today),
    dismissTip: (id, text, date) =>
      recommendationRepository.save({ id, date, type: TIP_TYPES[id], text, dismissed: true }),
    restoreTips: recommendationRepository.clearDismissals,
  };
}
