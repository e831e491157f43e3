import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import {
  deleteRecordsByUuids,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { getOverlapMinutes } from '@/domain/time/interval';
import { DAY_MS } from '@/domain/time/units';
import type { HealthNight, HealthSamplePage, HealthStore } from '@/types/platform/health';
import type { PermissionStatus } from '@/types/platform/system';
import type { TimeInterval } from '@/types/time';

import { buildRecord, extractSamples, formatInterval } from './healthConnectRecords';
import type { HealthPermission } from './healthStore';

const RECORD_TYPE = 'SleepSession';
const APPLICATION_ID = 'app.moonwake';
const INSTALL_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
/** Health Connect does not tell a denied permission from one that was never requested. */
const HAS_REQUESTED_KEY = 'healthConnect.hasRequestedPermission';
const PAGE_SIZE = 100;

async function writeNight(night: HealthNight): Promise<void> {
  await initialize();
  await insertRecords([buildRecord(night, Date.now())]);
}

async function hasRecord(sessionId: string, pageToken?: string): Promise<boolean> {
  const page = await readRecords(RECORD_TYPE, {
    timeRangeFilter: { operator: 'after', startTime: new Date(0).toISOString() },
    dataOriginFilter: [APPLICATION_ID],
    pageSize: PAGE_SIZE,
    pageToken,
  });
  if (page.records.some((record) => record.metadata?.clientRecordId === sessionId)) return true;
  return page.pageToken ? hasRecord(sessionId, page.pageToken) : false;
}

async function deleteNight(sessionId: string): Promise<void> {
  await initialize();
  try {
    await deleteRecordsByUuids(RECORD_TYPE, [], [sessionId]);
  } catch (error) {
    // Deleting a missing record can fail with the same code as a real failure.
    if (await hasRecord(sessionId)) throw error;
  }
}

async function readSamples(
  interval: TimeInterval,
  cursor: string | null,
): Promise<HealthSamplePage> {
  await initialize();
  // The filter compares start times, so it would miss a session in progress at `interval.start`.
  const timeRange = formatInterval({ start: interval.start - DAY_MS, end: interval.end });
  const { records, pageToken } = await readRecords(RECORD_TYPE, {
    timeRangeFilter: { operator: 'between', ...timeRange },
    pageSize: PAGE_SIZE,
    pageToken: cursor ?? undefined,
  });
  return {
    samples: records
      .filter((record) => record.metadata?.dataOrigin !== APPLICATION_ID)
      .flatMap(extractSamples)
      .filter((sample) => getOverlapMinutes(sample, interval) > 0),
    // The last page's token is null or empty, depending on the Android version.
    nextCursor: pageToken || null,
  };
}

async function isAvailable(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
}

/** Either read or write access counts as granted, since each has its own toggle in Settings. */
async function getStatus(): Promise<PermissionStatus> {
  if (!(await isAvailable())) return 'denied';
  await initialize();
  const permissions = await getGrantedPermissions();
  if (permissions.some(({ recordType }) => recordType === RECORD_TYPE)) return 'granted';
  return (await AsyncStorage.getItem(HAS_REQUESTED_KEY)) === null ? 'undetermined' : 'denied';
}

export function createHealthStore(): HealthStore {
  return { id: 'healthConnect', writeNight, deleteNight, readSamples };
}

export function createHealthPermission(): HealthPermission {
  return {
    getStatus,
    async request() {
      if (!(await isAvailable())) return 'denied';
      await initialize();
      await requestPermission([
        { accessType: 'read', recordType: RECORD_TYPE },
        { accessType: 'write', recordType: RECORD_TYPE },
      ]);
      await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
      return getStatus();
    },
    async openSettings() {
      if (await isAvailable()) openHealthConnectSettings();
      else await Linking.openURL(INSTALL_URL);
    },
  };
}
