import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { RenderPlan } from './renderPlan';
import { writeFileAtomically } from '../pack/packFiles';
import type { Transcript } from '../pack/types';

export interface RenderedTitle {
  audio: Uint8Array;
  transcript: Transcript;
}

const RENDERED_DIRECTORY = path.join(import.meta.dirname, 'rendered');
const HASHES_PATH = path.join(RENDERED_DIRECTORY, 'hashes.json');

export function getAudioPath(id: string): string {
  return path.join(RENDERED_DIRECTORY, `${id}.m4a`);
}

export function getTranscriptPath(id: string): string {
  return path.join(RENDERED_DIRECTORY, `${id}.json`);
}

export function readTranscript(id: string): Transcript {
  return JSON.parse(readFileSync(getTranscriptPath(id), 'utf8'));
}

function readHashes(): Record<string, string> {
  return existsSync(HASHES_PATH) ? JSON.parse(readFileSync(HASHES_PATH, 'utf8')) : {};
}

export function isRendered(id: string): boolean {
  return existsSync(getAudioPath(id)) && existsSync(getTranscriptPath(id));
}

export function isUpToDate({ id, hash }: RenderPlan): boolean {
  return isRendered(id) && readHashes()[id] === hash;
}

export function saveRenderedTitle({ id, hash }: RenderPlan, title: RenderedTitle): void {
  mkdirSync(RENDERED_DIRECTORY, { recursive: true });
  writeFileAtomically(getAudioPath(id), title.audio);
  writeFileAtomically(getTranscriptPath(id), `${JSON.stringify(title.transcript)}\n`);
  // The hash is written last, so an interrupted title is rendered again.
  const hashes = { ...readHashes(), [id]: hash };
  writeFileAtomically(HASHES_PATH, `${JSON.stringify(hashes, Object.keys(hashes).sort(), 2)}\n`);
}
