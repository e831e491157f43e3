import type { components } from './api.generated';

export type Entitlement = components['schemas']['Entitlement'];

/** What the user reached for when the paywall opened. */
export const PREMIUM_FEATURES = [
  'library',
  'mixLayers',
  'savedMixes',
  'history',
  'dashboard',
  'coaching',
  'export',
] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];
