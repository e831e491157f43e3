import { becomePremium, completeSignIn } from './support/account';
import { expect, test } from './support/fixtures';
import {
  findButton,
  findHeading,
  openLibrary,
  openTitle,
  PREMIUM_STORY,
  selectTab,
  STORY,
  waitUntilPlaying,
} from './support/library';

test.beforeEach(({ page, phone }) => openLibrary(page, phone));

test('browses to a story, plays it and pauses it from the mini player', async ({ page, phone }) => {
  await page.getByRole('group', { name: 'Journeys' }).getByText('See all').click();
  await findButton(page, 'The Night Train North').click();
  await waitUntilPlaying(page);
  await expect(page.getByText('Synthetic voice')).toBeVisible();

  await phone.pressButton('Close');
  await expect(page.getByRole('region', { name: 'Now playing' })).toContainText(
    'The Night Train North',
  );
  await phone.pressButton('Pause');

  expect(await page.evaluate(() => devControls.fakes.audioOutput.isAnyPlayerPlaying())).toBe(false);
});

test('a relaunch revalidates the catalog without fetching it again', async ({ page, phone }) => {
  const response = page.waitForResponse('**/tracks');

  await phone.launch('/library');

  expect((await response).status()).toBe(304);
});

test('the language filter changes the stories and keeps the music', async ({ page, phone }) => {
  await phone.pressButton('English');
  await page.getByRole('radio', { name: 'Français' }).click();

  await expect(findButton(page, /péniche/i)).toBeVisible();
  await expect(page.getByText('The Night Train North').filter({ visible: true })).toHaveCount(0);
  await selectTab(page, 'Music');
  await expect(findButton(page, /^Moonlit Piano/)).toBeVisible();
});

test('a locked title opens the paywall, and plays after the purchase', async ({ page, phone }) => {
  await openTitle(page, PREMIUM_STORY.title);
  await expect(page).toHaveURL(/paywall\?feature=library/);

  await phone.pressButton('Start free trial');
  await completeSignIn(page);

  await expect(findHeading(page, PREMIUM_STORY.title)).toBeVisible();
  await waitUntilPlaying(page);
});

test('a revoked token leads to sign-in and back to the story', async ({ page }) => {
  await becomePremium(page);
  const email = await page.evaluate(async () => {
    const { account, api } = devControls.getServices();
    const headers = account.getAuthorizationHeaders();
    await api.send((client) => client.POST('/auth/sign-out', { headers }));
    return account.store.getState().account.email;
  });

  await openTitle(page, PREMIUM_STORY.title);
  await expect(page).toHaveURL(/sign-in/);
  await completeSignIn(page, email);

  await waitUntilPlaying(page);
});

test('a favorite gets its own shelf', async ({ page, phone }) => {
  await phone.launch(`/player/${STORY.id}`);
  await phone.pressButton('Add to favorites');
  await expect(findButton(page, 'Remove from favorites')).toBeVisible();

  await phone.launch('/library');

  await expect(page.getByRole('group', { name: 'Favorites' })).toContainText(STORY.title);
});

test('going back from a story’s collection returns to the Library', async ({ page, phone }) => {
  await page.getByRole('group', { name: 'Journeys' }).getByText('See all').click();
  await findButton(page, 'The Night Train North').click();
  await waitUntilPlaying(page);

  await phone.pressButton('Close');
  await page.waitForURL(/collection/);
  await phone.pressButton('Back');

  await expect(page).toHaveURL('/library');
});

test('a collection link with a repeated parameter lists the stories', async ({ page, phone }) => {
  await phone.launch('/collection?category=a&category=b');

  await expect(findHeading(page, 'Stories')).toBeVisible();
});

test('the router’s sitemap is not a screen', async ({ page, phone }) => {
  await phone.launch('/_sitemap');

  await expect(findHeading(page, 'Nothing here')).toBeVisible();
});

test('a stopped server leaves a retry that restores the catalog', async ({ page, phone }) => {
  await page.route('**/tracks', (route) => route.abort());
  await phone.launch('/library');
  await expect(findButton(page, 'The Night Train North')).toContainText('Unavailable offline');
  await page.unroute('**/tracks');

  await phone.pressButton('Try again');

  await expect(page.getByText('Unavailable offline')).toHaveCount(0);
});
