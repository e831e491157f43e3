import type { FileHandle } from 'expo-file-system';

import type { SynthesizedAudio } from '@/modules/speech-synthesis';

const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;

export interface WavWriter {
  appendAudio(audio: SynthesizedAudio): void;
  /** Does nothing before the first audio, which sets the sample rate. */
  appendSilence(durationSec: number): void;
  getDurationSec(): number;
  /** Call last: the file is not playable without its header. */
  writeHeader(): void;
}

function encodeHeader(sampleRateHz: number, dataBytes: number): Uint8Array {
  const header = new Uint8Array(HEADER_BYTES);
  const view = new DataView(header.buffer);
  const encoder = new TextEncoder();
  header.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, HEADER_BYTES - 8 + dataBytes, true);
  header.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  header.set(encoder.encode('data'), 36);
  view.setUint32(40, dataBytes, true);
  return header;
}

/** Streams mono 16-bit audio into the empty file behind `handle`, which the caller closes. */
export function createWavWriter(handle: FileHandle): WavWriter {
  let sampleRateHz = 0;
  let dataBytes = 0;
  handle.writeBytes(new Uint8Array(HEADER_BYTES));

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
      handle.writeBytes(encodeHeader(sampleRateHz, dataBytes));
    },
  };
}
