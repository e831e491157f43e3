import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TAG_ICONS } from '@/data/tagIcons';
import type { Factor } from '@/domain/coaching/associations';
import { useFormatter } from '@/hooks/useFormatter';

import { ListRow, type ListRowContent } from '../ui/ListRow';

export function FactorRow({ factor, subtitle }: { factor: Factor; subtitle: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMinuteOfDay } = useFormatter();

  function describeFactor(): ListRowContent {
    if (factor.type === 'tag') {
      return { icon: TAG_ICONS[factor.tag], title: t(`checkIn.tags.${factor.tag}`) };
    }
    if (factor.type === 'sound') {
      return { icon: 'musical-notes-outline', title: t('coach.patterns.sound') };
    }
    const time = formatMinuteOfDay(factor.afterMinute);
    return { icon: 'time-outline', title: t('coach.patterns.lateBedtime', { time }) };
  }

  return <ListRow {...describeFactor()} subtitle={subtitle} />;
}
