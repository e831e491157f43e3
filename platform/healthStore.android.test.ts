import AsyncStorage from '@react-native-async-storage/async-storage';
import * as healthConnectLibrary from 'react-native-health-connect';

import { createHealthPermission, createHealthStore } from './healthStore.android';

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
}));
jest.mock('react-native', () => ({}));
jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  SleepStageType: { AWAKE: 1, SLEEPING: 2, OUT_OF_BED: 3, LIGHT: 4, DEEP: 5, REM: 6 },
  deleteRecordsByUuids: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));
jest.useFakeTimers({ now: 5000 });

const ISO_INTERVAL = { startTime: '2026-03-01T23:00:00.000Z', endTime: '2026-03-02T07:00:00.000Z' };
const INTERVAL = {
  start: Date.parse(ISO_INTERVAL.startTime),
  end: Date.parse(ISO_INTERVAL.endTime),
};
const RECORD = { ...ISO_INTERVAL, stages: [], metadata: { dataOrigin: 'com.ouraring.oura' } };
const OWN_RECORD = {
  ...RECORD,
  metadata: { dataOrigin: 'app.moonwake', clientRecordId: 'session-1' },
};
const healthConnect = jest.mocked(healthConnectLibrary);
const store = createHealthStore();
const permission = createHealthPermission();

async function readRecordSamples(record) {
  healthConnect.readRecords.mockResolvedValue({ records: [record] });
  return (await store.readSamples(INTERVAL, null)).samples;
}

async function writeStages(stages) {
  await store.writeNight({ ...INTERVAL, sessionId: 'session-1', stages });
  return healthConnect.insertRecords.mock.lastCall[0][0];
}

beforeEach(() => {
  jest.resetAllMocks();
  const items = new Map();
  jest.mocked(AsyncStorage.getItem).mockImplementation(async (key) => items.get(key) ?? null);
  jest.mocked(AsyncStorage.setItem).mockImplementation(async (key, value) => items.set(key, value));
  healthConnect.getSdkStatus.mockResolvedValue(3);
  healthConnect.getGrantedPermissions.mockResolvedValue([]);
  healthConnect.readRecords.mockResolvedValue({ records: [] });
});

test('writes one record, keyed by session and versioned by the time of writing', async () => {
  expect(await writeStages([{ ...INTERVAL, stage: 'deep' }])).toEqual({
    ...ISO_INTERVAL,
    recordType: 'SleepSession',
    stages: [{ ...ISO_INTERVAL, stage: 5 }],
    metadata: { clientRecordId: 'session-1', clientRecordVersion: 5000 },
  });
});

test('clips the written stages to the session', async () => {
  const record = await writeStages([
    { start: INTERVAL.start - 1, end: INTERVAL.end + 1, stage: 'asleep' },
    { start: INTERVAL.end + 1, end: INTERVAL.end + 2, stage: 'awake' },
  ]);
  expect(record.stages).toEqual([{ ...ISO_INTERVAL, stage: 2 }]);
});

test.each([
  [0, 'asleep'],
  [1, 'awake'],
  [2, 'asleep'],
  [3, 'awake'],
  [4, 'light'],
  [5, 'deep'],
  [6, 'rem'],
  [7, 'awake'],
])('reads stage type %i as %s', async (type, stage) => {
  const samples = await readRecordSamples({
    ...RECORD,
    stages: [{ ...ISO_INTERVAL, stage: type }],
  });
  expect(samples).toEqual([
    { ...INTERVAL, stage: 'inBed', sourceName: 'Oura' },
    { ...INTERVAL, stage, sourceName: 'Oura' },
  ]);
});

test('reads a session without stages as sleep', async () => {
  expect(await readRecordSamples(RECORD)).toMatchObject([{ stage: 'asleep' }]);
});

test('names an unknown source by its package', async () => {
  const samples = await readRecordSamples({ ...RECORD, metadata: { dataOrigin: 'com.example' } });
  expect(samples).toMatchObject([{ sourceName: 'com.example' }]);
});

test('omits a session that ended before the interval', async () => {
  const record = { ...RECORD, startTime: '2026-03-01T13:00:00Z', endTime: '2026-03-01T14:00:00Z' };
  expect(await readRecordSamples(record)).toEqual([]);
});

test("skips the app's own records and continues to the next page", async () => {
  healthConnect.readRecords.mockResolvedValue({ records: [OWN_RECORD], pageToken: 'page-3' });
  expect(await store.readSamples(INTERVAL, 'page-2')).toEqual({
    samples: [],
    nextCursor: 'page-3',
  });
  expect(healthConnect.readRecords.mock.lastCall[1].pageToken).toBe('page-2');
});

test.each([null, undefined, ''])('ends at page token %p', async (pageToken) => {
  healthConnect.readRecords.mockResolvedValue({ records: [], pageToken });
  expect((await store.readSamples(INTERVAL, null)).nextCursor).toBeNull();
});

test('accepts a failed deletion of a night that is not stored', async () => {
  healthConnect.deleteRecordsByUuids.mockRejectedValue(new Error('IPC failure'));
  await expect(store.deleteNight('session-1')).resolves.toBeUndefined();
});

test('rejects a failed deletion of a night that is stored on a later page', async () => {
  healthConnect.deleteRecordsByUuids.mockRejectedValue(new Error('IPC failure'));
  healthConnect.readRecords
    .mockResolvedValueOnce({ records: [], pageToken: 'page-2' })
    .mockResolvedValueOnce({ records: [OWN_RECORD] });
  await expect(store.deleteNight('session-1')).rejects.toThrow('IPC failure');
});

test('is undetermined until a request has been refused', async () => {
  expect(await permission.getStatus()).toBe('undetermined');
  await permission.request();
  expect(await permission.getStatus()).toBe('denied');
});

test('is granted with read access alone', async () => {
  healthConnect.getGrantedPermissions.mockResolvedValue([
    { accessType: 'read', recordType: 'SleepSession' },
  ]);
  expect(await permission.getStatus()).toBe('granted');
});

test.each(['getStatus', 'request'])('%s is denied without Health Connect', async (method) => {
  healthConnect.getSdkStatus.mockResolvedValue(1);
  expect(await permission[method]()).toBe('denied');
  expect(healthConnect.initialize).not.toHaveBeenCalled();
});
