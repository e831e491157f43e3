import type { FileHandle } from 'expo-file-system';

import type { SynthesizedAudio } from '@/modules/speech-synthesis';
import { BYTES_PER_SAMPLE, encodeWavHeader, WAV_HEADER_BYTES } from '@/utils/wav';

export interface WavWriter {
  appendAudio(audio: SynthesizedAudio): void;
  /** Does nothing before the first audio, which sets the sample rate. */
  appendSilence(durationSec: number): void;
  getDurationSec(): number;
  /** Call last: the file is not playable without its header. */
  writeHeader(): void;
}

/** Streams mono 16-bit audio into the empty file behind `handle`, which the caller closes. */
export function createWavWriter(handle: FileHandle): WavWriter {
  let sampleRateHz = 0;
  let dataBytes = 0;
  handle.writeBytes(new Uint8Array(WAV_HEADER_BYTES));

  function appendAudio(audio: SynthesizedAudio): void {
    if (audio.pcm.byteLength === 0) return;
    if (dataBytes > 0 && audio.sampleRateHz !== sampleRateHz) {
      throw new Error(`The sample rate changed from ${sampleRateHz} to ${audio.sampleRateHz} Hz.`);
    }
    handle.writeBytes(audio.pcm);
    sampleRateHz = audio.sampleRateHz;
    dataBytes += audio.pcm.byteLength;
  }

  return {
    appendAudio,
    appendSilence(durationSec) {
      const sampleCount = Math.round(durationSec * sampleRateHz);
      appendAudio({ sampleRateHz, pcm: new Uint8Array(sampleCount * BYTES_PER_SAMPLE) });
    },
    getDurationSec: () => (dataBytes === 0 ? 0 : dataBytes / BYTES_PER_SAMPLE / sampleRateHz),
    writeHeader() {
      if (dataBytes === 0) throw new Error('The WAV file received no audio.');
      handle.offset = 0;
      handle.writeBytes(encodeWavHeader(sampleRateHz, dataBytes));
    },
  };
}
