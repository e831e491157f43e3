import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';

import { getCategoryArt } from '@/data/soundCategories';
import { useCatalog, useCover } from '@/hooks/useCatalog';
import { colors } from '@/theme';
import type { CatalogTrack } from '@/types/media';

interface CoverProps {
  track: CatalogTrack;
  style: ImageProps['style'];
}

/** Falls back to a bundled illustration, and tries again when the connection changes. */
export function Cover({ track, style }: CoverProps): ReactNode {
  const cover = useCover(track);
  const attemptKey = `${useCatalog(({ status }) => status)} ${cover}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  return (
    <Image
      aria-hidden
      source={attemptKey === failedAttemptKey ? getCategoryArt(track.category) : cover}
      recyclingKey={track.id}
      style={[{ backgroundColor: colors.card }, style]}
      onError={() => setFailedAttemptKey(attemptKey)}
    />
  );
}
