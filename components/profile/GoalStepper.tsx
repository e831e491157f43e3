import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { MAX_GOAL_HOURS, MIN_GOAL_HOURS } from '@/types/profile';

import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';

const STEP_HOURS = 0.25;

interface GoalStepperProps {
  goalHours: number;
  onChange(goalHours: number): void;
}

export function GoalStepper({ goalHours, onChange }: GoalStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  return (
    <Card>
      <Row gap="xs">
        <IconButton
          icon="remove"
          label={t('profile.decreaseGoal')}
          isDisabled={goalHours <= MIN_GOAL_HOURS}
          onPress={() => onChange(goalHours - STEP_HOURS)}
        />
        <Column fill align="center" aria-live="polite">
          <Figure text={formatDuration(goalHours * 60)} />
        </Column>
        <IconButton
          icon="add"
          label={t('profile.increaseGoal')}
          isDisabled={goalHours >= MAX_GOAL_HOURS}
          onPress={() => onChange(goalHours + STEP_HOURS)}
        />
      </Row>
    </Card>
  );
}
