import { isPremium, launchSignedInApp, PREMIUM_ENTITLEMENT } from '@/dev/testing/accountServer';
import { flushPromises } from '@/dev/testing/flushPromises';

let app;
let server;

beforeEach(async () => {
  ({ app, server } = await launchSignedInApp(PREMIUM_ENTITLEMENT));
});

test('signing in loads the entitlement', () => {
  expect(isPremium(app)).toBe(true);
});

test('keeps the token only in the secret store', () => {
  const { secretStore, keyValueStorage } = app.platform;

  expect(secretStore.state.getState().apiToken).toBe('token-1');
  expect(JSON.stringify(keyValueStorage.state.getState())).not.toContain('token-1');
});

test('an offline launch keeps the account and premium', async () => {
  app.platform.conditions.setState({ isOnline: false });

  const relaunchedApp = await app.relaunch();
  await flushPromises();

  expect(relaunchedApp.account.getAuthorizationHeaders()).toEqual({
    Authorization: 'Bearer token-1',
  });
  expect(isPremium(relaunchedApp)).toBe(true);
});

test('a server error keeps the account and premium', async () => {
  server.errorCodes['GET /entitlement'] = 'serviceUnavailable';

  await app.entitlement.refreshEntitlement();

  expect(app.account.store.getState().account.email).toBe('user@example.com');
  expect(isPremium(app)).toBe(true);
});

test('an expired token signs out but keeps cached premium', async () => {
  server.errorCodes['GET /entitlement'] = 'unauthorized';

  await app.entitlement.refreshEntitlement();

  expect(app.account.store.getState().account).toBeNull();
  expect(isPremium(app)).toBe(true);
});

test('an account restored from a backup without its token is signed out', async () => {
  await app.platform.secretStore.delete('apiToken');

  expect((await app.relaunch()).account.store.getState().account).toBeNull();
});

test('signing out revokes the token on the server', async () => {
  await app.account.signOut();

  expect(server.requestedRoutes).toContain('POST /auth/sign-out');
  expect(app.platform.loggedErrors).toEqual([]);
});

test('signing out clears the token and premium, also offline', async () => {
  app.platform.conditions.setState({ isOnline: false });

  await app.account.signOut();

  expect(await app.platform.secretStore.get('apiToken')).toBeNull();
  expect(isPremium(app)).toBe(false);
});

test('a response that arrives after sign-out does not restore premium', async () => {
  let resolveResponse;
  jest
    .spyOn(server, 'sendRequest')
    .mockReturnValueOnce(new Promise((resolve) => (resolveResponse = resolve)));
  const refresh = app.entitlement.refreshEntitlement();
  await flushPromises();

  await app.account.signOut();
  resolveResponse(Response.json(PREMIUM_ENTITLEMENT));
  await refresh;

  expect(isPremium(app)).toBe(false);
});

test('deleting the account signs out and clears the entitlement', async () => {
  await app.account.deleteAccount();

  expect(server.requestedRoutes).toContain('DELETE /account');
  expect(app.account.store.getState()).toEqual({ account: null, entitlement: null });
});

test('a deletion that does not reach the server keeps the account', async () => {
  app.platform.conditions.setState({ isOnline: false });

  expect(await app.account.deleteAccount()).toMatchObject({ code: 'unreachable' });
  expect(app.account.store.getState().account.email).toBe('user@example.com');
});
