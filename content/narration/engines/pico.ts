import { readFileSync } from 'node:fs';
import path from 'node:path';

import loadPicoModule, { type PicoModule } from '@echogarden/svoxpico-wasm';

import type { SpeechEngine, Utterance } from './types';

const ARENA_BYTES = 3_000_000;
const POINTER_BYTES = 4;
const RESOURCE_NAME_BYTES = 200;
const CHUNK_BYTES = 1024;
const STATUS_BUSY = 201;
/** The Spanish and Italian voices clip even at 60. */
const VOLUME_PERCENT = 30;
const PITCH_PERCENT = 95;

/** Pico's error codes are negative. */
function checkStatus(status: number): number {
  if (status < 0) throw new Error(`Pico failed with status ${status}`);
  return status;
}

function allocateString(pico: PicoModule, text: string): number {
  const bytes = Buffer.from(`${text}\0`);
  const pointer = pico._malloc(bytes.length);
  pico.HEAPU8.set(bytes, pointer);
  return pointer;
}

function createHandle(pico: PicoModule, create: (outPointer: number) => number): number {
  const outPointer = pico._malloc(POINTER_BYTES);
  checkStatus(create(outPointer));
  return pico.getValue(outPointer, 'i32');
}

function createEngineHandle(pico: PicoModule, resourcePaths: string[]): number {
  const arena = pico._malloc(ARENA_BYTES);
  const system = createHandle(pico, (out) => pico._pico_initialize(arena, ARENA_BYTES, out));
  const voiceName = allocateString(pico, 'narration');
  checkStatus(pico._pico_createVoiceDefinition(system, voiceName));
  for (const resourcePath of resourcePaths) {
    pico.FS.writeFile(path.basename(resourcePath), readFileSync(resourcePath));
    const fileName = allocateString(pico, path.basename(resourcePath));
    const resource = createHandle(pico, (out) => pico._pico_loadResource(system, fileName, out));
    const resourceName = pico._malloc(RESOURCE_NAME_BYTES);
    checkStatus(pico._pico_getResourceName(system, resource, resourceName));
    checkStatus(pico._pico_addResourceToVoiceDefinition(system, voiceName, resourceName));
  }
  return createHandle(pico, (out) => pico._pico_newEngine(system, voiceName, out));
}

function readPendingAudio(pico: PicoModule, engine: number): Buffer {
  const pointers = [CHUNK_BYTES, POINTER_BYTES, POINTER_BYTES].map((size) => pico._malloc(size));
  const [buffer, outSize, outType] = pointers;
  const chunks: Uint8Array[] = [];
  let status = STATUS_BUSY;
  while (status === STATUS_BUSY) {
    status = checkStatus(pico._pico_getData(engine, buffer, CHUNK_BYTES, outSize, outType));
    const byteCount = pico.getValue(outSize, 'i16');
    if (byteCount > 0) chunks.push(pico.HEAPU8.slice(buffer, buffer + byteCount));
  }
  pointers.forEach((pointer) => pico._free(pointer));
  return Buffer.concat(chunks);
}

function createMarkup({ text, rate }: Utterance): string {
  const speech = `<speed level="${Math.round(rate * 100)}">${text}</speed>`;
  return `<volume level="${VOLUME_PERCENT}"><pitch level="${PITCH_PERCENT}">${speech}</pitch></volume>`;
}

function synthesizeClip(pico: PicoModule, engine: number, markup: string): Int16Array {
  const text = allocateString(pico, markup);
  const outSize = pico._malloc(POINTER_BYTES);
  // The NUL terminator flushes the engine.
  const byteCount = Buffer.byteLength(markup) + 1;
  const chunks: Buffer[] = [];
  for (let offset = 0; offset < byteCount; offset += pico.getValue(outSize, 'i16')) {
    checkStatus(pico._pico_putTextUtf8(engine, text + offset, byteCount - offset, outSize));
    chunks.push(readPendingAudio(pico, engine));
  }
  pico._free(text);
  pico._free(outSize);
  return new Int16Array(new Uint8Array(Buffer.concat(chunks)).buffer);
}

export function createPicoEngine(locale: string, speaker: string): SpeechEngine {
  const voiceFiles = [`pico/${locale}_ta.bin`, `pico/${locale}_${speaker}_sg.bin`];
  return {
    sampleRate: 16_000,
    voiceFiles,
    // Each title has its own WebAssembly instance, whose memory is garbage-collected with it.
    async synthesizeClips(utterances, { voicesDirectory }) {
      const pico = await loadPicoModule();
      const resourcePaths = voiceFiles.map((file) => path.join(voicesDirectory, file));
      const engine = createEngineHandle(pico, resourcePaths);
      return utterances.map((utterance) => synthesizeClip(pico, engine, createMarkup(utterance)));
    },
  };
}
