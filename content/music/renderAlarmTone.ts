import type { AlarmTone, AlarmVoice } from './alarmTones';
import { getEndStep, parseTheme } from './notation';
import { synthesizePart } from './synthesizer';
import { convertDbToGain } from '../audio/levels';

export const ALARM_SAMPLE_RATE = 22_050;
const RELEASE_SEC = 4;
const PEAK_AMPLITUDE = convertDbToGain(-1);
const EDGE_FADE_SAMPLES = 64;
/** Rounds off the few highest attacks, so that the rest of the tone can be louder. */
const SOFT_CLIP_DRIVE = 1.2;

/** Returns one mono period, with the release of the last notes wrapped around to the start. */
async function renderVoice(tone: AlarmTone, voice: AlarmVoice): Promise<Float32Array> {
  const { melody, stepCount } = parseTheme(voice.bars, tone.key, tone.stepsPerBar);
  const notes = melody.map((note) => ({
    pitch: note.pitch,
    velocity: voice.velocity,
    startSec: note.startStep * tone.stepSec,
    endSec: getEndStep(note) * tone.stepSec,
  }));
  const periodSec = stepCount * tone.stepSec;
  const part = { instrument: voice.instrument, notes };
  const { left, right } = await synthesizePart(part, periodSec + RELEASE_SEC, ALARM_SAMPLE_RATE);
  const period = new Float32Array(Math.round(periodSec * ALARM_SAMPLE_RATE));
  left.forEach((sample, index) => {
    period[index % period.length] += sample + right[index];
  });
  return period;
}

/** Renders `tone` as a mono loop that peaks at -1 dBFS. */
export async function renderAlarmTone(tone: AlarmTone): Promise<Float32Array> {
  const voices = await Promise.all(tone.voices.map((voice) => renderVoice(tone, voice)));
  const mix = voices.reduce((sum, voice) => sum.map((sample, index) => sample + voice[index]));
  const peak = mix.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  return mix.map((sample, index) => {
    const edgeGain = Math.min(EDGE_FADE_SAMPLES, index, mix.length - 1 - index) / EDGE_FADE_SAMPLES;
    const clipped = Math.tanh((SOFT_CLIP_DRIVE * sample) / peak) / Math.tanh(SOFT_CLIP_DRIVE);
    return clipped * edgeGain * PEAK_AMPLITUDE;
  });
}
