import type { ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import { Confirmation, type ConfirmationProps } from './Confirmation';

export function ConfirmSheet({
  title,
  ...confirmation
}: ConfirmationProps & { title: string }): ReactNode {
  return (
    <BottomSheet title={title} onClose={confirmation.onClose}>
      <Confirmation {...confirmation} />
    </BottomSheet>
  );
}
