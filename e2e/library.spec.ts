import type { Page } from '@playwright/test';

import { becomePremium, completeSignIn } from './support/account';
import { expect, test } from './support/fixtures';
import {
  getPositionSec,
  KIDS_STORY,
  PREMIUM_STORY,
  STORY,
  waitUntilPlaying,
} from './support/library';
import { finishNight, startNight } from './support/night';

const selectTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();
const findButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first();
const findHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function searchFor(page: Page, query: string) {
  await findButton(page, 'Search the library').click();
  await page.getByRole('searchbox').fill(query);
}

async function openTitle(page: Page, title: string) {
  await searchFor(page, title);
  await findButton(page, title).click();
}

test.beforeEach(async ({ page, phone }) => {
  await phone.launchOnboarded();
  await selectTab(page, 'Library');
  await expect(findHeading(page, 'Journeys')).toBeVisible();
});

test('browses to a story, plays it and pauses it from the mini player', async ({ page, phone }) => {
  await page.getByRole('group', { name: 'Journeys' }).getByText('See all').click();
  await findButton(page, 'The Night Train North').click();
  await waitUntilPlaying(page);
  await expect(page.getByText('Synthetic voice')).toBeVisible();

  await phone.pressButton('Close');
  await phone.pressButton('Back');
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

test('seeks and skips', async ({ page, phone }) => {
  await openTitle(page, STORY.title);
  await waitUntilPlaying(page);
  await phone.pressButton('Pause');
  const slider = page.getByRole('slider', { name: 'Position' });

  await slider.click();
  await expect(slider).toHaveAttribute('aria-valuenow', '50');
  const middleSec = await getPositionSec(page);
  await phone.pressButton('Back 15 seconds');

  await expect.poll(() => getPositionSec(page)).toBeCloseTo(middleSec - 15, 0);
});

test('resumes at the same sentence after a relaunch', async ({ page, phone }) => {
  await openTitle(page, STORY.title);
  await waitUntilPlaying(page);
  await phone.pressButton('Pause');
  await page.getByRole('slider', { name: 'Position' }).click();
  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(300);
  const sentence = await page.getByTestId('current-sentence').textContent();
  await phone.pressButton('Close');

  await phone.launch('/library');
  await page.getByRole('group', { name: 'Continue listening' }).getByText(STORY.title).click();

  await expect(page.getByTestId('current-sentence')).toHaveText(sentence);
});

test('the timer stops a story and returns to where its fade began', async ({ page, phone }) => {
  await openTitle(page, STORY.title);
  await waitUntilPlaying(page);
  await phone.pressButton(/^Sleep timer/);
  await page.getByRole('radio', { name: '15 min' }).click();
  const fadeStartSec = (await getPositionSec(page)) + 14 * 60;

  await phone.advanceMinutes(16);

  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  expect(await getPositionSec(page)).toBeGreaterThan(fadeStartSec - 30);
  expect(await getPositionSec(page)).toBeLessThan(fadeStartSec + 30);
});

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

test('a story stops when the listener is asleep and is offered from that sentence', async ({
  page,
  phone,
}) => {
  await page.evaluate((story) => {
    const sound = { type: 'track', ...story, timerMin: null };
    devControls.getServices().sessionSetupStore.setState({ sound, isSnoreRecordingOn: false });
  }, STORY);
  await phone.setConditions({ forcedPhase: 'awake' });
  await selectTab(page, 'Home');
  await startNight(page, phone);
  await waitUntilPlaying(page);
  await phone.advanceMinutes(4);
  await phone.setConditions({ forcedPhase: 'light' });
  const onsetSec = await getPositionSec(page);

  await phone.advanceMinutes(12);
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  await phone.advanceMinutes(10);
  await finishNight(page, phone);
  await phone.launch('/library');
  await findButton(page, 'Continue from where you fell asleep').click();
  await waitUntilPlaying(page);

  // Sleep begins on a 30 s epoch, and the story resumes at the start of that moment's sentence.
  expect(await getPositionSec(page)).toBeGreaterThan(onsetSec - 60);
  expect(await getPositionSec(page)).toBeLessThan(onsetSec + 15);
});

test('a favorite gets its own shelf', async ({ page, phone }) => {
  await phone.launch(`/player/${STORY.id}`);
  await phone.pressButton('Add to favorites');
  await expect(findButton(page, 'Remove from favorites')).toBeVisible();

  await phone.launch('/library');

  await expect(page.getByRole('group', { name: 'Favorites' })).toContainText(STORY.title);
});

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

test('finishing a night of the course advances its progress', async ({ page, phone }) => {
  await selectTab(page, 'Meditation');
  await findButton(page, 'Seven Nights to Sleep').click();
  await phone.pressButton('Play');
  await waitUntilPlaying(page);

  await phone.advanceMinutes(16);
  await phone.pressButton('Close');
  await expect(page.getByText('1 of 7 completed').last()).toBeVisible();
  await phone.pressButton('Continue');

  await expect(findHeading(page, 'The Long Breath')).toBeVisible();
});

test('the Player follows music through its collection', async ({ page, phone }) => {
  await openTitle(page, 'Lamp on the Landing');
  await waitUntilPlaying(page);
  const slider = page.getByRole('slider', { name: 'Position' });
  const { width, height } = await slider.boundingBox();

  await slider.click({ position: { x: width - 1, y: height / 2 } });

  await expect(findHeading(page, 'Slow Snowfall')).toBeVisible();
  await waitUntilPlaying(page);
});

test('offers a high-quality device voice at first play, and reads with it', async ({ page }) => {
  await page.evaluate(() =>
    devControls.fakes.speechSynthesizer.state.setState({ quality: 'enhanced' }),
  );
  await openTitle(page, KIDS_STORY.title);

  await page.getByRole('radio', { name: 'Your phone’s voice' }).click();

  await expect
    .poll(() => page.evaluate(() => devControls.fakes.fileStore.list('speech')))
    .toHaveLength(2);
  await waitUntilPlaying(page);
});

test('the breathing guide leads through a pattern to its end', async ({ page, phone }) => {
  await selectTab(page, 'Meditation');
  await findButton(page, 'Breathing guide').click();
  await selectTab(page, '4-7-8');

  await phone.pressButton('Begin');
  await expect(findHeading(page, 'Hold')).toBeVisible();
  await phone.advanceMinutes(4);

  await expect(findHeading(page, 'Well done')).toBeVisible();
});

test('all 76 narrated titles play with their text', async ({ page }) => {
  test.slow();
  await becomePremium(page);
  const trackIds = await page.evaluate(() => {
    const { tracks } = devControls.getServices().catalog.store.getState();
    return tracks.filter(({ language }) => language !== 'zxx').map(({ id }) => id);
  });

  for (const trackId of trackIds) {
    const sentenceCount = await page.evaluate(async (id) => {
      const { playback } = devControls.getServices();
      await playback.playTrack(id);
      return playback.store.getState().activeTrack.transcript.sentences.length;
    }, trackId);
    expect(sentenceCount, trackId).toBeGreaterThan(10);
    await waitUntilPlaying(page);
  }
  expect(trackIds).toHaveLength(76);
});
