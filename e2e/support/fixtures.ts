import { test as baseTest, expect, type Page } from '@playwright/test';

import { API_URL, APP_URL } from './addresses';
import { createPhone, type Phone } from './phone';

// A Friday evening. It lies in the future so that the server, on real time, accepts fake receipts.
const START_TIME = Date.parse('2038-01-08T22:45Z');

/** `reuseContext` resets every storage but the private file system, which holds the database. */
async function deleteDatabase(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin: APP_URL,
    storageTypes: 'file_systems',
  });
  await session.detach();
}

export const test = baseTest.extend<{ phone: Phone }>({
  async phone({ page }, runTest) {
    await deleteDatabase(page);
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.addInitScript(
      ({ apiUrl, startTime }) => {
        localStorage['phone.apiUrl'] ??= apiUrl;
        localStorage['phone.clockOffsetMs'] ??= startTime - Date.now();
      },
      { apiUrl: API_URL, startTime: START_TIME },
    );

    await runTest(createPhone(page));

    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
