import { buyYearlyPlan, launchSignedInApp, PREMIUM_ENTITLEMENT } from '@/dev/testing/accountServer';
import { flushPromises } from '@/dev/testing/flushPromises';
import { addSnoringNight } from '@/dev/testing/snoringNight';
import { createTestPhone } from '@/dev/testing/testPhone';
import { i18n } from '@/i18n';
import { FILE_DIRECTORIES } from '@/types/platform/storage';

import { createAppRuntime } from './appRuntime';

const getServices = (runtime) => runtime.store.getState().services;

async function startRuntime(platform) {
  const runtime = createAppRuntime(platform);
  await runtime.start();
  await flushPromises();
  return runtime;
}

/** A phone with a trial, a clip, a file in every directory and a session in progress. */
async function startPopulatedRuntime() {
  const { app, server } = await launchSignedInApp();
  const { platform } = app;
  await buyYearlyPlan(app);
  await addSnoringNight(app);
  await app.dispose();

  const runtime = await startRuntime(platform);
  const { previewPlayer, sessionSetupStore, tracking } = getServices(runtime);
  await platform.secretStore.set('databaseKey', 'key');
  for (const directory of FILE_DIRECTORIES)
    await platform.fileStore.write({ directory, name: 'file' }, 'contents');
  await tracking.startSession(sessionSetupStore.getState());
  void previewPlayer.play('tone', { assetId: 1 });
  return { platform, runtime, server };
}

async function readPhoneState(platform) {
  const connection = await platform.databaseFile.open();
  const tables = await connection.query("SELECT name FROM sqlite_master WHERE type = 'table'");
  const rows = await Promise.all(
    tables.map(({ name }) => connection.query(`SELECT * FROM ${name}`)),
  );
  const files = await Promise.all(FILE_DIRECTORIES.map(platform.fileStore.list));
  return {
    rows: rows.flat(),
    files: files.flat(),
    secrets: platform.secretStore.state.getState(),
    preferences: platform.keyValueStorage.state.getState(),
    alarm: platform.alarmClock.state.getState().scheduled,
    notifications: platform.notifier.state.getState().notifications,
    liveStatus: platform.liveStatus.state.getState().content,
    players: platform.audioOutput.players,
  };
}

async function readNewInstallState() {
  const platform = createTestPhone().startProcess(Date.parse('2025-03-10T23:21Z'));
  await startRuntime(platform);
  return readPhoneState(platform);
}

test('a failed start can be retried', async () => {
  const platform = createTestPhone().startProcess(0);
  jest.spyOn(platform.databaseFile, 'open').mockRejectedValueOnce(new Error('Disk full.'));

  const runtime = await startRuntime(platform);
  expect(runtime.store.getState().status).toBe('failed');
  await runtime.start();

  expect(runtime.store.getState().status).toBe('ready');
});

test("a failed start leaves the interface in the phone's language", async () => {
  const platform = createTestPhone().startProcess(0);
  jest.spyOn(platform.deviceLocale, 'getSettings').mockReturnValue({ languageTags: ['de-DE'] });
  jest.spyOn(platform.databaseFile, 'open').mockRejectedValue(new Error('Disk full.'));

  await startRuntime(platform);

  expect(i18n.language).toBe('de');
});

describe('deleteAllData', () => {
  test('leaves no row, file, key, preference, alarm, notification or playback', async () => {
    const { platform, runtime } = await startPopulatedRuntime();
    platform.conditions.setState({ isOnline: false });

    await runtime.deleteAllData();
    await platform.clock.advance(120_000);

    expect(await readPhoneState(platform)).toEqual({
      rows: [],
      files: [],
      secrets: {},
      preferences: (await readNewInstallState()).preferences,
      alarm: null,
      notifications: [],
      liveStatus: null,
      players: [],
    });
    expect(getServices(runtime).profile.store.getState().profile).toBeNull();
  });

  test('revokes the token without waiting for the server', async () => {
    const { runtime, server } = await startPopulatedRuntime();
    let resolveResponse;
    const sendRequest = jest
      .spyOn(server, 'sendRequest')
      .mockReturnValueOnce(new Promise((resolve) => (resolveResponse = resolve)));

    await runtime.deleteAllData();

    const [request] = sendRequest.mock.calls[0];
    expect(request.url).toBe('http://api.test/auth/sign-out');
    expect(request.headers.get('Authorization')).toBe('Bearer token-1');
    expect(request.signal.aborted).toBe(false);
    resolveResponse(new Response(null, { status: 204 }));
  });

  test('revokes the token after a failed start', async () => {
    const { app, server } = await launchSignedInApp();
    await app.dispose();
    jest.spyOn(app.platform.databaseFile, 'open').mockRejectedValueOnce(new Error('Corrupt file.'));
    const runtime = await startRuntime(app.platform);

    await runtime.deleteAllData();

    expect(server.requestedRoutes).toContain('POST /auth/sign-out');
  });

  test('proceeds when the token cannot be read', async () => {
    const { platform, runtime } = await startPopulatedRuntime();
    jest.spyOn(platform.secretStore, 'get').mockRejectedValue(new Error('Decryption failed.'));

    await runtime.deleteAllData();

    expect(platform.secretStore.state.getState()).toEqual({});
  });

  test('a server response that arrives afterward writes nothing', async () => {
    const { platform, runtime, server } = await startPopulatedRuntime();
    let resolveResponse;
    jest
      .spyOn(server, 'sendRequest')
      .mockReturnValueOnce(new Promise((resolve) => (resolveResponse = resolve)));
    const refresh = getServices(runtime).entitlement.refreshEntitlement();
    await flushPromises();

    await runtime.deleteAllData();
    resolveResponse(Response.json(PREMIUM_ENTITLEMENT));
    await refresh;

    expect(await platform.keyValueStorage.getItem('account')).toBeNull();
  });

  test('proceeds when the session in progress cannot be saved', async () => {
    const { platform, runtime } = await startPopulatedRuntime();
    jest
      .spyOn(getServices(runtime).finalizer, 'finalizeSession')
      .mockRejectedValue(new Error('Disk full.'));

    await runtime.deleteAllData();

    expect(await readPhoneState(platform)).toMatchObject({ rows: [], files: [], secrets: {} });
  });

  test('rejects, keeps the keys and restarts when the database cannot be deleted', async () => {
    const { platform, runtime } = await startPopulatedRuntime();
    jest.spyOn(platform.databaseFile, 'delete').mockRejectedValue(new Error('File is locked.'));

    await expect(runtime.deleteAllData()).rejects.toThrow('File is locked.');

    expect(await platform.secretStore.get('databaseKey')).toBe('key');
    expect(runtime.store.getState().status).toBe('ready');
  });
});
