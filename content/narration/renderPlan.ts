import { createHash } from 'node:crypto';

import type { Utterance } from './engines/types';
import { type PacedSentence, paceSentences } from './pacing';
import { createRespeller, readRespellings } from './pronunciation';
import type { Script } from './script';
import { selectVoice, type Voice } from './voices';

export interface RenderPlan {
  id: string;
  voice: Voice;
  sentences: PacedSentence[];
  utterances: Utterance[];
  /** The FFmpeg filter chain before loudness normalization. */
  filters: string;
  /** Covers the text, pacing, voice and filters, but not metadata such as the summary. */
  hash: string;
}

const HASH_LENGTH = 16;
const INPUT_FILTERS = 'aresample=24000,aformat=sample_fmts=flt,highpass=f=70';
const COMPRESSOR_FILTER = 'acompressor=threshold=0.1:ratio=2:attack=15:release=200';
/** Early reflections of a small room. */
const ROOM_FILTER = 'aecho=1:1:17|29|43|61:0.07|0.05|0.035|0.02';

export function planRender(script: Script): RenderPlan {
  const voice = selectVoice(script);
  const sentences = paceSentences(script);
  const respellSentence = createRespeller(script.language, readRespellings(script.language));
  const utterances = sentences.map(({ text, rate }) => ({
    text: respellSentence(text),
    rate: rate * voice.rateFactor,
  }));
  const filters = [INPUT_FILTERS, voice.equalizer, COMPRESSOR_FILTER, ROOM_FILTER].join();
  const hash = createHash('sha256')
    .update(JSON.stringify([voice.name, sentences, utterances, filters]))
    .digest('hex')
    .slice(0, HASH_LENGTH);
  return { id: script.id, voice, sentences, utterances, filters, hash };
}
