import fc from 'fast-check';
import Papa from 'papaparse';

import { buildSleepSession, SCHEDULE } from '@/dev/testing/builders';

import { buildSessionCsv } from './sessionCsv';
import { MINUTE_MS } from '../time/units';

const toIsoText = (time: number) => new Date(time).toISOString();

function exportRow(overrides: Parameters<typeof buildSleepSession>[0]) {
  const csv = buildSessionCsv([buildSleepSession(overrides)], SCHEDULE, false);
  return Papa.parse<Record<string, string>>(csv, { header: true, delimiter: ',', newline: '\r\n' })
    .data[0];
}

test('writes local times with their offset, and minutes', () => {
  const row = exportRow({
    start: toIsoText(1734526967595),
    end: toIsoText(1734559209784),
    timeZone: 'America/Los_Angeles',
  });

  expect(row).toMatchObject({
    start_local: '2024-12-18 05:02',
    end_local: '2024-12-18 14:00',
    start_utc_offset: 'UTC-08:00',
    end_utc_offset: 'UTC-08:00',
    in_bed_minutes: '537',
  });
});

test('gives each end of a night its own offset across a clock change', () => {
  const row = exportRow({
    start: '2024-10-26T21:00Z',
    end: '2024-10-27T06:00Z',
    timeZone: 'Europe/Berlin',
  });

  expect(row).toMatchObject({
    start_utc_offset: 'UTC+02:00',
    end_utc_offset: 'UTC+01:00',
    in_bed_minutes: '540',
  });
});

test('a local time and its offset identify the instant in every time zone', () => {
  const timeZones = fc.constantFrom(
    'Europe/Berlin',
    'America/St_Johns',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  );
  const property = fc.property(timeZones, fc.nat(525_600), (timeZone, minuteOfYear) => {
    const start = Date.parse('2024-01-01') + minuteOfYear * MINUTE_MS;
    const row = exportRow({ start: toIsoText(start), timeZone });

    expect(Date.parse(`${row.start_local} ${row.start_utc_offset}`)).toBe(start);
  });
  fc.assert(property, { seed: 20241027 });
});

test('starts with a byte order mark and the published column names', () => {
  const [header] = buildSessionCsv([buildSleepSession()], SCHEDULE, false).split('\r\n');

  expect(header).toBe(
    '\uFEFFsleep_date,start_local,start_utc_offset,end_local,end_utc_offset,time_zone,type,source,' +
      'source_name,interrupted,in_bed_minutes,asleep_minutes,gap_minutes,awake_minutes,' +
      'light_minutes,deep_minutes,rem_minutes,sleep_latency_minutes,awakening_count,' +
      'efficiency_percent,quality_score,consistency_score,signal_quality,snore_minutes,' +
      'usable_audio_minutes,breathing_pause_count,pauses_per_hour,apnea_risk,' +
      'approximate_noise_db,mood,tags,sound',
  );
});

test('leaves unmeasured values empty instead of zero', () => {
  expect(exportRow({ source: 'manual' })).toMatchObject({
    deep_minutes: '',
    snore_minutes: '',
    breathing_pause_count: '',
    pauses_per_hour: '',
  });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '=1+1\nRain'])(
  'neutralizes the formula %j',
  (text) => {
    expect(exportRow({ soundTitle: text, sourceName: text })).toMatchObject({
      sound: `'${text}`,
      source_name: `'${text}`,
    });
  },
);

test('keeps quotes, commas, line breaks and non-Latin text in one cell', () => {
  expect(exportRow({ soundTitle: 'Rain, "soft"\n雨' }).sound).toBe('Rain, "soft"\n雨');
});

test('uses semicolons where decimals take a comma', () => {
  expect(buildSessionCsv([buildSleepSession({ efficiency: 87.54 })], SCHEDULE, true)).toContain(
    ';87,5;',
  );
});
