import { expect, test } from './support/fixtures';
import {
  findButton,
  findHeading,
  getPositionSec,
  openLibrary,
  openTitle,
  searchFor,
  STORY,
  waitUntilPlaying,
} from './support/library';

test.beforeEach(({ page, phone }) => openLibrary(page, phone));

test('offline, a download plays and a streamed story does not', async ({ page, phone }) => {
  await searchFor(page, STORY.title);
  await phone.pressButton(`Download ${STORY.title}`);
  await expect(findButton(page, 'Remove the download')).toBeVisible();

  await phone.setConditions({ isOnline: false });
  await page.route('**/tracks/en-*/**', (route) => route.abort());
  await phone.launch('/search');
  await page.getByRole('searchbox').fill('Still Water');
  await expect(findButton(page, 'Still Water')).toContainText('Unavailable offline');
  await phone.launch('/downloads');
  await findButton(page, STORY.title).click();

  await waitUntilPlaying(page);
  await expect(page.getByTestId('current-sentence')).not.toBeEmpty();
});

test('offline, a built-in story plays and seeks', async ({ page, phone }) => {
  await phone.setConditions({ isOnline: false });
  await openTitle(page, 'The Keeper’s Log');
  await waitUntilPlaying(page);

  await page.getByRole('slider', { name: 'Position' }).click();
  await waitUntilPlaying(page);

  expect(await getPositionSec(page)).toBeGreaterThan(300);
});

test('an interrupted download never appears as complete', async ({ page, phone }) => {
  await page.route(`**/tracks/${STORY.id}/file*`, () => {});
  await searchFor(page, STORY.title);
  const audioRequest = page.waitForRequest(`**/tracks/${STORY.id}/file*`);
  await phone.pressButton(`Download ${STORY.title}`);
  await audioRequest;

  await phone.launch('/downloads');

  await expect(findHeading(page, 'No downloads yet')).toBeVisible();
});

test('removing a download asks first', async ({ page, phone }) => {
  await searchFor(page, STORY.title);
  await phone.pressButton(`Download ${STORY.title}`);

  await findButton(page, 'Remove the download').click();
  await phone.pressButton('Remove');

  await expect(findButton(page, `Download ${STORY.title}`)).toBeVisible();
});
