import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TAG_ICONS } from '@/data/tagIcons';
import type { Association } from '@/domain/coaching/associations';
import { useFormatter } from '@/hooks/useFormatter';
import { colors } from '@/theme';

import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const DIRECTION_TONES = { longer: 'success', shorter: 'accent', similar: 'neutral' } as const;

export function AssociationCard(association: Association): ReactNode {
  const { factor, withFactor, withoutFactor, direction, differenceMinutes } = association;
  const { t } = useTranslation();
  const { formatDuration, formatMinuteOfDay } = useFormatter();
  const longestMinutes = Math.max(1, withFactor.asleepMinutes, withoutFactor.asleepMinutes);

  function describeFactor(): { icon: IconName; title: string } {
    if (factor.type === 'tag') {
      return { icon: TAG_ICONS[factor.tag], title: t(`checkIn.tags.${factor.tag}`) };
    }
    if (factor.type === 'sound') {
      return { icon: 'musical-notes-outline', title: t('coach.patterns.sound') };
    }
    const time = formatMinuteOfDay(factor.afterMinute);
    return { icon: 'time-outline', title: t('coach.patterns.lateBedtime', { time }) };
  }

  function renderGroup(name: 'withFactor' | 'withoutFactor', color: string): ReactNode {
    const { nightCount, asleepMinutes } = association[name];
    return (
      <Column accessible gap="xs">
        <Row justify="space-between" gap="sm">
          <Text variant="caption" color="textSecondary">
            {t('coach.groupWithCount', { group: t(`coach.patterns.${name}`), count: nightCount })}
          </Text>
          <Text variant="captionStrong">{formatDuration(asleepMinutes)}</Text>
        </Row>
        <ProgressBar fraction={asleepMinutes / longestMinutes} color={color} />
      </Column>
    );
  }

  const { icon, title } = describeFactor();
  return (
    <Card>
      <ListRow
        leading={<IconBadge icon={icon} tone={DIRECTION_TONES[direction]} />}
        title={title}
        subtitle={t(`coach.patterns.${direction}`, { duration: formatDuration(differenceMinutes) })}
      />
      {renderGroup('withFactor', colors.primaryBright)}
      {renderGroup('withoutFactor', colors.borderStrong)}
      {withFactor.qualityScore !== null && withoutFactor.qualityScore !== null && (
        <Text variant="caption" color="textMuted">
          {t('coach.patterns.quality', {
            withScore: withFactor.qualityScore,
            withoutScore: withoutFactor.qualityScore,
          })}
        </Text>
      )}
    </Card>
  );
}
