import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useEnvironment } from '@/hooks/useEnvironment';
import { FONT_ASSETS } from '@/theme/fonts';

import { FailureScreen } from './FailureScreen';
import { ServicesProvider } from './ServicesProvider';

/** Keeps the splash screen up until the fonts and the services are ready. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { runtime } = useEnvironment();
  const state = useStore(runtime.store);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isStarting = !areFontsLoaded || state.status === 'starting';

  useEffect(() => {
    if (!isStarting) SplashScreen.hide();
  }, [isStarting]);

  if (fontError) throw fontError;
  if (isStarting) return null;
  if (state.status === 'failed') {
    return <FailureScreen message={t('common.failure.startup')} onRetry={runtime.start} />;
  }
  return <ServicesProvider services={state.services}>{children}</ServicesProvider>;
}
