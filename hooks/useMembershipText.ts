import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getMembership } from '@/domain/entitlement/membership';
import { getLocalDate } from '@/domain/time/zonedTime';

import { useClock } from './useClock';
import { useFormatter } from './useFormatter';
import { useServices } from './useServices';

/** One line on the subscription's state, or on what Premium offers to someone who never had it. */
export function useMembershipText(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { now, timeZone } = useClock();
  const entitlement = useStore(useServices().account.store, (state) => state.entitlement);
  const { status, endsAt } = getMembership(entitlement, now);
  if (status === 'free') return t('paywall.membership.offer');
  if (endsAt === null) return t('paywall.membership.active');
  const date = formatDate(getLocalDate(endsAt, timeZone), 'dayMonthYear');
  return t(`paywall.membership.${status}`, { date });
}
