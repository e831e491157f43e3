import { groupSleepDays } from '@/domain/analytics/sleepDays';
import { summarizeSleep } from '@/domain/export/reportSummary';
import { buildSessionCsv } from '@/domain/export/sessionCsv';
import { buildSleepDiary, type DiaryRow } from '@/domain/export/sleepDiary';
import { buildSleepReport, getUsualWakeMinute } from '@/domain/export/sleepReport';
import { getLocalDate } from '@/domain/time/zonedTime';
import type { LocaleStore } from '@/stores/localeStore';
import type { ExportRequest } from '@/types/export';
import type { PlatformServices } from '@/types/platform';
import type { EndedSession } from '@/types/sleep';
import type { DateRange } from '@/types/time';

import { renderReportHtml } from './report/reportHtml';
import type { HistoryService } from '../history/historyService';
import type { ProfileService } from '../profile/profileService';

const PREVIEW_ROW_COUNT = 12;

interface Dependencies extends Pick<PlatformServices, 'clock'> {
  history: HistoryService;
  localeStore: LocaleStore;
  profile: ProfileService;
}

export interface ExportPreview {
  sessionCount: number;
  nightCount: number;
  averageAsleepMinutes: number | null;
  /** The end of the sleep diary. */
  diaryRows: DiaryRow[];
}

export interface ExportContent {
  loadPreview(range: DateRange): Promise<ExportPreview>;
  buildCsv(sessions: EndedSession[]): string;
  buildReportHtml(sessions: EndedSession[], request: ExportRequest): Promise<string>;
}

export function createExportContent(dependencies: Dependencies): ExportContent {
  const { clock, history, localeStore, profile } = dependencies;

  return {
    async loadPreview(range) {
      const schedule = profile.getProfile();
      const sessions = await history.listSessions(range);
      const days = groupSleepDays(sessions, schedule);
      const sleep = summarizeSleep(days);
      const latestSessions = await history.attachSegments(sessions.slice(-PREVIEW_ROW_COUNT));
      const { rows } = buildSleepDiary(latestSessions, getUsualWakeMinute(sleep, schedule));
      return {
        sessionCount: sessions.length,
        nightCount: days.length,
        averageAsleepMinutes: sleep?.asleepMinutes ?? null,
        diaryRows: rows.slice(-PREVIEW_ROW_COUNT),
      };
    },
    buildCsv(sessions) {
      const usesDecimalComma = localeStore.getState().formatter.formatNumber(0.5, 1).includes(',');
      return buildSessionCsv(sessions, profile.getProfile(), usesDecimalComma);
    },
    async buildReportHtml(sessions, { patientName, range }) {
      const report = buildSleepReport(await history.attachSegments(sessions), profile.getProfile());
      const today = getLocalDate(clock.getTime(), clock.getTimeZone());
      return renderReportHtml(report, { patientName, range, today }, localeStore.getState());
    },
  };
}
