import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ASSOCIATION_DAY_COUNT,
  MIN_GROUP_NIGHT_COUNT,
  type Association,
} from '@/domain/coaching/associations';

import { AdviceRow } from './AdviceRow';
import { AssociationCard } from './AssociationCard';
import { SimilarFactorsCard } from './SimilarFactorsCard';
import { UpgradeCard } from '../analytics/UpgradeCard';
import { Card } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';

/** `associations` is null without premium. */
export function AssociationSection({
  associations,
}: {
  associations: Association[] | null;
}): ReactNode {
  const { t } = useTranslation();

  function renderAssociations(): ReactNode {
    if (associations === null) return <UpgradeCard feature="coaching" />;
    if (associations.length === 0) {
      return (
        <Card>
          <AdviceRow
            badge={{ icon: 'swap-horizontal-outline' }}
            title={t('coach.patterns.emptyTitle')}
            message={t('coach.patterns.emptyMessage', { nightCount: MIN_GROUP_NIGHT_COUNT })}
          />
        </Card>
      );
    }
    const similarAssociations = associations.filter(({ direction }) => direction === 'similar');
    const notableAssociations = associations.filter(({ direction }) => direction !== 'similar');
    return (
      <>
        <Text variant="caption" color="textMuted">
          {t('coach.patterns.description', { dayCount: ASSOCIATION_DAY_COUNT })}
        </Text>
        {notableAssociations.map((association, index) => (
          <AssociationCard key={index} {...association} />
        ))}
        {similarAssociations.length > 0 && (
          <SimilarFactorsCard associations={similarAssociations} />
        )}
      </>
    );
  }

  return (
    <>
      <SectionTitle title={t('coach.patterns.title')} />
      {renderAssociations()}
    </>
  );
}
