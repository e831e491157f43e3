import fc from 'fast-check';

import type { HealthSample, HealthStage } from '@/types/platform/health';
import type { EndedSession } from '@/types/sleep';

import { buildImportedSession, planImports } from './importPlan';
import { resolveOverlaps } from './sampleGroups';
import { buildSourceNights } from './sourceNights';
import { MINUTE_MS } from '../time/units';

const OPTIONS = { seed: 20250310, numRuns: 300 };
// Six hours before the clocks go back in Berlin.
const ORIGIN = Date.parse('2024-10-26T19:00Z');
const SLOT_MS = 10 * MINUTE_MS;
const SLOT_TIMES = Array.from({ length: 130 }, (_, index) => ORIGIN + index * SLOT_MS);
const STAGES: HealthStage[] = ['awake', 'deep', 'rem', 'light', 'asleep', 'inBed'];

const sampleArbitrary = fc
  .record({
    slotIndex: fc.integer({ min: 0, max: 100 }),
    slotCount: fc.integer({ min: 1, max: 30 }),
    stage: fc.constantFrom(...STAGES),
    sourceName: fc.constantFrom('Watch', 'Ring', 'Mat'),
  })
  .map(({ slotIndex, slotCount, ...fields }) => {
    const start = SLOT_TIMES[slotIndex];
    return { ...fields, start, end: start + slotCount * SLOT_MS };
  });
const samplesArbitrary = fc.array(sampleArbitrary, { maxLength: 20, size: 'max' });

const listStagesAt = (intervals: Omit<HealthSample, 'sourceName'>[], time: number) =>
  intervals.filter(({ start, end }) => start <= time && time < end).map(({ stage }) => stage);

function applyImports(sessions: EndedSession[], samples: HealthSample[]) {
  const imports = planImports(buildSourceNights(samples), sessions, []);
  const replacedSessions = imports.flatMap((nightImport) => nightImport.replacedSessions);
  const identity = { id: 'imported', timeZone: 'Europe/Berlin', mood: null, tags: [] };
  return [
    ...sessions.filter((session) => !replacedSessions.includes(session)),
    ...imports.map(({ night: { segments, ...measurements } }) =>
      buildImportedSession(measurements, identity),
    ),
  ].sort((a, b) => a.start - b.start);
}

test('every covered instant resolves to exactly its most specific stage', () => {
  const property = fc.property(samplesArbitrary, (samples) => {
    const intervals = resolveOverlaps(samples);
    const expected = SLOT_TIMES.map((time) =>
      STAGES.filter((stage) => listStagesAt(samples, time).includes(stage)).slice(0, 1),
    );

    expect(SLOT_TIMES.map((time) => listStagesAt(intervals, time))).toEqual(expected);
  });
  fc.assert(property, OPTIONS);
});

test('sleep never exceeds time in bed', () => {
  const property = fc.property(samplesArbitrary, (samples) => {
    expect(
      buildSourceNights(samples).filter((night) => night.asleepMinutes > night.inBedMinutes),
    ).toEqual([]);
  });
  fc.assert(property, OPTIONS);
});

test('repeating and reordering samples changes no imported night', () => {
  const property = fc.property(samplesArbitrary, (samples) => {
    expect(applyImports([], [...samples, ...samples].reverse())).toEqual(applyImports([], samples));
  });
  fc.assert(property, OPTIONS);
});

test('imported nights never overlap, whatever was imported before', () => {
  const property = fc.property(samplesArbitrary, samplesArbitrary, (earlierSamples, samples) => {
    const sessions = applyImports(applyImports([], earlierSamples), samples);

    expect(
      sessions.slice(1).filter((session, index) => session.start < sessions[index].end),
    ).toEqual([]);
  });
  fc.assert(property, OPTIONS);
});

test('a repeated import plans nothing, whatever was imported before', () => {
  const property = fc.property(samplesArbitrary, samplesArbitrary, (earlierSamples, samples) => {
    const sessions = applyImports(applyImports([], earlierSamples), samples);

    expect(planImports(buildSourceNights(samples), sessions, [])).toEqual([]);
  });
  fc.assert(property, OPTIONS);
});
