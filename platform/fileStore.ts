import { fetch } from 'expo/fetch';
import { File } from 'expo-file-system';

import type { DownloadRequest, FileLocation, FileStore } from '@/types/platform/storage';

import { ensureStorageDirectory } from './storageDirectory';

const HTTP_OK = 200;

/** The file's directory exists on return; the file itself may not. */
export function resolveFile({ directory, name }: FileLocation): File {
  if (!/^[^/\\]+$/.test(name) || name === '.' || name === '..') {
    throw new Error(
      `File name "${name}" in directory "${directory}" is not a single path segment.`,
    );
  }
  return new File(ensureStorageDirectory(directory), name);
}

/** Returns the number of bytes written. */
async function writeBody(
  body: ReadableStream<Uint8Array>,
  request: DownloadRequest,
): Promise<number> {
  const file = resolveFile(request.destination);
  file.create({ overwrite: true });
  const handle = file.open();
  let receivedBytes = 0;
  const sink = new WritableStream<Uint8Array>({
    write(chunk) {
      handle.writeBytes(chunk);
      receivedBytes += chunk.byteLength;
      request.onProgress(receivedBytes);
    },
  });
  await body.pipeTo(sink).finally(() => handle.close());
  return receivedBytes;
}

/** Uses fetch because expo-file-system's downloads report the HTTP status only in error text. */
async function downloadFile(request: DownloadRequest): Promise<{ status: number }> {
  const { status, headers, body } = await fetch(request.url, {
    headers: request.headers,
    signal: request.signal,
  });
  if (status !== HTTP_OK) return { status };
  if (body === null) throw new Error(`The response from "${request.url}" has no body.`);
  const receivedBytes = await writeBody(body, request);
  // On Android, expo/fetch ends the body without an error if the connection fails before a read.
  const expectedBytes = Number(headers.get('Content-Length'));
  if (receivedBytes < expectedBytes) {
    throw new Error(
      `The response from "${request.url}" ended after ${receivedBytes} of ${expectedBytes} bytes.`,
    );
  }
  return { status };
}

export function createFileStore(): FileStore {
  return {
    write: async (location, contents) => resolveFile(location).write(contents),
    read: async (location) => resolveFile(location).bytes(),
    async delete(location) {
      const file = resolveFile(location);
      if (file.exists) file.delete();
    },
    move: async (source, destination) =>
      resolveFile(source).move(resolveFile(destination), { overwrite: true }),
    list: async (directory) =>
      ensureStorageDirectory(directory)
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({ name: file.name, sizeBytes: file.size })),
    clear: async (directory) => ensureStorageDirectory(directory).delete(),
    getUri: async (location) => resolveFile(location).uri,
    download: downloadFile,
  };
}
