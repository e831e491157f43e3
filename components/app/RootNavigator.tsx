import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppMode } from '@/hooks/useAppMode';
import { colors } from '@/theme';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};
const FULL_SCREEN_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;
// Not `presentation: 'fullScreenModal'`: iOS shows any route pushed above one as a page sheet.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

const PUSHED_ROUTES = [
  'session/[id]/index',
  'session/[id]/clips',
  'add-night',
  'breathing',
  'collection',
  'downloads',
  'export',
  'mixes',
  'reader/[id]',
  'search',
  'session-sound',
  'settings',
];
const MODAL_ROUTES = ['mixer', 'paywall', 'player/[id]', 'setup', 'sign-in'];

/** Each mode has its own routes, so no swipe, back button or link leaves Tracking or Alarm. */
export function RootNavigator(): ReactNode {
  const mode = useAppMode();
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={mode === 'browsing'}>
          <Stack.Screen name="(tabs)" options={FULL_SCREEN_OPTIONS} />
          <Stack.Screen name="session/[id]/check-in" options={FULL_SCREEN_OPTIONS} />
          {PUSHED_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
          {MODAL_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={MODAL_OPTIONS} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={mode === 'onboarding'}>
          <Stack.Screen name="onboarding" options={FULL_SCREEN_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={mode === 'tracking'}>
          <Stack.Screen name="tracking" options={FULL_SCREEN_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={mode === 'ringing'}>
          <Stack.Screen name="alarm" options={FULL_SCREEN_OPTIONS} />
        </Stack.Protected>
        {/* Health Connect links to the privacy page, also before Onboarding. */}
        <Stack.Protected guard={mode === 'browsing' || mode === 'onboarding'}>
          <Stack.Screen name="legal/[page]" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
