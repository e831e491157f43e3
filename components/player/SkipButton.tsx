import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMediaAction } from '@/hooks/useMediaAction';
import { useServices } from '@/hooks/useServices';
import { colors, radii } from '@/theme';
import type { SkipDirection } from '@/types/playback';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SKIP_SEC = 15;
const BUTTON_SIZE = 54;

interface SkipButtonProps {
  direction: SkipDirection;
  /** Music moves by a piece, and narration by `SKIP_SEC`. */
  isMusic: boolean;
  isDisabled: boolean;
}

export function SkipButton({ direction, isMusic, isDisabled }: SkipButtonProps): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const runAction = useMediaAction();

  if (isMusic) {
    return (
      <IconButton
        icon={`play-skip-${direction}`}
        size={BUTTON_SIZE}
        label={t(`player.skipPiece.${direction}`)}
        isDisabled={isDisabled}
        onPress={() => runAction(() => playback.skipPiece(direction))}
      />
    );
  }
  return (
    <Touchable
      aria-label={t(`player.skip.${direction}`, { seconds: SKIP_SEC })}
      disabled={isDisabled}
      style={styles.button}
      onPress={() => playback.skipBy(direction === 'back' ? -SKIP_SEC : SKIP_SEC)}
    >
      <Icon name={`play-${direction}`} size={18} />
      <Text variant="label" color="textSecondary">
        {SKIP_SEC}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
});
