import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tip, TipId } from '@/domain/coaching/weeklyTips';
import { useClock } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';

import { AdviceRow } from './AdviceRow';
import { TipCard } from './TipCard';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';

interface TipListProps {
  tips: Tip[];
  hasDismissedTips: boolean;
  onChange(): Promise<unknown>;
}

export function TipList({ tips, hasDismissedTips, onChange }: TipListProps): ReactNode {
  const { t } = useTranslation();
  const { coach } = useServices();
  const { today } = useClock();
  const dismissal = useMutation({
    mutationFn: ({ id, title }: { id: TipId; title: string }) => coach.dismissTip(id, title, today),
    onSuccess: onChange,
  });
  const restoration = useMutation({ mutationFn: coach.restoreTips, onSuccess: onChange });
  return (
    <>
      <SectionTitle title={t('coach.week.title')} />
      {tips.map((tip) => (
        <TipCard
          key={tip.id}
          tip={tip}
          onDismiss={(title) => dismissal.mutate({ id: tip.id, title })}
        />
      ))}
      {tips.length === 0 && (
        <Card>
          <AdviceRow
            badge={{ icon: 'checkmark', tone: 'success' }}
            title={t('coach.week.emptyTitle')}
            message={t('coach.week.emptyMessage')}
          />
        </Card>
      )}
      {hasDismissedTips && (
        <Button
          variant="plain"
          size="small"
          label={t('coach.week.restore')}
          onPress={restoration.mutate}
        />
      )}
    </>
  );
}
