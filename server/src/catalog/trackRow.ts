import type { Track } from './catalogSchemas.ts';
import { buildMediaUrl, getFileExtension } from '../media/mediaFiles.ts';

export interface TrackRow {
  id: string;
  title: string;
  kind: Track['kind'];
  category: string;
  language: string;
  duration_sec: number | null;
  premium: boolean;
  localized_titles: Track['localizedTitles'];
  summary: string | null;
  localized_summaries: Track['localizedSummaries'];
  icon: string | null;
  credits: Track['credits'];
  age_range: Track['ageRange'];
  series: string | null;
  localized_series: Track['localizedSeries'];
  position: number | null;
  audio_file: string;
  audio_size_bytes: number;
  preview_file: string | null;
  cover_file: string | null;
  transcript_file: string | null;
  search_text: string;
}

export const TRACK_COLUMNS: (keyof TrackRow)[] = [
  'id',
  'title',
  'kind',
  'category',
  'language',
  'duration_sec',
  'premium',
  'localized_titles',
  'summary',
  'localized_summaries',
  'icon',
  'credits',
  'age_range',
  'series',
  'localized_series',
  'position',
  'audio_file',
  'audio_size_bytes',
  'preview_file',
  'cover_file',
  'transcript_file',
  'search_text',
];

export function convertRowToTrack(row: TrackRow): Track {
  return {
    id: row.id,
    title: row.title,
    kind: row.kind,
    category: row.category,
    language: row.language,
    durationSec: row.duration_sec,
    premium: row.premium,
    url: buildMediaUrl(row.id, 'audio', row.audio_file),
    coverUrl: row.cover_file && buildMediaUrl(row.id, 'cover', row.cover_file),
    previewUrl: row.preview_file && buildMediaUrl(row.id, 'preview', row.preview_file),
    transcriptUrl: row.transcript_file && buildMediaUrl(row.id, 'transcript', row.transcript_file),
    fileExtension: getFileExtension(row.audio_file) as Track['fileExtension'],
    fileSizeBytes: row.audio_size_bytes,
    localizedTitles: row.localized_titles,
    summary: row.summary,
    localizedSummaries: row.localized_summaries,
    icon: row.icon,
    credits: row.credits,
    ageRange: row.age_range,
    series: row.series,
    localizedSeries: row.localized_series,
    position: row.position,
  };
}
