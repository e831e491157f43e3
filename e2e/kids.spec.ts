import { expect, test } from './support/fixtures';
import { findButton, KIDS_STORY, openLibrary, openTitle, selectTab } from './support/library';

test.beforeEach(({ page, phone }) => openLibrary(page, phone));

test('a parent filters by age and reads a story aloud', async ({ page, phone }) => {
  await selectTab(page, 'Kids');
  await page.getByRole('radio', { name: '5–7' }).click();
  await expect(page.getByText(KIDS_STORY.title)).toBeHidden();

  await phone.pressButton('Read it myself: The Cloud Whale');

  await expect(page.getByText('The end', { exact: true })).toBeAttached();
});

test('the screen lock yields to a hold and not to a tap', async ({ page, phone }) => {
  await openTitle(page, KIDS_STORY.title);
  await phone.pressButton('Lock the screen');

  await phone.pressButton('Hold to unlock');
  await expect(findButton(page, 'Pause')).toBeHidden();
  await phone.holdButton('Hold to unlock');
  await expect(findButton(page, 'Pause')).toBeVisible();
});
