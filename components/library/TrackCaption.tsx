import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAvailability } from '@/hooks/useCatalog';
import { useTrackText } from '@/hooks/useTrackText';
import type { CatalogTrack } from '@/types/media';

import { Text } from '../ui/Text';

interface TrackCaptionProps {
  track: CatalogTrack;
  /** Replaces the track's length and theme. */
  text?: string;
}

export function TrackCaption({ track, text }: TrackCaptionProps): ReactNode {
  const { t } = useTranslation();
  const { describeTrack } = useTrackText();
  const isUnavailable = useAvailability(track) === 'unavailableOffline';
  return (
    <Text variant="caption" color="textSecondary">
      {isUnavailable ? t('library.unavailableOffline') : (text ?? describeTrack(track))}
    </Text>
  );
}
