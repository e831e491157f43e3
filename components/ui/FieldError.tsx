import type { ReactNode } from 'react';

import { Text } from './Text';

export function FieldError({ text }: { text: string }): ReactNode {
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="error">
      {text}
    </Text>
  );
}
