import { becomePremium } from './support/account';
import { expect, test } from './support/fixtures';
import {
  findButton,
  findHeading,
  getPositionSec,
  KIDS_STORY,
  openLibrary,
  openTitle,
  selectTab,
  STORY,
  waitUntilPlaying,
} from './support/library';
import { finishNight, startNight } from './support/night';

test.beforeEach(({ page, phone }) => openLibrary(page, phone));

test('a tap on the seek bar moves the story there', async ({ page }) => {
  await openTitle(page, STORY.title);
  await waitUntilPlaying(page);

  await page.getByRole('slider', { name: 'Position' }).click();

  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuenow',
    '50',
  );
});

test('skips back 15 seconds', async ({ page, phone }) => {
  await openTitle(page, STORY.title);
  await waitUntilPlaying(page);
  await phone.pressButton('Pause');
  await page.evaluate(() => devControls.getServices().playback.seekTo(600));

  await phone.pressButton('Back 15 seconds');

  await expect.poll(() => getPositionSec(page)).toBeCloseTo(585, 0);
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

test('the Player follows music through its collection', async ({ page, phone }) => {
  await openTitle(page, 'Lamp on the Landing');
  await waitUntilPlaying(page);
  const slider = page.getByRole('slider', { name: 'Position' });
  const { width, height } = await slider.boundingBox();

  await slider.click({ position: { x: width - 1, y: height / 2 } });

  await expect(findHeading(page, 'Slow Snowfall')).toBeVisible();
  await waitUntilPlaying(page);
});

test('skips to the next piece of music', async ({ page, phone }) => {
  await openTitle(page, 'Lamp on the Landing');

  await phone.pressButton('Next piece');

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

test('a link plays its story once the catalog has arrived', async ({ page, phone }) => {
  await page.evaluate(() => devControls.fakes.keyValueStorage.removeItem('catalog'));
  await phone.setConditions({ isOnline: false });
  await phone.launch(`/player/${STORY.id}?autoplay=true`);

  await phone.setConditions({ isOnline: true });

  await waitUntilPlaying(page);
});

test('a link to an unknown track leads to the Library', async ({ page, phone }) => {
  await phone.launch('/player/unknown?autoplay=true');

  await findButton(page, 'Browse').click();

  await expect(page).toHaveURL('/library');
});

test('a double tap opens one Player', async ({ page, phone }) => {
  await findButton(page, 'The Night Train North').evaluate((tile: HTMLElement) => {
    tile.click();
    tile.click();
  });
  await waitUntilPlaying(page);

  await phone.pressButton('Close');

  await expect(page).toHaveURL('/library');
});
