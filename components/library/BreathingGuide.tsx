import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { BreathingCue, BreathingPatternId } from '@/domain/library/breathing';
import { useFormatter } from '@/hooks/useFormatter';
import { layout } from '@/theme';

import { BreathingCircle } from './BreathingCircle';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** What the header, the prompt and the controls take of the screen. */
const RESERVED_HEIGHT = 430;
const MIN_CIRCLE_SIZE = 200;

interface BreathingGuideProps {
  patternId: BreathingPatternId;
  cue: BreathingCue | null;
  isComplete: boolean;
}

export function BreathingGuide({ patternId, cue, isComplete }: BreathingGuideProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { width, height } = useSafeAreaFrame();
  const size = Math.min(
    width - 2 * layout.screenMargin,
    Math.max(MIN_CIRCLE_SIZE, height - RESERVED_HEIGHT),
  );
  const prompt = t(
    `library.breathing.prompts.${cue?.action ?? (isComplete ? 'complete' : 'ready')}`,
  );

  useEffect(() => AccessibilityInfo.announceForAccessibility(prompt), [prompt]);

  return (
    <Column align="center" justify="center" gap="lg" style={{ flexGrow: 1 }}>
      <BreathingCircle cue={cue} size={size}>
        {cue ? (
          <Text variant="display" isTabular>
            {formatNumber(cue.remainingSec)}
          </Text>
        ) : (
          <Icon name={isComplete ? 'checkmark' : 'leaf-outline'} size={44} />
        )}
      </BreathingCircle>
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          {prompt}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`library.breathing.patterns.${patternId}.description`)}
        </Text>
      </Column>
    </Column>
  );
}
