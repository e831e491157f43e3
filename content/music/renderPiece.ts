import { arrangePiece } from './arrangement';
import { createLayout } from './layout';
import { performPart } from './performance';
import { renderTexture } from './renderTexture';
import type { Style } from './styles';
import { synthesizePart } from './synthesizer';
import { TEXTURES } from './textures';
import { TAIL_SEC } from './timeline';
import type { PieceDefinition, Role, ScorePart } from './types';
import { convertDbToGain, createSilence, mixInto } from '../audio/levels';
import { computeNormalizationGain } from '../audio/loudness';
import type { StereoAudio } from '../pack/types';
import { applyAcoustics } from '../sounds/synthesis/acoustics';
import { SAMPLE_RATE } from '../sounds/synthesis/loop';

const LEAD_LUFS = -24;
const FADE_IN_SEC = 2.5;
const DIMINUENDO_SEC = 22;
const DIMINUENDO_DB = -8;
const BRUSH_OFFSET_DB = -5;
/** `levelDb` is loudness relative to the lead while the part plays; `pan` is -1 (left) to 1. */
const ROLE_MIX: Record<Role, { levelDb: number; pan: number }> = {
  lead: { levelDb: 0, pan: 0.08 },
  second: { levelDb: -1, pan: 0.25 },
  countermelody: { levelDb: -7, pan: 0.45 },
  accompaniment: { levelDb: -4, pan: -0.35 },
  pad: { levelDb: -11, pan: -0.1 },
  bass: { levelDb: -6, pan: 0 },
  drums: { levelDb: -9, pan: 0 },
};

function mixPart(mix: StereoAudio, stem: StereoAudio, { role, instrument }: ScorePart): void {
  const { levelDb, pan } = ROLE_MIX[role];
  const offsetDb = instrument === 'brushKit' ? BRUSH_OFFSET_DB : 0;
  // Measuring each stem makes the balance independent of the soundfont's preset levels.
  const gain = computeNormalizationGain(stem, LEAD_LUFS + levelDb + offsetDb);
  const leftGain = gain * Math.sqrt(1 - pan);
  const rightGain = gain * Math.sqrt(1 + pan);
  for (let index = 0; index < mix.left.length; index++) {
    mix.left[index] += stem.left[index] * leftGain;
    mix.right[index] += stem.right[index] * rightGain;
  }
}

function applyFades(samples: Float32Array): void {
  const fadeInFrames = FADE_IN_SEC * SAMPLE_RATE;
  const diminuendoFrames = DIMINUENDO_SEC * SAMPLE_RATE;
  const fadeOutFrames = TAIL_SEC * SAMPLE_RATE;
  for (let index = 0; index < fadeInFrames; index++) samples[index] *= index / fadeInFrames;
  for (let index = 0; index < diminuendoFrames; index++) {
    const diminuendoGain = convertDbToGain(DIMINUENDO_DB * (1 - index / diminuendoFrames));
    samples[samples.length - 1 - index] *= diminuendoGain * Math.min(1, index / fadeOutFrames) ** 2;
  }
}

export async function renderPiece(piece: PieceDefinition, style: Style): Promise<StereoAudio> {
  const layout = createLayout(piece, style.rubato);
  const { durationSec } = layout.timeline;
  const frameCount = Math.round(durationSec * SAMPLE_RATE);
  const mix = createSilence(frameCount, SAMPLE_RATE);
  for (const part of arrangePiece(piece, layout.sections)) {
    const performedPart = performPart(part, piece, layout, style);
    mixPart(mix, await synthesizePart(performedPart, durationSec, SAMPLE_RATE), part);
  }
  applyAcoustics(mix, style.acoustics);
  if (piece.texture) {
    // Added after the reverb, so that it sounds close to the ear.
    const texture = renderTexture(TEXTURES[piece.texture], piece, frameCount);
    mixInto(mix, texture, computeNormalizationGain(texture, LEAD_LUFS + style.textureLevelDb));
  }
  applyFades(mix.left);
  applyFades(mix.right);
  return mix;
}
