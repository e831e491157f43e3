import { isPremium, launchSignedInApp, PREMIUM_ENTITLEMENT } from '@/dev/testing/accountServer';

const EXPIRING_ENTITLEMENT = { ...PREMIUM_ENTITLEMENT, expiresAt: '2025-03-10T23:01:00.000Z' };

test('premium ends at expiresAt while the app is open and offline', async () => {
  const { app } = await launchSignedInApp(EXPIRING_ENTITLEMENT);
  app.platform.conditions.setState({ isOnline: false });

  await app.platform.clock.advance(59_000);
  expect(isPremium(app)).toBe(true);
  await app.platform.clock.advance(1000);

  expect(isPremium(app)).toBe(false);
});

test('a night in progress keeps its session and alarm at expiry', async () => {
  const { app } = await launchSignedInApp(EXPIRING_ENTITLEMENT);
  const sessionId = await app.startNight();

  await app.advanceTo('23:02');

  expect(isPremium(app)).toBe(false);
  expect(app.tracking.store.getState().session.id).toBe(sessionId);
  expect(app.platform.alarmClock.state.getState().scheduled.at).toBe(
    Date.parse('2025-03-11T07:00Z'),
  );
});
