import {
  AuthorizationStatus,
  authorizationStatusFor,
  type CategorySampleTyped,
  CategoryValueSleepAnalysis,
  currentAppSource,
  deleteObjects,
  isHealthDataAvailable,
  queryCategorySamples,
  queryCategorySamplesWithAnchor,
  requestAuthorization,
  saveCategorySample,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type {
  HealthNight,
  HealthSample,
  HealthSamplePage,
  HealthStage,
  HealthStore,
} from '@/types/platform/health';
import type { PermissionStatus } from '@/types/platform/system';
import type { TimeInterval } from '@/types/time';

import type { HealthPermission } from './healthStore';

const SLEEP_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis';
const SESSION_ID_KEY = 'MoonwakeSessionId';
const HEALTH_APP_URL = 'x-apple-health://';
const PAGE_SIZE = 1000;

const VALUE_BY_STAGE: Record<HealthStage, CategoryValueSleepAnalysis> = {
  inBed: CategoryValueSleepAnalysis.inBed,
  asleep: CategoryValueSleepAnalysis.asleepUnspecified,
  awake: CategoryValueSleepAnalysis.awake,
  light: CategoryValueSleepAnalysis.asleepCore,
  deep: CategoryValueSleepAnalysis.asleepDeep,
  rem: CategoryValueSleepAnalysis.asleepREM,
};
const STAGES = Object.keys(VALUE_BY_STAGE) as HealthStage[];

const PERMISSION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.notDetermined]: 'undetermined',
  [AuthorizationStatus.sharingDenied]: 'denied',
  [AuthorizationStatus.sharingAuthorized]: 'granted',
};

async function deleteNight(sessionId: string): Promise<void> {
  const filter = { metadata: { withMetadataKey: SESSION_ID_KEY, value: sessionId } };
  // HealthKit does not document whether a deletion that matches nothing succeeds.
  const samples = await queryCategorySamples(SLEEP_TYPE, { filter, limit: 1 });
  if (samples.length > 0) await deleteObjects(SLEEP_TYPE, filter);
}

async function writeNight(night: HealthNight): Promise<void> {
  await deleteNight(night.sessionId);
  const metadata = { [SESSION_ID_KEY]: night.sessionId };
  const inBed = { start: night.start, end: night.end, stage: 'inBed' } as const;
  for (const { start, end, stage } of [inBed, ...night.stages]) {
    const sample = await saveCategorySample(
      SLEEP_TYPE,
      VALUE_BY_STAGE[stage],
      new Date(start),
      new Date(end),
      metadata,
    );
    if (!sample)
      throw new Error(`HealthKit did not save a sample of session "${night.sessionId}".`);
  }
}

/** Null for a value that a later iOS version adds. */
function convertSample(sample: CategorySampleTyped<typeof SLEEP_TYPE>): HealthSample | null {
  const stage = STAGES.find((candidate) => VALUE_BY_STAGE[candidate] === sample.value);
  if (!stage) return null;
  return {
    start: sample.startDate.getTime(),
    end: sample.endDate.getTime(),
    stage,
    sourceName: sample.sourceRevision.source.name,
  };
}

async function readSamples(
  { start, end }: TimeInterval,
  cursor: string | null,
): Promise<HealthSamplePage> {
  const { samples, deletedSamples, newAnchor } = await queryCategorySamplesWithAnchor(SLEEP_TYPE, {
    filter: { date: { startDate: new Date(start), endDate: new Date(end) } },
    limit: PAGE_SIZE,
    anchor: cursor ?? undefined,
  });
  const ownBundleId = currentAppSource().bundleIdentifier;
  // Deleted samples can count toward the limit, so only an empty page is certain to be the last.
  const isLastPage = samples.length === 0 && deletedSamples.length === 0;
  return {
    samples: samples
      .filter((sample) => sample.sourceRevision.source.bundleIdentifier !== ownBundleId)
      .flatMap((sample) => convertSample(sample) ?? []),
    nextCursor: isLastPage ? null : newAnchor,
  };
}

/** HealthKit reveals only write access. Without read access, queries return no foreign samples. */
async function getStatus(): Promise<PermissionStatus> {
  if (!isHealthDataAvailable()) return 'denied';
  return PERMISSION_STATUSES[authorizationStatusFor(SLEEP_TYPE)];
}

export function createHealthStore(): HealthStore {
  return { id: 'appleHealth', writeNight, deleteNight, readSamples };
}

export function createHealthPermission(): HealthPermission {
  return {
    getStatus,
    async request() {
      if (!isHealthDataAvailable()) return 'denied';
      await requestAuthorization({ toShare: [SLEEP_TYPE], toRead: [SLEEP_TYPE] });
      return getStatus();
    },
    openSettings: () => Linking.openURL(HEALTH_APP_URL),
  };
}
