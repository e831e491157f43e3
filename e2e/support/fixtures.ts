import { test as baseTest, expect, type Page } from '@playwright/test';

import { API_URL, APP_URL } from './addresses';
import { createPhone, type Phone } from './phone';

// A Friday evening. It lies in the future so that the server, on real time, accepts fake receipts.
export const TODAY = '2038-01-08';
const START_TIME = Date.parse(`${TODAY}T22:45Z`);

/** `reuseContext` resets every storage but the private file system, which holds the database. */
async function deleteDatabase(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin: APP_URL,
    storageTypes: 'file_systems',
  });
  await session.detach();
}

/** Dates the taps without waiting. At Playwright's pace, the app would see double taps. */
function setTapInterval(page: Page, tapIntervalMs: number) {
  return page.addInitScript((intervalMs) => {
    let timeMs = 0;
    const setTimeStamp = (event) =>
      Object.defineProperty(event, 'timeStamp', { value: (timeMs += intervalMs) });
    addEventListener('click', setTimeStamp, { capture: true });
  }, tapIntervalMs);
}

export const test = baseTest.extend<{ phone: Phone; tapIntervalMs: number }>({
  tapIntervalMs: [1000, { option: true }],
  async phone({ page, tapIntervalMs }, runTest) {
    await deleteDatabase(page);
    await setTapInterval(page, tapIntervalMs);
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
