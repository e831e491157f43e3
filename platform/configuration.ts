import Constants from 'expo-constants';

import { version } from '@/package.json';
import type { AppConfiguration } from '@/types/platform';

const DEVELOPMENT_API_PORT = 4000;

/** A development build reaches the server on the computer that serves its JavaScript. */
function getDevelopmentApiUrl(): string {
  const bundlerAddress = Constants.expoConfig?.hostUri;
  if (!bundlerAddress) throw new Error('EXPO_PUBLIC_API_URL must be set for a release build.');
  return `http://${bundlerAddress.split(':')[0]}:${DEVELOPMENT_API_PORT}`;
}

/** The defaults apply only in development: app.config.ts requires both variables for a release. */
export function readConfiguration(): AppConfiguration {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') || getDevelopmentApiUrl(),
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL ?? '',
    version,
  };
}
