import {
  type RecordResult,
  type SleepSessionRecord,
  SleepStageType,
} from 'react-native-health-connect';

import type { HealthNight, HealthSample, HealthStage } from '@/types/platform/health';
import type { TimeInterval } from '@/types/time';

type IsoInterval = Pick<SleepSessionRecord, 'startTime' | 'endTime'>;

/** Missing from the library's `SleepStageType`. */
const AWAKE_IN_BED = 7;

const TYPE_BY_STAGE: Record<Exclude<HealthStage, 'inBed'>, number> = {
  asleep: SleepStageType.SLEEPING,
  awake: SleepStageType.AWAKE,
  light: SleepStageType.LIGHT,
  deep: SleepStageType.DEEP,
  rem: SleepStageType.REM,
};

/** Every other type is sleep of unknown phase. */
const STAGE_BY_TYPE: Partial<Record<number, HealthStage>> = {
  [SleepStageType.AWAKE]: 'awake',
  [SleepStageType.OUT_OF_BED]: 'awake',
  [AWAKE_IN_BED]: 'awake',
  [SleepStageType.LIGHT]: 'light',
  [SleepStageType.DEEP]: 'deep',
  [SleepStageType.REM]: 'rem',
};

/** Records carry only a package name, which is shown as it is for an app not listed here. */
const SOURCE_NAME_BY_PACKAGE: Partial<Record<string, string>> = {
  'com.fitbit.FitbitMobile': 'Fitbit',
  'com.garmin.android.apps.connectmobile': 'Garmin Connect',
  'com.google.android.apps.fitness': 'Google Fit',
  'com.huami.watch.hmwatchmanager': 'Zepp',
  'com.northcube.sleepcycle': 'Sleep Cycle',
  'com.ouraring.oura': 'Oura',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.urbandroid.sleep': 'Sleep as Android',
  'com.whoop.android': 'WHOOP',
  'com.withings.wiscale2': 'Withings',
  'com.xiaomi.wearable': 'Mi Fitness',
  'fi.polar.polarflow': 'Polar Flow',
};

export function formatInterval({ start, end }: TimeInterval): IsoInterval {
  return { startTime: new Date(start).toISOString(), endTime: new Date(end).toISOString() };
}

function parseInterval({ startTime, endTime }: IsoInterval): TimeInterval {
  return { start: Date.parse(startTime), end: Date.parse(endTime) };
}

/** Inserting the record replaces one of the same session that has a lower `version`. */
export function buildRecord(night: HealthNight, version: number): SleepSessionRecord {
  // Health Connect rejects the whole record if a stage is empty or extends past the session.
  const stages = night.stages.flatMap((stage) => {
    const start = Math.max(stage.start, night.start);
    const end = Math.min(stage.end, night.end);
    if (start >= end) return [];
    return { ...formatInterval({ start, end }), stage: TYPE_BY_STAGE[stage.stage] };
  });
  return {
    recordType: 'SleepSession',
    ...formatInterval(night),
    stages,
    metadata: { clientRecordId: night.sessionId, clientRecordVersion: version },
  };
}

export function extractSamples(record: RecordResult<'SleepSession'>): HealthSample[] {
  const packageName = record.metadata?.dataOrigin ?? '';
  const sourceName = SOURCE_NAME_BY_PACKAGE[packageName] ?? packageName;
  const stageSamples = (record.stages ?? []).map((stage) => ({
    ...parseInterval(stage),
    stage: STAGE_BY_TYPE[stage.stage] ?? 'asleep',
    sourceName,
  }));
  // Health Connect counts the whole of a session without stages as sleep.
  const sessionStage = stageSamples.length === 0 ? 'asleep' : 'inBed';
  return [{ ...parseInterval(record), stage: sessionStage, sourceName }, ...stageSamples];
}
