import type { ReactNode } from 'react';
import { Toaster } from 'sonner-native';

import { colors, radii, typography } from '@/theme';

export function ToastHost(): ReactNode {
  return (
    <Toaster
      theme="dark"
      position="top-center"
      toastOptions={{
        style: {
          backgroundColor: colors.sheet,
          borderRadius: radii.medium,
          borderWidth: 1,
          borderColor: colors.border,
        },
        titleStyle: { ...typography.bodyStrong, fontWeight: 'normal', color: colors.text },
      }}
    />
  );
}
