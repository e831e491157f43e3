import type { NoticeRepository } from '@/database/noticeRepository';
import type { SessionRepository } from '@/database/sessionRepository';
import { getTrailingRange } from '@/domain/time/localDate';
import { getLatestEnd } from '@/domain/tracking/sessionLifecycle';
import type { EndedSession, Notice } from '@/types/sleep';

export const APNEA_HISTORY_DAY_COUNT = 14;

export interface NoticeDetail {
  type: Notice['type'];
  session: EndedSession;
  /** Nights with elevated apnea risk in the 14 days up to the session's date. */
  elevatedNightCount: number;
}

interface Dependencies {
  noticeRepository: NoticeRepository;
  sessionRepository: SessionRepository;
}

export interface NoticeService {
  addNoticesForSession(session: EndedSession): Promise<void>;
  listNotices(): Promise<NoticeDetail[]>;
  dismissNotice(type: Notice['type']): Promise<void>;
}

export function createNoticeService({
  noticeRepository,
  sessionRepository,
}: Dependencies): NoticeService {
  async function findDetail({ type, sessionId }: Notice): Promise<NoticeDetail | null> {
    const session = await sessionRepository.findEnded(sessionId);
    if (session === null) return null;
    const range = getTrailingRange(session.sleepDate, APNEA_HISTORY_DAY_COUNT);
    const elevatedDates = (await sessionRepository.listFinished(range))
      .filter(({ apneaRisk }) => apneaRisk === 'elevated')
      .map(({ sleepDate }) => sleepDate);
    return { type, session, elevatedNightCount: new Set(elevatedDates).size };
  }

  return {
    async addNoticesForSession(session) {
      // These give a time without a date, so a later session outdates them.
      await noticeRepository.delete('interrupted');
      await noticeRepository.delete('stoppedAutomatically');
      const types: Notice['type'][] = [];
      if (session.isInterrupted) types.push('interrupted');
      if (session.end >= getLatestEnd(session)) types.push('stoppedAutomatically');
      if (session.apneaRisk === 'elevated') types.push('apneaElevated');
      return noticeRepository.save(types.map((type) => ({ type, sessionId: session.id })));
    },
    async listNotices() {
      const details = await Promise.all((await noticeRepository.list()).map(findDetail));
      return details.filter((detail) => detail !== null);
    },
    dismissNotice: noticeRepository.delete,
  };
}
