import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '@/theme';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'none',
  align,
  justify,
  fill,
  wrap,
  style,
  ...props
}: StackProps): ReactNode {
  return (
    <View
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        fill && { flex: 1 },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ align = 'center', style, ...props }: StackProps): ReactNode {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
