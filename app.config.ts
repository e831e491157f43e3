import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import englishPrompts from './locales/native/en.json';
import packageJson from './package.json';

const APPLICATION_ID = 'app.moonwake';
const BACKGROUND_COLOR = '#0b0f19';
const PRIMARY_COLOR = '#456eea';
const LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'ja'];
// Expo does not transpile this file's imports. `npm run check:native` checks against ALARM_TONE_IDS.
const TONE_IDS = ['sunrise', 'chimes', 'harp', 'marimba', 'music_box'];
const prompts = englishPrompts.ios;

function assertReleaseVariable(name: string, schema: z.ZodType, description: string): void {
  const value = process.env[name] ?? '';
  if (!schema.safeParse(value).success) {
    throw new Error(`${name} must be ${description} in a release build; received "${value}".`);
  }
}

// Expo CLI sets this mode and loads the .env files before it bundles a release build.
if (process.env.NODE_ENV === 'production') {
  // Release builds block cleartext HTTP.
  assertReleaseVariable('EXPO_PUBLIC_API_URL', z.url({ protocol: /^https$/ }), 'an HTTPS URL');
  assertReleaseVariable('EXPO_PUBLIC_SUPPORT_EMAIL', z.email(), 'an email address');
}

const config: ExpoConfig = {
  name: 'Moonwake',
  slug: 'moonwake',
  scheme: 'moonwake',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  updates: { enabled: false },
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./locales/native/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: false,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAlarmKitUsageDescription: prompts.NSAlarmKitUsageDescription,
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Each package in modules/ declares its own permissions in its manifest.
    permissions: ['android.permission.health.READ_SLEEP', 'android.permission.health.WRITE_SLEEP'],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  // react-native-health-connect's plugin is omitted: modules/health-rationale handles its intents.
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-asset',
    'expo-font',
    'expo-image',
    '@react-native-community/datetimepicker',
    [
      'expo-build-properties',
      {
        // Health Connect requires API 26.
        android: { minSdkVersion: 26 },
        // Built with Xcode 27, an app without the scene life cycle crashes at launch on iOS 27.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    // Background capture runs under the service of modules/sleep-tracking, not expo-audio's.
    [
      'expo-audio',
      {
        microphonePermission: prompts.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: true,
      },
    ],
    ['expo-sensors', { motionPermission: prompts.NSMotionUsageDescription }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: PRIMARY_COLOR,
        // Copied into the iOS bundle and res/raw, where modules/alarm-clock reads them.
        sounds: TONE_IDS.map((toneId) => `./assets/tones/alarm_${toneId}.wav`),
      },
    ],
    [
      'expo-widgets',
      { bundleIdentifier: `${APPLICATION_ID}.widgets`, groupIdentifier: `group.${APPLICATION_ID}` },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription: prompts.NSHealthShareUsageDescription,
        NSHealthUpdateUsageDescription: prompts.NSHealthUpdateUsageDescription,
        background: false,
      },
    ],
    '@bacons/apple-targets',
  ],
};

export default config;
