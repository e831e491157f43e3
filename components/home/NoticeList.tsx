import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SESSION_HOURS } from '@/domain/tracking/sessionLifecycle';
import { useFormatter } from '@/hooks/useFormatter';
import { useHistoryQuery } from '@/hooks/useHistoryQuery';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useServices } from '@/hooks/useServices';
import { APNEA_HISTORY_DAY_COUNT, type NoticeDetail } from '@/services/history/noticeService';

import { Banner } from '../ui/Banner';

export function NoticeList(): ReactNode {
  const { t } = useTranslation();
  const openSession = useOpenSession();
  const { formatTime } = useFormatter();
  const { notices } = useServices();
  const query = useHistoryQuery(['notices'], notices.listNotices);
  const dismissal = useMutation({
    mutationFn: notices.dismissNotice,
    onSuccess: () => query.refetch(),
  });

  function buildMessage({ type, session, elevatedNightCount }: NoticeDetail): string {
    if (type === 'apneaElevated') {
      return t('home.notices.apneaElevated.message', {
        count: elevatedNightCount,
        dayCount: APNEA_HISTORY_DAY_COUNT,
      });
    }
    const time = formatTime(session.end, session.timeZone);
    if (session.state === 'aborted') return t('home.notices.interrupted.tooShort', { time });
    return t(`home.notices.${type}.message`, { time, hours: MAX_SESSION_HOURS });
  }

  return query.data?.map((notice) => (
    <Banner
      key={notice.type}
      icon={notice.type === 'apneaElevated' ? 'pulse' : 'alert-circle-outline'}
      title={t(`home.notices.${notice.type}.title`)}
      message={buildMessage(notice)}
      action={{
        label: t('home.notices.viewNight'),
        onPress: () => openSession(notice.session),
      }}
      onDismiss={() => dismissal.mutate(notice.type)}
    />
  ));
}
