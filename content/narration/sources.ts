import path from 'node:path';

import { getAudioPath, getTranscriptPath, isRendered } from './renderedFiles';
import { listScripts, type Script } from './script';
import { selectVoice } from './voices';
import type { TrackSource } from '../pack/types';

const COVERS_DIRECTORY = path.join(import.meta.dirname, '../covers');

function createSource(script: Script): TrackSource {
  const { id } = script;
  return {
    metadata: {
      id,
      title: script.title,
      kind: script.kind,
      category: script.category,
      language: script.language,
      premium: script.premium,
      summary: script.summary,
      ageRange: script.ageRange,
      series: script.series,
      position: script.position,
      credits: { ...selectVoice(script).attribution, isSyntheticVoice: true },
    },
    audio: {
      type: 'recording',
      audioPath: getAudioPath(id),
      transcriptPath: getTranscriptPath(id),
    },
    coverPath: path.join(COVERS_DIRECTORY, `${id}.svg`),
  };
}

/** A script that has never been rendered is a draft and stays out of the pack. */
export function listNarrationSources(): TrackSource[] {
  return listScripts()
    .filter(({ id }) => isRendered(id))
    .map(createSource);
}
