import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { registerFlacEncoder } from '@mediabunny/flac-encoder';
import {
  type AudioEncodingConfig,
  AudioSample,
  AudioSampleSource,
  type AudioSource,
  BufferTarget,
  FlacOutputFormat,
  Mp4OutputFormat,
  Output,
  type OutputFormat,
} from 'mediabunny';

import type { StereoAudio } from '../pack/types';

const AAC_BITS_PER_SEC = 96_000;
const INT16_MAX = 32_767;
const CHUNK_FRAMES = 131_072;

registerAacEncoder();
registerFlacEncoder();

export function createM4aFormat(): OutputFormat {
  // Fast start puts the index first, so playback begins before the download ends.
  return new Mp4OutputFormat({ fastStart: 'in-memory' });
}

/** Returns a file with one audio track, which `feedSource` fills through `source`. */
export async function muxAudio(
  format: OutputFormat,
  source: AudioSource,
  feedSource: () => Promise<void>,
): Promise<Uint8Array> {
  const output = new Output({ format, target: new BufferTarget() });
  output.addAudioTrack(source);
  await output.start();
  await feedSource();
  await output.finalize();
  if (!output.target.buffer) throw new Error('the muxer produced no output buffer');
  return new Uint8Array(output.target.buffer);
}

function createChunk({ left, right, sampleRate }: StereoAudio, startFrame: number): AudioSample {
  const frameCount = Math.min(CHUNK_FRAMES, left.length - startFrame);
  const data = new Int16Array(2 * frameCount);
  for (let index = 0; index < frameCount; index++) {
    data[2 * index] = Math.round(left[startFrame + index] * INT16_MAX);
    data[2 * index + 1] = Math.round(right[startFrame + index] * INT16_MAX);
  }
  const timestamp = startFrame / sampleRate;
  return new AudioSample({ data, format: 's16', numberOfChannels: 2, sampleRate, timestamp });
}

function encodeAudio(
  audio: StereoAudio,
  format: OutputFormat,
  config: AudioEncodingConfig,
): Promise<Uint8Array> {
  const source = new AudioSampleSource(config);
  return muxAudio(format, source, async () => {
    for (let startFrame = 0; startFrame < audio.left.length; startFrame += CHUNK_FRAMES) {
      const chunk = createChunk(audio, startFrame);
      await source.add(chunk);
      chunk.close();
    }
  });
}

/** Encodes samples in [-1, 1] as 16-bit FLAC, which preserves the exact frame count. */
export function encodeFlac(audio: StereoAudio): Promise<Uint8Array> {
  return encodeAudio(audio, new FlacOutputFormat(), { codec: 'flac' });
}

/** Encodes samples in [-1, 1] as AAC-LC in M4A. */
export function encodeM4a(audio: StereoAudio): Promise<Uint8Array> {
  return encodeAudio(audio, createM4aFormat(), { codec: 'aac', bitrate: AAC_BITS_PER_SEC });
}
