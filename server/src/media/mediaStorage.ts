import { createHash, randomUUID } from 'node:crypto';
import { constants, createReadStream, existsSync } from 'node:fs';
import { copyFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { getFileExtension } from './mediaFiles.ts';

const CONTENT_HASH_LENGTH = 20;

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) {
    hash.update(chunk);
  }
  return hash.digest('hex').slice(0, CONTENT_HASH_LENGTH);
}

/** Copies `sourcePath` into `mediaDirectory` atomically and returns its content-addressed name. */
export async function storeMediaFile(mediaDirectory: string, sourcePath: string): Promise<string> {
  const fileName = `${await hashFile(sourcePath)}.${getFileExtension(sourcePath)}`;
  const targetPath = path.join(mediaDirectory, fileName);
  if (existsSync(targetPath)) return fileName;
  const temporaryPath = path.join(mediaDirectory, `.${randomUUID()}.tmp`);
  try {
    await copyFile(sourcePath, temporaryPath, constants.COPYFILE_FICLONE);
    await rename(temporaryPath, targetPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
  return fileName;
}
