import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPrimaryLanguage } from '@/domain/catalog/tracks';
import { listParagraphs } from '@/domain/playback/transcript';
import { useMediaAction } from '@/hooks/useMediaAction';
import { useServices } from '@/hooks/useServices';
import type { Transcript } from '@/types/catalog';
import type { CatalogTrack, MediaResult } from '@/types/media';

import { EmptyState } from '../ui/EmptyState';
import { QueryContent } from '../ui/QueryContent';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** A story's text, large and dim, for reading aloud in a dark room. */
export function StoryText({ track }: { track: CatalogTrack }): ReactNode {
  const { t } = useTranslation();
  const { catalog, mediaLoader } = useServices();
  const runAction = useMediaAction();
  // Access is decided once per visit, so that expiry or a lost network never interrupts a story.
  const query = useQuery({
    queryKey: ['transcript', track.id],
    staleTime: Infinity,
    gcTime: 0,
    async queryFn({ signal }): Promise<MediaResult<Transcript | null>> {
      const refusal = catalog.findRefusal(track.id);
      return refusal ? { outcome: refusal } : mediaLoader.loadTranscript(track, signal);
    },
  });
  const retry = (): void =>
    runAction(async () => (await query.refetch()).data?.outcome ?? 'failed');

  function renderResult(result: MediaResult<Transcript | null>): ReactNode {
    if (result.outcome !== 'done') {
      const reason =
        result.outcome === 'locked' || result.outcome === 'signInRequired' ? 'locked' : 'failed';
      return (
        <EmptyState
          icon={reason === 'locked' ? 'lock-closed' : 'cloud-offline'}
          title={t(`library.reader.${reason}.title`)}
          message={t(`library.reader.${reason}.message`)}
          action={{
            label: t(reason === 'locked' ? 'library.unlock' : 'common.retry'),
            onPress: retry,
          }}
        />
      );
    }
    if (result.value === null) return <Text color="dimText">{t('library.reader.noText')}</Text>;
    return (
      <Column gap="xl">
        {listParagraphs(result.value, getPrimaryLanguage(track)).map((paragraph, index) => (
          <Text
            key={index}
            color="dimText"
            accessibilityLanguage={track.language}
            style={styles.paragraph}
          >
            {paragraph}
          </Text>
        ))}
        <Text variant="overline" color="dimText" align="center">
          {t('library.reader.end')}
        </Text>
      </Column>
    );
  }

  return (
    <QueryContent query={query} skeletonHeights={[140, 180, 140]}>
      {renderResult}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ paragraph: { fontSize: 22, lineHeight: 35 } });
