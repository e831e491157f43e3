import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { formatPrice } from '@/i18n/formatPrice';
import { colors, radii, spacing } from '@/theme';
import type { Plan, PlanId } from '@/types/platform/billing';

import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const PLAN_CARD_HEIGHT = 100;
const MONTHS_PER_PERIOD = { year: 12, month: 1 };

interface PlanPickerProps {
  plans: Plan[];
  selectedPlanId: PlanId;
  onChange(planId: PlanId): void;
}

export function PlanPicker({ plans, selectedPlanId, onChange }: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  return (
    <Row
      role="radiogroup"
      aria-label={t('paywall.plans.label')}
      align="stretch"
      gap="md"
      style={styles.plans}
    >
      {plans.map(({ id, period, price, currencyCode, displayPrice }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === selectedPlanId}
          hasHaptics
          style={[styles.card, id === selectedPlanId && styles.selectedCard]}
          onPress={() => onChange(id)}
        >
          <Text variant="caption" color="textSecondary">
            {t(`paywall.plans.${period}.name`)}
          </Text>
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {displayPrice}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`paywall.plans.${period}.note`, {
              price: formatPrice(price / MONTHS_PER_PERIOD[period], currencyCode, locale),
            })}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  plans: { marginTop: spacing.xs },
  card: {
    flex: 1,
    minHeight: PLAN_CARD_HEIGHT,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedCard: {
    borderColor: colors.primaryText,
    backgroundColor: colors.primarySurface,
    boxShadow: `0 0 0 1px ${colors.primaryText}`,
  },
});
