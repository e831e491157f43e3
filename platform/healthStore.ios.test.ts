import * as healthKitLibrary from '@kingstinct/react-native-healthkit';

import { createHealthPermission, createHealthStore } from './healthStore.ios';

jest.mock('react-native', () => ({}));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  CategoryValueSleepAnalysis: {
    inBed: 0,
    asleepUnspecified: 1,
    awake: 2,
    asleepCore: 3,
    asleepDeep: 4,
    asleepREM: 5,
  },
  currentAppSource: () => ({ bundleIdentifier: 'app.moonwake' }),
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryCategorySamplesWithAnchor: jest.fn(),
  saveCategorySample: jest.fn(),
}));

const INTERVAL = { start: 1000, end: 4000 };
const NIGHT = {
  ...INTERVAL,
  sessionId: 'session-1',
  stages: [
    { start: 1000, end: 2000, stage: 'light' },
    { start: 2000, end: 4000, stage: 'rem' },
  ],
};
const healthKit = jest.mocked(healthKitLibrary);
const store = createHealthStore();
let savedSamples;

function buildSample(value, bundleIdentifier = 'com.example.ring') {
  const sourceRevision = { source: { name: 'Ring', bundleIdentifier } };
  return { value, startDate: new Date(1000), endDate: new Date(2000), sourceRevision };
}

function mockPage(samples, deletedSamples = []) {
  healthKit.queryCategorySamplesWithAnchor.mockResolvedValue({
    samples,
    deletedSamples,
    newAnchor: 'anchor-2',
  });
}

function matchesFilter(sample, { metadata }) {
  return sample.metadata[metadata.withMetadataKey] === metadata.value;
}

beforeEach(() => {
  jest.resetAllMocks();
  savedSamples = [];
  healthKit.saveCategorySample.mockImplementation(async (_type, value, start, end, metadata) =>
    savedSamples.push({ value, start: start.getTime(), end: end.getTime(), metadata }),
  );
  healthKit.queryCategorySamples.mockImplementation(async (_type, { filter }) =>
    savedSamples.filter((sample) => matchesFilter(sample, filter)),
  );
  healthKit.deleteObjects.mockImplementation(async (_type, filter) => {
    savedSamples = savedSamples.filter((sample) => !matchesFilter(sample, filter));
  });
});

test('writes an in-bed sample and one sample per stage', async () => {
  await store.writeNight(NIGHT);
  expect(savedSamples).toMatchObject([
    { value: 0, start: 1000, end: 4000 },
    { value: 3, start: 1000, end: 2000 },
    { value: 5, start: 2000, end: 4000 },
  ]);
});

test('replaces the samples of a night that is written again', async () => {
  await store.writeNight(NIGHT);
  await store.writeNight({ ...NIGHT, stages: [{ ...INTERVAL, stage: 'asleep' }] });
  expect(savedSamples).toMatchObject([{ value: 0 }, { value: 1 }]);
});

test('deletes only the samples of the given session', async () => {
  await store.writeNight(NIGHT);
  await store.writeNight({ ...NIGHT, sessionId: 'session-2', stages: [] });
  await store.deleteNight('session-1');
  expect(savedSamples).toMatchObject([{ metadata: { MoonwakeSessionId: 'session-2' } }]);
});

test('rejects when a sample is not saved', async () => {
  healthKit.saveCategorySample.mockResolvedValue(undefined);
  await expect(store.writeNight(NIGHT)).rejects.toThrow('did not save');
});

test.each([
  [0, 'inBed'],
  [1, 'asleep'],
  [2, 'awake'],
  [3, 'light'],
  [4, 'deep'],
  [5, 'rem'],
])('reads value %i as %s', async (value, stage) => {
  mockPage([buildSample(value)]);
  const { samples } = await store.readSamples(INTERVAL, null);
  expect(samples).toEqual([{ start: 1000, end: 2000, stage, sourceName: 'Ring' }]);
});

test.each([
  ["the app's own samples", [buildSample(3, 'app.moonwake')], []],
  ['unknown values', [buildSample(99)], []],
  ['deleted samples', [], [{ uuid: 'sample-1' }]],
])('skips %s and continues to the next page', async (_name, samples, deletedSamples) => {
  mockPage(samples, deletedSamples);
  expect(await store.readSamples(INTERVAL, null)).toEqual({ samples: [], nextCursor: 'anchor-2' });
});

test('reads from the cursor and ends at an empty page', async () => {
  mockPage([]);
  expect(await store.readSamples(INTERVAL, 'anchor-1')).toEqual({ samples: [], nextCursor: null });
  expect(healthKit.queryCategorySamplesWithAnchor.mock.lastCall[1].anchor).toBe('anchor-1');
});

test.each([
  [0, 'undetermined'],
  [1, 'denied'],
  [2, 'granted'],
])('reports authorization status %i as %s', async (status, expectedStatus) => {
  healthKit.isHealthDataAvailable.mockReturnValue(true);
  healthKit.authorizationStatusFor.mockReturnValue(status);
  expect(await createHealthPermission().getStatus()).toBe(expectedStatus);
});

test.each(['getStatus', 'request'])('%s is denied without HealthKit', async (method) => {
  healthKit.isHealthDataAvailable.mockReturnValue(false);
  expect(await createHealthPermission()[method]()).toBe('denied');
});
