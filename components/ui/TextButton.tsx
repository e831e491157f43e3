import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, type ColorName } from '@/theme';

import type { ButtonAction } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps extends ButtonAction {
  color?: ColorName;
}

/** A link-like action with no horizontal padding, which lines up with the text around it. */
export function TextButton({ label, color = 'primaryText', onPress }: TextButtonProps): ReactNode {
  return (
    <Touchable style={styles.button} onPress={onPress}>
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: layout.touchTarget, minWidth: layout.touchTarget, justifyContent: 'center' },
});
