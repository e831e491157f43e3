import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@/domain/time/zonedTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useGoBack } from '@/hooks/useGoBack';
import { useServices } from '@/hooks/useServices';
import type { EndedSession } from '@/types/sleep';

import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';

export function SessionHeader({ session }: { session: EndedSession }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const { history } = useServices();
  const goBack = useGoBack();
  const [isConfirming, setIsConfirming] = useState(false);
  const dates = {
    firstDate: getLocalDate(session.start, session.timeZone),
    lastDate: session.sleepDate,
  };

  async function deleteSession(): Promise<void> {
    await history.deleteSession(session.id);
    goBack();
  }

  return (
    <>
      <ScreenHeader
        title={formatDateRange(dates, 'weekdayDayMonth')}
        trailing={
          <IconButton
            icon="trash-outline"
            label={t('sleep.delete.label')}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('sleep.delete.title')}
          message={t('sleep.delete.message')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteSession}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
