import { OCTAVE } from './harmony';
import { listScaleChromas } from './notation';
import type { Texture } from './textures/texture';
import type { PieceDefinition } from './types';
import { createSilence } from '../audio/levels';
import type { StereoAudio } from '../pack/types';
import { renderPatch } from '../sounds/synthesis/renderPatch';
import type { Layer } from '../sounds/synthesis/types';

const LOOP_SEC = 44;

function transposeLayer(layer: Layer, semitones: number): Layer {
  if (layer.type !== 'chimes') return layer;
  return { ...layer, notesHz: layer.notesHz.map((noteHz) => noteHz * 2 ** (semitones / OCTAVE)) };
}

/** Renders one loop of `texture` and repeats it for `frameCount` frames. */
export function renderTexture(
  texture: Texture,
  piece: PieceDefinition,
  frameCount: number,
): StereoAudio {
  const [tonicChroma] = listScaleChromas(piece.key);
  const layers = texture.layers.map((layer) => transposeLayer(layer, tonicChroma));
  const loop = renderPatch({ seed: piece.title, durationSec: LOOP_SEC, layers });
  const audio = createSilence(frameCount, loop.sampleRate);
  for (let offset = 0; offset < frameCount; offset += loop.left.length) {
    audio.left.set(loop.left.subarray(0, frameCount - offset), offset);
    audio.right.set(loop.right.subarray(0, frameCount - offset), offset);
  }
  return audio;
}
