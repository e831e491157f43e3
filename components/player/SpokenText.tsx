import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';

import { findSentenceIndex } from '@/domain/playback/transcript';
import { useAvailability } from '@/hooks/useCatalog';
import { useFormatter } from '@/hooks/useFormatter';
import { usePlaybackProgress } from '@/hooks/usePlayback';
import type { Transcript } from '@/types/catalog';
import type { CatalogTrack } from '@/types/media';
import type { ActiveTrack } from '@/types/playback';

import { ProgressBar } from '../ui/ProgressBar';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const SENTENCE_STYLE = { fontSize: 16, lineHeight: 24 };
const RESERVED_LINE_COUNT = 4;
/** The Latin text that fits the reserved lines of a small phone. A longer sentence takes more. */
const RESERVED_CHARACTER_COUNT = 130;

function CurrentSentence({
  transcript,
  language,
}: {
  transcript: Transcript;
  language: string;
}): ReactNode {
  const index = usePlaybackProgress(({ positionSec }) =>
    findSentenceIndex(transcript, positionSec),
  );
  const text = transcript.sentences[index]?.text ?? '';
  const characterWidth = (language.startsWith('ja') ? 2 : 1) * PixelRatio.getFontScale();
  const hasRoom = text.length * characterWidth <= RESERVED_CHARACTER_COUNT;
  return (
    <Text
      accessibilityLanguage={language}
      numberOfLines={hasRoom ? RESERVED_LINE_COUNT : undefined}
      style={SENTENCE_STYLE}
    >
      <Text testID="current-sentence" style={SENTENCE_STYLE}>
        {text}
      </Text>{' '}
      {hasRoom && (
        <Text color="textMuted" style={SENTENCE_STYLE}>
          {transcript.sentences[index + 1]?.text}
        </Text>
      )}
    </Text>
  );
}

function LoadingProgress({ status }: { status: 'loading' | 'preparingVoice' }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const percent = usePlaybackProgress(({ loadingPercent }) => loadingPercent);
  return (
    <Column gap="sm">
      <Text color="textSecondary" isTabular>
        {t(`player.progress.${status}`, { percent: formatPercent(percent) })}
      </Text>
      <ProgressBar height={4} fraction={percent / 100} />
    </Column>
  );
}

/** The sentence being read, or else the track's summary or the reason why it is not playing. */
export function SpokenText({
  track,
  activeTrack,
}: {
  track: CatalogTrack;
  activeTrack: ActiveTrack | null;
}): ReactNode {
  const { t } = useTranslation();
  const isUnavailable = useAvailability(track) === 'unavailableOffline';
  const status = activeTrack?.status;
  const lineCount = track.kind === 'music' ? 2 : RESERVED_LINE_COUNT;

  function renderContent(): ReactNode {
    if (status === 'loading' || status === 'preparingVoice')
      return <LoadingProgress status={status} />;
    if (status === 'failed' || (!activeTrack && isUnavailable)) {
      return (
        <Text role="alert" color="accent">
          {t(`player.refusals.${isUnavailable ? 'unavailableOffline' : 'failed'}`)}
        </Text>
      );
    }
    if (activeTrack?.transcript && status !== 'finished') {
      return <CurrentSentence transcript={activeTrack.transcript} language={track.language} />;
    }
    return (
      <Text color="textSecondary" numberOfLines={RESERVED_LINE_COUNT} style={SENTENCE_STYLE}>
        {track.summary}
      </Text>
    );
  }

  // A constant height keeps the title still from one sentence to the next.
  const minHeight = lineCount * SENTENCE_STYLE.lineHeight * PixelRatio.getFontScale();
  return <Column style={{ minHeight }}>{renderContent()}</Column>;
}
