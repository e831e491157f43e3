import { mean, sum } from 'simple-statistics';

import { EPOCH_MS, type Epoch, type EpochSignals } from '@/types/epoch';
import type { PhaseSegment, SleepSession, SnoreEvent } from '@/types/sleep';
import type { TimeInterval, Timestamp } from '@/types/time';

import { buildPhaseSegments, findAwakenings, findSleepOnset, sumPhaseMinutes } from './hypnogram';
import { computeQualityScore } from './quality';
import { classifyNight } from '../phases/finalClassifier';
import { assessSignalQuality } from '../phases/signalQuality';
import { assessApneaRisk } from '../snoring/apneaRisk';
import { sumSnoreMinutes } from '../snoring/snoreEvents';
import { getDurationMinutes } from '../time/interval';
import { MINUTE_MS } from '../time/units';

export interface NightRecording extends TimeInterval {
  epochs: Epoch[];
  snoreEvents: Pick<SnoreEvent, 'durationSec'>[];
  breathingPauseCount: number;
}

type SleepMeasurements = Pick<
  SleepSession,
  'phaseMinutes' | 'sleepLatencyMinutes' | 'awakeningCount'
>;
type SoundMeasurements = Pick<
  SleepSession,
  'snoreMinutes' | 'usableAudioMinutes' | 'breathingPauseCount' | 'apneaRisk' | 'noiseDbAvg'
>;

export interface ScoredNight {
  segments: PhaseSegment[];
  /** Only the fields that the recording supports. */
  measurements: Partial<SleepSession>;
}

export function computeEfficiency(asleepMinutes: number, inBedMinutes: number): number | null {
  return inBedMinutes === 0 ? null : (100 * asleepMinutes) / inBedMinutes;
}

export function measureSegments(start: Timestamp, segments: PhaseSegment[]): SleepMeasurements {
  const onset = findSleepOnset(segments);
  return {
    phaseMinutes: sumPhaseMinutes(segments),
    sleepLatencyMinutes:
      onset === null ? null : Math.round(getDurationMinutes({ start, end: onset })),
    awakeningCount: findAwakenings(segments).length,
  };
}

/** An epoch with no stored row is a gap. */
function listConsecutiveEpochs({ start, end, epochs }: NightRecording): EpochSignals[] {
  const epochsByStart = new Map(epochs.map((epoch) => [epoch.start, epoch]));
  return Array.from(
    { length: Math.floor((end - start) / EPOCH_MS) },
    (_, index) => epochsByStart.get(start + index * EPOCH_MS) ?? { motion: null, sound: null },
  );
}

function measureSound(recording: NightRecording): SoundMeasurements {
  const { epochs, snoreEvents, breathingPauseCount } = recording;
  const levelsDb = epochs.flatMap(({ sound }) => sound?.levelDb ?? []);
  const usableAudioMinutes = Math.round(sum(epochs.map(({ sound }) => sound?.usableSec ?? 0)) / 60);
  const wasRoomAudible = levelsDb.length > 0 || snoreEvents.length > 0;
  return {
    snoreMinutes: wasRoomAudible ? sumSnoreMinutes(snoreEvents) : null,
    usableAudioMinutes,
    breathingPauseCount,
    apneaRisk: assessApneaRisk({ breathingPauseCount, usableAudioMinutes }),
    noiseDbAvg: levelsDb.length > 0 ? mean(levelsDb) : null,
  };
}

function toWholeMinutes(epochCount: number): number {
  return Math.round((epochCount * EPOCH_MS) / MINUTE_MS);
}

/** The final pass over a tracked night. */
export function scoreNight(recording: NightRecording): ScoredNight {
  const epochs = listConsecutiveEpochs(recording);
  const phases = classifyNight(epochs);
  const measuredPhases = phases.filter((phase) => phase !== null);
  const totals = {
    inBedMinutes: toWholeMinutes(measuredPhases.length),
    asleepMinutes: toWholeMinutes(measuredPhases.filter((phase) => phase !== 'awake').length),
    gapMinutes: toWholeMinutes(phases.length - measuredPhases.length),
    signalQuality: assessSignalQuality(epochs),
    ...measureSound(recording),
  };
  // Without movement, the phases would only restate the model's prior.
  if (totals.signalQuality === 'none') return { segments: [], measurements: totals };

  const segments = buildPhaseSegments(recording.start, phases);
  const measurements = {
    ...totals,
    ...measureSegments(recording.start, segments),
    efficiency: computeEfficiency(totals.asleepMinutes, totals.inBedMinutes),
  };
  return {
    segments,
    measurements: { ...measurements, qualityScore: computeQualityScore(measurements) },
  };
}
