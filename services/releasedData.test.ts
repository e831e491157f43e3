import { readFileSync } from 'node:fs';

import { createHealthSyncRepository } from '@/database/healthSyncRepository';
import { createRecommendationRepository } from '@/database/recommendationRepository';
import PREFERENCES from '@/dev/testing/fixtures/preferencesVersion1.json';
import { createTestPhone } from '@/dev/testing/testPhone';
import { createAccountStore } from '@/stores/accountStore';
import { createBedtimeReminderStore } from '@/stores/bedtimeReminderStore';
import { createHealthSettingsStore } from '@/stores/healthSettingsStore';
import { createMediaPreferencesStore } from '@/stores/mediaPreferencesStore';
import { createPurchaseStore } from '@/stores/purchaseStore';
import { createSessionSetupStore } from '@/stores/sessionSetupStore';
import { createTrialReminderStore } from '@/stores/trialReminderStore';

import { createServices } from './createServices';

const DATABASE_PATH = require.resolve('../dev/testing/fixtures/databaseVersion5.sql');
const SAVE_TIME = Date.parse('2025-03-10T23:00Z');
const NIGHT_START = Date.parse('2025-03-09T23:00Z');

async function createPlatformWithReleasedData() {
  const platform = createTestPhone().startProcess(SAVE_TIME);
  const connection = await platform.databaseFile.open();
  await connection.executeScript(readFileSync(DATABASE_PATH, 'utf8'));
  for (const [key, value] of Object.entries(PREFERENCES)) {
    await platform.keyValueStorage.setItem(key, JSON.stringify(value));
  }
  await platform.secretStore.set('apiToken', 'token-1');
  await platform.fileStore.write(
    { directory: 'downloads', name: 'wind.m4a' },
    new Uint8Array(1000),
  );
  return platform;
}

describe('database version 5', () => {
  let services;

  beforeAll(async () => {
    services = await createServices(await createPlatformWithReleasedData());
  });

  test('keeps the profile', () => {
    expect(services.profile.getProfile()).toMatchObject({
      id: 'profile',
      goalHours: 7.5,
      targetBedtime: '22:45',
      targetWake: '06:30',
      language: 'en',
      createdAt: SAVE_TIME,
    });
  });

  test('keeps every field of a session', async () => {
    expect(await services.history.findSession('night')).toMatchObject({
      source: 'tracked',
      sourceName: null,
      state: 'finished',
      start: NIGHT_START,
      end: Date.parse('2025-03-10T07:00Z'),
      timeZone: 'Europe/Berlin',
      sleepDate: '2025-03-10',
      smartWindowMin: 30,
      alarmAt: Date.parse('2025-03-10T07:15Z'),
      soundTitle: 'Cabin',
      isSnoreDetectionOn: true,
      isInterrupted: false,
      inBedMinutes: 470,
      asleepMinutes: 423,
      gapMinutes: 10,
      phaseMinutes: { awake: 47, rem: 90.5, light: 262.5, deep: 70 },
      sleepLatencyMinutes: 12,
      awakeningCount: 3,
      signalQuality: 'good',
      efficiency: 90,
      qualityScore: 83,
      consistencyScore: 100,
      snoreMinutes: 30.5,
      usableAudioMinutes: 450,
      breathingPauseCount: 41,
      apneaRisk: 'elevated',
      noiseDbAvg: 32.5,
      mood: 4,
      tags: ['caffeine', 'noise'],
      syncedToHealth: true,
    });
  });

  test("keeps a session's phases, epochs, snoring and pauses", async () => {
    expect(await services.history.findSessionDetail('night')).toMatchObject({
      segments: [{ start: NIGHT_START, end: Date.parse('2025-03-09T23:12Z'), phase: 'awake' }],
      epochs: [
        {
          start: NIGHT_START,
          motion: { standardDeviationMg: 1.5, meanAbsoluteDeltaMg: 1.25, maxAbsoluteDeltaMg: 4.5 },
          sound: { levelDb: 32.5, snoreSec: 6, noiseSec: 2, usableSec: 30 },
        },
        { start: NIGHT_START + 30_000, motion: null, sound: null },
      ],
      snoreEvents: [
        {
          id: 'snore',
          start: Date.parse('2025-03-10T00:00Z'),
          durationSec: 45.5,
          peakDb: 58.5,
          clip: { fileName: 'snore.clip', durationSec: 15, waveform: [0.25, 1] },
        },
      ],
      breathingPauses: [{ start: Date.parse('2025-03-10T00:01Z'), durationSec: 14.5 }],
    });
  });

  test('keeps a notice', async () => {
    expect(await services.notices.listNotices()).toMatchObject([
      { type: 'apneaElevated', session: { id: 'night' } },
    ]);
  });

  test('keeps the alarm', () => {
    expect(services.alarm.store.getState().alarm).toMatchObject({
      sessionId: 'next-night',
      windowStart: Date.parse('2025-03-11T05:15Z'),
      ringAt: Date.parse('2025-03-11T05:30Z'),
      toneId: 'harp',
      snoozeCount: 0,
      ringingSince: null,
      triggerPhase: null,
    });
  });

  test('keeps favorites', () => {
    expect(services.library.store.getState().favoriteIds).toEqual(['story']);
  });

  test('keeps listening progress', () => {
    expect(services.library.store.getState().progressByTrackId.get('story')).toMatchObject({
      positionSec: 150.5,
      isCompleted: false,
      didFallAsleep: true,
      updatedAt: SAVE_TIME,
    });
  });

  test('keeps a download', () => {
    expect(services.downloads.store.getState().completed.get('wind').track).toMatchObject({
      kind: 'sound',
      title: 'wind',
      localizedTitles: { de: 'Brise' },
      fileExtension: 'm4a',
      origin: { url: '/tracks/wind/file' },
    });
  });

  test('keeps a mix with its layers in order', () => {
    expect(services.mixes.findMix('mix')).toMatchObject({
      name: 'Cabin',
      order: 0,
      masterVolume: 80,
      timerMin: 30,
      isDriftOn: true,
      createdAt: SAVE_TIME,
      layers: [
        { trackId: 'wind', volume: 70 },
        { trackId: 'rain-light', volume: 40 },
      ],
    });
  });

  test('keeps a dismissed tip', async () => {
    const repository = createRecommendationRepository(services.database);

    expect(await repository.listIdsDismissedSince('2025-03-10')).toEqual(['windDown']);
  });

  test('keeps a pending removal from the health store', async () => {
    const repository = createHealthSyncRepository(services.database);

    expect(await repository.findPendingDeletionId(0)).toBe('deleted-night');
  });

  test('keeps the interval of a deleted night', async () => {
    const repository = createHealthSyncRepository(services.database);

    expect(await repository.listDeletedNights(0)).toEqual([
      { start: Date.parse('2025-03-08T23:00Z'), end: Date.parse('2025-03-09T07:00Z') },
    ]);
  });
});

describe('preferences version 1', () => {
  test.each([
    ['account', createAccountStore],
    ['bedtimeReminder', createBedtimeReminderStore],
    ['healthSettings', createHealthSettingsStore],
    ['mediaPreferences', createMediaPreferencesStore],
    ['purchases', createPurchaseStore],
    ['sessionSetup', createSessionSetupStore],
    ['trialReminder', createTrialReminderStore],
  ])('keep every field of "%s"', async (key, createStore) => {
    const store = await createStore(await createPlatformWithReleasedData());

    expect(store.getState()).toMatchObject(PREFERENCES[key].state);
  });

  test('keep the user signed in', async () => {
    const { account } = await createServices(await createPlatformWithReleasedData());

    expect(account.getAuthorizationHeaders()).toEqual({ Authorization: 'Bearer token-1' });
  });
});
