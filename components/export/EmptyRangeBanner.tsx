import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import type { DateRange } from '@/types/time';

import { Banner } from '../ui/Banner';

interface EmptyRangeBannerProps {
  historyRange: DateRange;
  onSelectAll(): void;
}

export function EmptyRangeBanner({ historyRange, onSelectAll }: EmptyRangeBannerProps): ReactNode {
  const { t } = useTranslation();
  const range = useFormatter().formatDateRange(historyRange, 'dayMonthYear');
  return (
    <Banner
      tone="info"
      icon="calendar-clear-outline"
      title={t('export.emptyRange.title')}
      message={t('export.emptyRange.message', { range })}
      action={{ label: t('export.emptyRange.action'), onPress: onSelectAll }}
    />
  );
}
