import { useTranslation } from 'react-i18next';

import { getCategoryArt } from '@/data/soundCategories';
import type { PlayableMix } from '@/types/mix';

import { useCatalog } from './useCatalog';
import { useFormatter } from './useFormatter';
import { joinDetails } from './useTrackText';

const NO_BREAK_SPACE = '\u00a0';

/** The artwork of a mix's first sound, and each layer's title with its volume. */
export function useMixSummary({ layers }: PlayableMix): { artwork: number; layersText: string } {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const tracksById = useCatalog((state) => state.tracksById);
  const getTitle = (trackId: string): string =>
    tracksById.get(trackId)?.title ?? t('mixer.unknownSound');
  return {
    artwork: getCategoryArt(tracksById.get(layers[0].trackId)?.category),
    layersText: joinDetails(
      layers.map(
        ({ trackId, volume }) => `${getTitle(trackId)}${NO_BREAK_SPACE}${formatPercent(volume)}`,
      ),
    ),
  };
}
