import type { ManifestTrack } from './manifestSchema.ts';
import type { PackFile } from './packFiles.ts';
import type { PackEntry } from './readPack.ts';
import { normalizeSearchText } from '../catalog/searchText.ts';
import type { TrackRow } from '../catalog/trackRow.ts';
import { storeMediaFile } from '../media/mediaStorage.ts';

function buildSearchText(track: ManifestTrack): string {
  const { title, summary, series, category, credits } = track;
  const translations = [track.localizedTitles, track.localizedSummaries, track.localizedSeries];
  const texts = [title, summary, series, category, credits.narrator, credits.author];
  return normalizeSearchText([...texts, ...translations.flatMap(Object.values)].join(' '));
}

/** Copies the entry's files into `mediaDirectory` and returns the row that refers to them. */
export async function storeEntry(
  mediaDirectory: string,
  { track, files }: PackEntry,
): Promise<TrackRow> {
  const storeOptionalFile = async (file?: PackFile): Promise<string | null> =>
    file ? storeMediaFile(mediaDirectory, file.path) : null;
  return {
    id: track.id,
    title: track.title,
    kind: track.kind,
    category: track.category,
    language: track.language,
    duration_sec: track.durationSec === null ? null : Math.max(1, Math.round(track.durationSec)),
    premium: track.premium,
    localized_titles: track.localizedTitles,
    summary: track.summary ?? null,
    localized_summaries: track.localizedSummaries,
    icon: track.icon ?? null,
    credits: track.credits,
    age_range: track.ageRange ?? null,
    series: track.series ?? null,
    localized_series: track.localizedSeries,
    position: track.position ?? null,
    audio_file: await storeMediaFile(mediaDirectory, files.audio.path),
    audio_size_bytes: files.audio.sizeBytes,
    preview_file: await storeOptionalFile(files.preview),
    cover_file: await storeOptionalFile(files.cover),
    transcript_file: await storeOptionalFile(files.transcript),
    search_text: buildSearchText(track),
  };
}
