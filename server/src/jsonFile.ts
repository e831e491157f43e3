import { readFile, stat } from 'node:fs/promises';

import { getErrorMessage } from './errors.ts';

const MAX_JSON_FILE_BYTES = 50_000_000;

export async function readJsonFile(filePath: string): Promise<unknown> {
  try {
    const { size } = await stat(filePath);
    if (size > MAX_JSON_FILE_BYTES) {
      throw new RangeError(`size is ${size} bytes, and the limit is ${MAX_JSON_FILE_BYTES}`);
    }
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath)));
  } catch (error) {
    throw new Error(`${filePath}: cannot be read as UTF-8 JSON: ${getErrorMessage(error)}`);
  }
}
