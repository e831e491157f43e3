import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  /** An overline heading. */
  title?: string;
  /** Shown at the end of the heading's row. */
  titleAccessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  onPress?(): void;
}

export function Card({ title, titleAccessory, style, children, onPress }: CardProps): ReactNode {
  const content = (
    <>
      {title !== undefined && (
        <Row justify="space-between" gap="sm">
          <Text role="heading" variant="overline" color="primaryText">
            {title}
          </Text>
          {titleAccessory}
        </Row>
      )}
      {children}
    </>
  );
  if (!onPress) return <View style={[styles.card, style]}>{content}</View>;
  return (
    <Touchable style={[styles.card, style]} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
