import { FREE_LIMITS, getLimits, isDateLocked, isMixReadOnly, PREMIUM_LIMITS } from './limits';

const ENTITLEMENT = {
  premium: true,
  trialEndsAt: null,
  expiresAt: '2025-03-10T12:00:00Z',
  source: 'appStore',
};
const buildMix = (layerCount) => ({
  layers: Array(layerCount).fill({ trackId: 'rain', volume: 50 }),
});

describe('getLimits', () => {
  it('is premium until the expiry', () => {
    expect(getLimits(ENTITLEMENT, Date.parse('2025-03-10T11:59:59Z'))).toBe(PREMIUM_LIMITS);
  });

  it('is free from the expiry, without asking the server', () => {
    expect(getLimits(ENTITLEMENT, Date.parse('2025-03-10T12:00:00Z'))).toBe(FREE_LIMITS);
  });
});

describe('isDateLocked', () => {
  it.each([
    ['2025-03-01', false],
    ['2025-02-28', true],
  ])('for a free user on 2025-03-14, %s is locked: %s', (date, expected) => {
    expect(isDateLocked(date, '2025-03-14', FREE_LIMITS)).toBe(expected);
  });

  it('locks nothing for a premium user', () => {
    expect(isDateLocked('2015-01-01', '2025-03-14', PREMIUM_LIMITS)).toBe(false);
  });
});

describe('isMixReadOnly for a free user', () => {
  it('leaves the third mix with three layers editable', () => {
    expect(isMixReadOnly(buildMix(3), 2, FREE_LIMITS)).toBe(false);
  });

  it('locks the fourth mix', () => {
    expect(isMixReadOnly(buildMix(1), 3, FREE_LIMITS)).toBe(true);
  });

  it('locks a mix with four layers', () => {
    expect(isMixReadOnly(buildMix(4), 0, FREE_LIMITS)).toBe(true);
  });
});
