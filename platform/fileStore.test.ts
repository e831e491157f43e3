import { fetch } from 'expo/fetch';
import { File } from 'expo-file-system';

import { createFileStore } from './fileStore';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('./storageDirectory', () => ({ ensureStorageDirectory: jest.fn() }));

function startDownload(response) {
  const handle = { writeBytes: jest.fn(), close: jest.fn() };
  const file = { create: jest.fn(), open: () => handle };
  const onProgress = jest.fn();
  File.mockImplementation(() => file);
  fetch.mockResolvedValue({ headers: new Headers(), ...response });
  const result = createFileStore().download({
    url: 'https://example.test/rain.flac',
    headers: {},
    destination: { directory: 'downloads', name: 'rain.flac' },
    signal: new AbortController().signal,
    onProgress,
  });
  return { result, file, handle, onProgress };
}

test('writes each chunk of a download and reports the cumulative size', async () => {
  const body = ReadableStream.from([Uint8Array.of(1, 2), Uint8Array.of(3)]);
  const { result, handle, onProgress } = startDownload({ status: 200, body });
  expect(await result).toEqual({ status: 200 });
  expect(handle.writeBytes.mock.calls).toEqual([[Uint8Array.of(1, 2)], [Uint8Array.of(3)]]);
  expect(onProgress.mock.calls).toEqual([[2], [3]]);
});

test('returns a refusal status without creating the file', async () => {
  const { result, file } = startDownload({ status: 403, body: null });
  expect(await result).toEqual({ status: 403 });
  expect(file.create).not.toHaveBeenCalled();
});

test('closes the file when the connection fails', async () => {
  const body = new ReadableStream({ pull: (controller) => controller.error(new Error('Reset')) });
  const { result, handle } = startDownload({ status: 200, body });
  await expect(result).rejects.toThrow('Reset');
  expect(handle.close).toHaveBeenCalledTimes(1);
});

test('accepts a body as long as its Content-Length', async () => {
  const body = ReadableStream.from([Uint8Array.of(1, 2)]);
  const headers = new Headers({ 'Content-Length': '2' });
  expect(await startDownload({ status: 200, headers, body }).result).toEqual({ status: 200 });
});

test('rejects a body that ends before its Content-Length', async () => {
  const body = ReadableStream.from([Uint8Array.of(1, 2)]);
  const headers = new Headers({ 'Content-Length': '3' });
  await expect(startDownload({ status: 200, headers, body }).result).rejects.toThrow(
    'The response from "https://example.test/rain.flac" ended after 2 of 3 bytes.',
  );
});

test.each(['', '..', '../database/moonwake.db'])('rejects the file name "%s"', async (name) => {
  await expect(createFileStore().delete({ directory: 'downloads', name })).rejects.toThrow(
    'is not a single path segment',
  );
});
