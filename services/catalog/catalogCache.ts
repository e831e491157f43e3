import type { Track } from '@/types/catalog';
import type { KeyValueStorage } from '@/types/platform/storage';

const INDEX_KEY = 'catalog';
/** Android's AsyncStorage cannot read a value of 2 MB; a track takes 1 to 2 KB. */
const TRACKS_PER_CHUNK = 250;

export interface CachedCatalog {
  etag: string | null;
  tracks: Track[];
}

interface CacheIndex {
  etag: string | null;
  chunkCount: number;
}

function listChunkKeys(chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${INDEX_KEY}.${index}`);
}

async function readIndex(storage: KeyValueStorage): Promise<CacheIndex> {
  const json = await storage.getItem(INDEX_KEY);
  return json === null ? { etag: null, chunkCount: 0 } : JSON.parse(json);
}

async function readChunk(storage: KeyValueStorage, key: string): Promise<Track[]> {
  const json = await storage.getItem(key);
  if (json === null) throw new Error(`Catalog chunk "${key}" is missing.`);
  return JSON.parse(json);
}

export async function readCatalogCache(storage: KeyValueStorage): Promise<CachedCatalog> {
  const { etag, chunkCount } = await readIndex(storage);
  const chunks = await Promise.all(listChunkKeys(chunkCount).map((key) => readChunk(storage, key)));
  return { etag, tracks: chunks.flat() };
}

/** The ETag is written last, so a half-written cache is still readable and is fetched again. */
export async function writeCatalogCache(
  storage: KeyValueStorage,
  { etag, tracks }: CachedCatalog,
): Promise<void> {
  const previousIndex = await readIndex(storage);
  const chunkCount = Math.ceil(tracks.length / TRACKS_PER_CHUNK);
  await storage.setItem(INDEX_KEY, JSON.stringify({ ...previousIndex, etag: null }));
  for (const [index, key] of listChunkKeys(chunkCount).entries()) {
    const chunk = tracks.slice(index * TRACKS_PER_CHUNK, (index + 1) * TRACKS_PER_CHUNK);
    await storage.setItem(key, JSON.stringify(chunk));
  }
  await storage.setItem(INDEX_KEY, JSON.stringify({ etag, chunkCount }));
  for (const key of listChunkKeys(previousIndex.chunkCount).slice(chunkCount)) {
    await storage.removeItem(key);
  }
}
