import type { Track, Transcript } from '@/types/catalog';

const FILE_SIZE_BYTES = 1000;
const SENTENCE_INTERVAL_SEC = 50;

/** 24 sentences of 40 s, one every 50 s, which fill the fake player's 20 minutes. */
export const TRANSCRIPT: Transcript = {
  sentences: Array.from({ length: 24 }, (_, index) => ({
    text: `Sentence ${index}.`,
    startSec: index * SENTENCE_INTERVAL_SEC,
    endSec: index * SENTENCE_INTERVAL_SEC + 40,
    paragraphIndex: Math.floor(index / 2),
  })),
};

/** A free English story of 20 minutes unless overridden. */
export function buildTrack(id: string, overrides: Partial<Track> = {}): Track {
  return {
    id,
    title: id,
    kind: 'story',
    category: 'journeys',
    language: 'en',
    durationSec: 1200,
    premium: false,
    url: `/tracks/${id}/file`,
    coverUrl: `/tracks/${id}/cover`,
    previewUrl: null,
    transcriptUrl: `/tracks/${id}/transcript`,
    fileExtension: 'm4a',
    fileSizeBytes: FILE_SIZE_BYTES,
    localizedTitles: {},
    summary: null,
    localizedSummaries: {},
    icon: null,
    credits: { isSyntheticVoice: true },
    ageRange: null,
    series: null,
    localizedSeries: {},
    position: null,
    ...overrides,
  };
}

const WORDLESS = { language: 'zxx', transcriptUrl: null, credits: {} };
const SOUND = { ...WORDLESS, kind: 'sound', durationSec: null, coverUrl: null } as const;
const PIECE = {
  ...WORDLESS,
  kind: 'music',
  series: 'Nocturnes',
  localizedSeries: { de: 'Nachtstücke' },
} as const;

const TRACKS = [
  buildTrack('story'),
  buildTrack('premium-story', { premium: true }),
  buildTrack('kids-story', { kind: 'kidsStory' }),
  buildTrack('premium-kids-story', { kind: 'kidsStory', premium: true }),
  buildTrack('wind', { ...SOUND, localizedTitles: { de: 'Brise' } }),
  buildTrack('premium-sound', { ...SOUND, premium: true }),
  buildTrack('piece-1', { ...PIECE, position: 1 }),
  buildTrack('piece-2', { ...PIECE, position: 2, premium: true }),
  buildTrack('piece-3', { ...PIECE, position: 3 }),
];

/** Stands in for the server's catalog and file routes under Jest. */
export interface MediaServer {
  tracks: Track[];
  catalogStatuses: number[];
  /** Replace it to refuse, break or stall audio files. */
  sendAudio(): Response;
  sendRequest(request: Request): Promise<Response>;
}

export function createMediaServer(): MediaServer {
  function sendCatalog(request: Request): Response {
    const etag = `"${server.tracks.length}"`;
    const response =
      request.headers.get('If-None-Match') === etag
        ? new Response(null, { status: 304 })
        : Response.json({ tracks: server.tracks }, { headers: { ETag: etag } });
    server.catalogStatuses.push(response.status);
    return response;
  }

  const server: MediaServer = {
    tracks: TRACKS,
    catalogStatuses: [],
    sendAudio: () => new Response(new Uint8Array(FILE_SIZE_BYTES)),
    async sendRequest(request) {
      if (request.url.endsWith('/tracks')) return sendCatalog(request);
      if (request.url.endsWith('/file')) return server.sendAudio();
      if (request.url.endsWith('/transcript')) return Response.json(TRANSCRIPT);
      if (request.url.endsWith('/cover')) return new Response('cover');
      throw new TypeError(`No route answers ${request.url}.`);
    },
  };
  return server;
}

/** A response that delivers 40% of a file and then nothing. */
export function sendPartialAudio(): Response {
  const chunk = new Uint8Array(0.4 * FILE_SIZE_BYTES);
  return new Response(new ReadableStream({ start: (controller) => controller.enqueue(chunk) }));
}
