import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Association } from '@/domain/coaching/associations';

import { FactorRow } from './FactorRow';
import { BottomSheet } from '../ui/BottomSheet';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** The factors that made no notable difference, as one row that opens their counts. */
export function SimilarFactorsCard({ associations }: { associations: Association[] }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('coach.patterns.similar');
  return (
    <Card>
      <ListRow
        icon="swap-horizontal-outline"
        title={title}
        subtitle={t('coach.patterns.similarCount', { count: associations.length })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={title} onClose={() => setIsSheetOpen(false)}>
          {associations.map(({ factor, withFactor, withoutFactor }, index) => (
            <FactorRow
              key={index}
              factor={factor}
              subtitle={t('coach.patterns.counts', {
                withCount: withFactor.nightCount,
                withoutCount: withoutFactor.nightCount,
              })}
            />
          ))}
        </BottomSheet>
      )}
    </Card>
  );
}
