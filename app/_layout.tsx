import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FailureScreen } from '@/components/app/FailureScreen';
import { RootNavigator } from '@/components/app/RootNavigator';
import { StartupGate } from '@/components/app/StartupGate';
import { ToastHost } from '@/components/ui/ToastHost';
import { i18n } from '@/i18n';
import { colors } from '@/theme';

/** Tracking and the alarm run outside React, so they continue while this is shown. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <I18nextProvider i18n={i18n}>
      <FailureScreen message={i18n.t('common.failure.screen')} onRetry={retry} />
    </I18nextProvider>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
        <StatusBar style="light" />
        <StartupGate>
          <RootNavigator />
        </StartupGate>
        <ToastHost />
      </GestureHandlerRootView>
    </I18nextProvider>
  );
}
