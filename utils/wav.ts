// The WAV libraries pack one sample at a time, which blocks Hermes for 0.3 s per snore clip.
export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_SAMPLE = Int16Array.BYTES_PER_ELEMENT;

function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}

/** The header of a mono 16-bit file whose samples take `dataBytes`. */
export function encodeWavHeader(sampleRateHz: number, dataBytes: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  header.set(encodeAscii('RIFF'), 0);
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  header.set(encodeAscii('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  header.set(encodeAscii('data'), 36);
  view.setUint32(40, dataBytes, true);
  return header;
}

export function encodeWav(samples: Int16Array, sampleRateHz: number): Uint8Array {
  const file = new Uint8Array(WAV_HEADER_BYTES + samples.byteLength);
  file.set(encodeWavHeader(sampleRateHz, samples.byteLength));
  new Int16Array(file.buffer, WAV_HEADER_BYTES).set(samples);
  return file;
}
