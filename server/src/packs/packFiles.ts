import { realpath, stat } from 'node:fs/promises';
import path from 'node:path';

import { fileTypeFromFile } from 'file-type';

import { parsePackData } from './parsePackData.ts';
import { transcriptSchema } from '../catalog/catalogSchemas.ts';
import { readJsonFile } from '../jsonFile.ts';
import { AUDIO_EXTENSIONS, getFileExtension, type MediaRole } from '../media/mediaFiles.ts';

const FILE_RULES: Record<MediaRole, { extensions: readonly string[]; maxBytes: number }> = {
  audio: { extensions: AUDIO_EXTENSIONS, maxBytes: 2_000_000_000 },
  preview: { extensions: AUDIO_EXTENSIONS, maxBytes: 5_000_000 },
  cover: { extensions: ['jpg', 'jpeg', 'png', 'webp'], maxBytes: 10_000_000 },
  transcript: { extensions: ['json'], maxBytes: 5_000_000 },
};
const FORMAT_ALIASES: Record<string, string> = { m4a: 'mp4', jpeg: 'jpg' };

export interface PackFile {
  path: string;
  sizeBytes: number;
  /** The inode change time, which a copy that preserves timestamps still updates. */
  changeTimeMs: number;
}

function assertInsidePack(packDirectory: string, filePath: string): void {
  if (!filePath.startsWith(path.join(packDirectory, path.sep))) {
    throw new Error('the path leaves the pack directory');
  }
}

/** Checks a file without reading it. `packDirectory` must have its symbolic links resolved. */
export async function resolvePackFile(
  packDirectory: string,
  role: MediaRole,
  relativePath: string,
): Promise<PackFile> {
  if (path.win32.isAbsolute(relativePath)) {
    throw new Error('expected a path relative to the pack directory');
  }
  const filePath = path.resolve(packDirectory, relativePath.replaceAll('\\', '/'));
  assertInsidePack(packDirectory, filePath);
  const { extensions, maxBytes } = FILE_RULES[role];
  if (!extensions.includes(getFileExtension(filePath))) {
    throw new Error(`expected one of the extensions ${extensions.join(', ')}`);
  }
  assertInsidePack(packDirectory, await realpath(filePath));
  const stats = await stat(filePath);
  if (!stats.isFile()) throw new Error('expected a regular file');
  if (stats.size === 0 || stats.size > maxBytes) {
    throw new Error(`size is ${stats.size} bytes, expected 1 to ${maxBytes}`);
  }
  return { path: filePath, sizeBytes: stats.size, changeTimeMs: stats.ctimeMs };
}

export async function validateFileContent(role: MediaRole, file: PackFile): Promise<void> {
  if (role === 'transcript') {
    parsePackData(transcriptSchema, await readJsonFile(file.path), 'invalid transcript');
    return;
  }
  const extension = getFileExtension(file.path);
  const format = (await fileTypeFromFile(file.path))?.ext ?? 'unknown';
  if (format !== extension && format !== FORMAT_ALIASES[extension]) {
    throw new Error(`the content format is ${format}, expected ${extension}`);
  }
}
