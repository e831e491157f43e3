import type { Entitlement } from '@/types/entitlement';
import type { Timestamp } from '@/types/time';

import { getLimits } from './limits';
import { DAY_MS } from '../time/units';

const TRIAL_REMINDER_LEAD_MS = DAY_MS;

export interface Membership {
  status: 'free' | 'trial' | 'premium' | 'expired';
  /** The end of the latest period, if there is one. */
  endsAt: Timestamp | null;
}

export function getMembership(entitlement: Entitlement | null, time: Timestamp): Membership {
  const endsAt = entitlement?.expiresAt ? Date.parse(entitlement.expiresAt) : null;
  if (getLimits(entitlement, time).isPremium) {
    return { status: entitlement?.trialEndsAt ? 'trial' : 'premium', endsAt };
  }
  return { status: endsAt === null ? 'free' : 'expired', endsAt };
}

/** Null outside a trial, and during its last day. */
export function getTrialReminderTime(
  entitlement: Entitlement | null,
  time: Timestamp,
): Timestamp | null {
  const { status, endsAt } = getMembership(entitlement, time);
  if (status !== 'trial' || endsAt === null) return null;
  const reminderTime = endsAt - TRIAL_REMINDER_LEAD_MS;
  return reminderTime > time ? reminderTime : null;
}
