import path from 'node:path';

export const MEDIA_ROLES = ['audio', 'preview', 'cover', 'transcript'] as const;
export type MediaRole = (typeof MEDIA_ROLES)[number];

export const AUDIO_EXTENSIONS = ['m4a', 'flac', 'mp3', 'wav'] as const;

/** `isPublic` files of a premium track are served without an entitlement. */
export const MEDIA_ENDPOINTS: Record<MediaRole, { pathSegment: string; isPublic: boolean }> = {
  audio: { pathSegment: 'file', isPublic: false },
  preview: { pathSegment: 'preview', isPublic: true },
  cover: { pathSegment: 'cover', isPublic: true },
  transcript: { pathSegment: 'transcript', isPublic: false },
};

export function getFileExtension(filePath: string): string {
  return path.extname(filePath).slice(1).toLowerCase();
}

/** A file in the media directory is named `<content hash>.<extension>`. */
export function getContentVersion(fileName: string): string {
  return path.parse(fileName).name;
}

export function buildMediaUrl(trackId: string, role: MediaRole, fileName: string): string {
  return `/tracks/${trackId}/${MEDIA_ENDPOINTS[role].pathSegment}?v=${getContentVersion(fileName)}`;
}
