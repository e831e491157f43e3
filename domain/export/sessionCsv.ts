import Papa from 'papaparse';

import type { SleepSchedule } from '@/types/profile';
import type { EndedSession } from '@/types/sleep';

import { isNap } from '../analytics/sleepDays';
import { computePausesPerHour } from '../snoring/apneaRisk';
import { formatLocalDateTime, formatUtcOffset } from '../time/isoText';

/** Without it, Excel decodes UTF-8 with the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that contains a line break or follows a space. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠\t\r]/;

type CellValue = string | number | null | undefined;
type ReadCell = (session: EndedSession, schedule: SleepSchedule) => CellValue;

/** Names and order are a published format (docs/export-and-health.md): append new columns only. */
const COLUMNS: Record<string, ReadCell> = {
  sleep_date: (session) => session.sleepDate,
  start_local: ({ start, timeZone }) => formatLocalDateTime(start, timeZone),
  start_utc_offset: ({ start, timeZone }) => formatUtcOffset(start, timeZone),
  end_local: ({ end, timeZone }) => formatLocalDateTime(end, timeZone),
  end_utc_offset: ({ end, timeZone }) => formatUtcOffset(end, timeZone),
  time_zone: (session) => session.timeZone,
  type: (session, schedule) => (isNap(session, schedule) ? 'nap' : 'night'),
  source: (session) => session.source,
  source_name: (session) => session.sourceName,
  interrupted: (session) => Number(session.isInterrupted),
  in_bed_minutes: (session) => session.inBedMinutes,
  asleep_minutes: (session) => session.asleepMinutes,
  gap_minutes: (session) => session.gapMinutes,
  awake_minutes: (session) => session.phaseMinutes?.awake,
  light_minutes: (session) => session.phaseMinutes?.light,
  deep_minutes: (session) => session.phaseMinutes?.deep,
  rem_minutes: (session) => session.phaseMinutes?.rem,
  sleep_latency_minutes: (session) => session.sleepLatencyMinutes,
  awakening_count: (session) => session.awakeningCount,
  efficiency_percent: (session) => session.efficiency,
  quality_score: (session) => session.qualityScore,
  consistency_score: (session) => session.consistencyScore,
  signal_quality: (session) => session.signalQuality,
  snore_minutes: (session) => session.snoreMinutes,
  usable_audio_minutes: (session) =>
    session.isSnoreDetectionOn ? session.usableAudioMinutes : null,
  breathing_pause_count: (session) =>
    session.usableAudioMinutes > 0 ? session.breathingPauseCount : null,
  pauses_per_hour: (session) =>
    session.apneaRisk === 'insufficient' ? null : computePausesPerHour(session),
  apnea_risk: (session) => session.apneaRisk,
  approximate_noise_db: ({ noiseDbAvg }) => (noiseDbAvg === null ? null : Math.round(noiseDbAvg)),
  mood: (session) => session.mood,
  tags: (session) => session.tags.join(' '),
  sound: (session) => session.soundTitle,
};

function formatCell(value: CellValue, usesDecimalComma: boolean): CellValue {
  if (typeof value !== 'number' || Number.isInteger(value)) return value;
  return usesDecimalComma ? value.toFixed(1).replace('.', ',') : value.toFixed(1);
}

/** One row per session. Where decimals take a comma, Excel splits columns only at semicolons. */
export function buildSessionCsv(
  sessions: EndedSession[],
  schedule: SleepSchedule,
  usesDecimalComma: boolean,
): string {
  const data = sessions.map((session) =>
    Object.values(COLUMNS).map((readCell) =>
      formatCell(readCell(session, schedule), usesDecimalComma),
    ),
  );
  const options = { delimiter: usesDecimalComma ? ';' : ',', escapeFormulae: FORMULA_PATTERN };
  return BYTE_ORDER_MARK + Papa.unparse({ fields: Object.keys(COLUMNS), data }, options);
}
