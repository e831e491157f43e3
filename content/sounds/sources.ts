import path from 'node:path';

import { SOUNDS_BY_CATEGORY } from './definitions';
import type { SoundDefinition, SoundTable } from './definitions/types';
import { type PartName, PARTS } from './parts';
import { renderPatch } from './synthesis/renderPatch';
import type { BeatSpec, Layer, Patch } from './synthesis/types';
import { loadTranslations } from '../pack/translations';
import { NEUTRAL_LANGUAGE, type TrackSource } from '../pack/types';

export interface SoundSource extends TrackSource {
  definition: Patch;
}

const DEFAULT_DURATION_SEC = 32;
const RENDERER_PATHS = [path.join(import.meta.dirname, 'synthesis')];
const TITLES_DIRECTORY = path.join(import.meta.dirname, 'titles');

function createPatch(id: string, definition: SoundDefinition): Patch {
  const { mix, beat, durationSec = DEFAULT_DURATION_SEC, lowpassHz, reverb } = definition;
  const layers = Object.entries(mix).flatMap(([name, partLevelDb]) => {
    const partLayers: Layer[] = [PARTS[name as PartName]].flat();
    return partLayers.map((layer) => ({ ...layer, levelDb: partLevelDb + (layer.levelDb ?? 0) }));
  });
  return { seed: id, durationSec, layers: beat ? [beat, ...layers] : layers, lowpassHz, reverb };
}

function describeBeat({ mode, beatHz }: BeatSpec): string {
  return mode === 'binaural'
    ? `Two tones ${beatHz} Hz apart, one for each ear. Use headphones to hear the beat.`
    : `One soft tone that pulses at ${beatHz} Hz. Works with or without headphones.`;
}

function listCategorySources(category: string, sounds: SoundTable): SoundSource[] {
  const getTitles = loadTranslations(path.join(TITLES_DIRECTORY, `${category}.csv`));
  return Object.entries(sounds).map(([name, definition], index) => {
    const id = `${category}-${name}`;
    const { en: title, ...localizedTitles } = getTitles(name);
    const patch = createPatch(id, definition);
    return {
      metadata: {
        id,
        title,
        localizedTitles,
        kind: definition.beat ? 'brainwave' : 'sound',
        category,
        language: NEUTRAL_LANGUAGE,
        premium: !definition.isFree,
        icon: definition.icon,
        position: index + 1,
        summary: definition.beat && describeBeat(definition.beat),
      },
      audio: { type: 'loop', render: () => renderPatch(patch) },
      definition: patch,
      rendererPaths: RENDERER_PATHS,
    };
  });
}

export function listSoundSources(): SoundSource[] {
  return Object.entries(SOUNDS_BY_CATEGORY).flatMap(([category, sounds]) =>
    listCategorySources(category, sounds),
  );
}
