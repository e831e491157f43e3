import path from 'node:path';

import { createInstance, type TFunction } from 'i18next';

import { RESOURCES } from '@/i18n/resources';

import { emulateFontScale } from './emulateFontScale';
import { test as phoneTest } from '../support/fixtures';
import { waitUntilIdle } from '../support/waitUntilIdle';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SETTLE_MS = 600;

interface CaptureFixtures {
  fontScale: number;
  /** Translates into the project's language, so that one script serves every language. */
  t: TFunction;
  /** Saves `screenshots/<project>/<name>.png`. `height` shows a long screen whole. */
  capture(name: string, options?: { height: number }): Promise<void>;
}

export const test = phoneTest.extend<CaptureFixtures>({
  fontScale: [1, { option: true }],
  async page({ page, fontScale }, runTest) {
    await emulateFontScale(page, fontScale);
    await runTest(page);
  },
  async t({ locale }, runTest) {
    const options = {
      resources: RESOURCES,
      lng: locale,
      fallbackLng: 'en',
      interpolation: { escapeValue: false },
    };
    await runTest(await createInstance().init(options));
  },
  async capture({ page, viewport, fontScale }, runTest, { project }) {
    await runTest(async (name, options) => {
      const height = options ? Math.round(options.height * fontScale) : viewport.height;
      await page.setViewportSize({ ...viewport, height });
      await page.waitForTimeout(SETTLE_MS);
      // Charts draw one layout pass after their card.
      await waitUntilIdle(page);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
        style: '[aria-label="Dev menu"] { display: none }',
      });
      await page.setViewportSize(viewport);
    });
  },
});
