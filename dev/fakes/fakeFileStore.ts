import type { PlatformServices } from '@/types/platform';
import type {
  DownloadRequest,
  FileDirectory,
  FileLocation,
  FileStore,
} from '@/types/platform/storage';

/** IndexedDB in the browser and a Map in tests. */
export interface BlobStorage {
  get(path: string): Promise<Blob | undefined>;
  set(path: string, blob: Blob): Promise<unknown>;
  delete(path: string): Promise<unknown>;
  listPaths(): Promise<string[]>;
}

function toPath({ directory, name }: FileLocation): string {
  return `${directory}/${name}`;
}

async function readBody(response: Response, request: DownloadRequest): Promise<Blob> {
  let receivedBytes = 0;
  const progressCounter = new TransformStream<Uint8Array>({
    transform(chunk, controller): void {
      receivedBytes += chunk.length;
      request.onProgress(receivedBytes);
      controller.enqueue(chunk);
    },
  });
  return new Response(
    response.body?.pipeThrough(progressCounter, { signal: request.signal }),
  ).blob();
}

export function createFakeFileStore(
  storage: BlobStorage,
  sendRequest: PlatformServices['sendRequest'],
): FileStore {
  async function getBlob(location: FileLocation): Promise<Blob> {
    const blob = await storage.get(toPath(location));
    if (!blob) throw new Error(`File "${toPath(location)}" does not exist.`);
    return blob;
  }

  async function listLocations(directory: FileDirectory): Promise<FileLocation[]> {
    const prefix = `${directory}/`;
    const paths = (await storage.listPaths()).filter((path) => path.startsWith(prefix));
    return paths.map((path) => ({ directory, name: path.slice(prefix.length) }));
  }

  return {
    async write(location, contents) {
      await storage.set(toPath(location), new Blob([contents.slice()]));
    },
    read: async (location) => new Uint8Array(await (await getBlob(location)).arrayBuffer()),
    async delete(location) {
      await storage.delete(toPath(location));
    },
    async move(source, destination) {
      await storage.set(toPath(destination), await getBlob(source));
      await storage.delete(toPath(source));
    },
    async list(directory) {
      const locations = await listLocations(directory);
      const blobs = await Promise.all(locations.map(getBlob));
      return locations.map(({ name }, index) => ({ name, sizeBytes: blobs[index].size }));
    },
    async clear(directory) {
      for (const location of await listLocations(directory)) await storage.delete(toPath(location));
    },
    getUri: async (location) => URL.createObjectURL(await getBlob(location)),
    async download(request) {
      const { url, headers, signal, destination } = request;
      const response = await sendRequest(new Request(url, { headers, signal }));
      if (response.status === 200)
        await storage.set(toPath(destination), await readBody(response, request));
      return { status: response.status };
    },
  };
}
