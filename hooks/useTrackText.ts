import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getPrimaryLanguage, isSound } from '@/domain/catalog/tracks';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { LIBRARY_CATEGORIES, type AgeRange } from '@/types/library';
import type { CatalogTrack } from '@/types/media';
import { LANGUAGES } from '@/types/profile';

import { useFormatter } from './useFormatter';
import { useLanguageFilter } from './useLibrary';

interface TrackText {
  formatCategory(category: string): string;
  formatAgeRange(ageRange: AgeRange): string;
  formatLength(durationSec: number): string;
  /** Length, part or theme, and the language where it differs from the Library's. */
  describeTrack(track: CatalogTrack): string;
  /** Length and summary, for a piece listed in its own collection. */
  describePiece(track: CatalogTrack): string;
}

export function joinDetails(details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function useTrackText(): TrackText {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const languageFilter = useLanguageFilter();

  return useMemo(() => {
    function formatCategory(category: string): string {
      const knownCategory = LIBRARY_CATEGORIES.find((candidate) => candidate === category);
      if (knownCategory) return t(`library.categories.${knownCategory}`);
      return category.replace(/-/g, ' ').replace(/^./, (letter) => letter.toUpperCase());
    }

    function formatAgeRange(ageRange: AgeRange): string {
      const [start, end] = ageRange.split('-');
      return t('common.range', { start, end });
    }

    function formatLength(durationSec: number): string {
      return formatter.formatDuration(Math.max(1, durationSec / 60));
    }

    function describeSubject({ kind, category, series, position, ageRange }: CatalogTrack): string {
      if (kind === 'music') return series ?? formatCategory(category);
      if (series !== null && position !== null) {
        return t(category === 'course' ? 'library.night' : 'library.part', { position });
      }
      return ageRange
        ? t('library.ages', { range: formatAgeRange(ageRange) })
        : formatCategory(category);
    }

    function describeTrack(track: CatalogTrack): string {
      if (isSound(track)) return t(`player.kinds.${track.kind}`);
      const language = LANGUAGES.find(
        (code) => code !== languageFilter && code === getPrimaryLanguage(track),
      );
      return joinDetails([
        formatLength(track.durationSec ?? 0),
        describeSubject(track),
        language && LANGUAGE_NAMES[language],
      ]);
    }

    function describePiece({ durationSec, summary }: CatalogTrack): string {
      return joinDetails([formatLength(durationSec ?? 0), summary?.replace(/[.。]$/, '')]);
    }

    return { formatCategory, formatAgeRange, formatLength, describeTrack, describePiece };
  }, [formatter, languageFilter, t]);
}
