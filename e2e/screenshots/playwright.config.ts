import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';

const SMALL_VIEWPORT = { width: 360, height: 640 };

export default defineConfig({
  ...testConfig,
  testMatch: '*.capture.ts',
  use: { ...testConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'en' },
    { name: 'en-small', use: { locale: 'en-US', viewport: SMALL_VIEWPORT, fontScale: 1.3 } },
    { name: 'de-small', use: { locale: 'de-DE', viewport: SMALL_VIEWPORT } },
    { name: 'ja-small', use: { locale: 'ja-JP', viewport: SMALL_VIEWPORT } },
  ],
});
