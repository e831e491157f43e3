import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { useTrackText } from '@/hooks/useTrackText';
import type { CatalogTrack } from '@/types/media';

import { BottomSheet } from '../ui/BottomSheet';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function AboutSheet({
  track,
  onClose,
}: {
  track: CatalogTrack;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { describeTrack } = useTrackText();
  const { urlOpener } = useServices().platform;
  const sourceLink = useMutation({ mutationFn: (url: string) => urlOpener.open(url) });
  const { narrator, author, license, sourceUrl, isSyntheticVoice } = track.credits;
  return (
    <BottomSheet title={track.title} onClose={onClose}>
      <Text variant="overline" color="primaryText">
        {describeTrack(track)}
      </Text>
      {track.summary !== null && <Text color="textSecondary">{track.summary}</Text>}
      {isSyntheticVoice && (
        <ListRow
          icon="mic-outline"
          title={t('player.syntheticVoice')}
          subtitle={t('player.about.syntheticVoice')}
        />
      )}
      {narrator !== undefined && (
        <ListRow icon="mic-outline" title={t('player.about.narrator')} subtitle={narrator} />
      )}
      {author !== undefined && (
        <ListRow icon="create-outline" title={t('player.about.author')} subtitle={author} />
      )}
      {license !== undefined && (
        <ListRow
          icon="document-text-outline"
          title={t('player.about.license')}
          subtitle={license}
        />
      )}
      {sourceUrl !== undefined && (
        <ListRow
          icon="link-outline"
          title={t('player.about.source')}
          subtitle={sourceUrl}
          onPress={() => sourceLink.mutate(sourceUrl)}
        />
      )}
    </BottomSheet>
  );
}
