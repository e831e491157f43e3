import type { Page } from '@playwright/test';

import { LANGUAGE_NAMES } from '@/i18n/languages';

import { test } from './fixtures';
import { KIDS_STORY, PREMIUM_STORY, selectTab, STORY, waitUntilPlaying } from '../support/library';

const closeSheet = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

test.beforeEach(async ({ page, phone }) => {
  await phone.launchOnboarded();
  await page.evaluate(() => devControls.getServices().catalog.refresh());
});

test('browsing', async ({ page, phone, t, capture }) => {
  await selectTab(page, t('common.tabs.library'));
  for (const kind of ['story', 'kidsStory', 'meditation', 'music']) {
    await selectTab(page, t(`library.tabs.${kind}`));
    await capture(`library-${kind}-whole`, { height: 1700 });
    await capture(`library-${kind}`);
  }
  await page.getByRole('button', { name: t('library.pieceCount', { count: 2 }) }).click();
  await capture('library-music-collection');
  await phone.pressButton(t('player.play'));
  await waitUntilPlaying(page);
  await capture('player-music');
  await phone.launch('/library');
  await phone.pressButton(new RegExp(`^(${Object.values(LANGUAGE_NAMES).join('|')})$`));
  await capture('library-language');
  await closeSheet(page, t('common.close'));
  await phone.pressButton(t('library.search.label'));
  await capture('library-search');
  await page.getByRole('searchbox').fill('la');
  await capture('library-search-results');
  await page.getByRole('searchbox').fill('zzzz');
  await capture('library-search-empty');
  await phone.launch('/collection?kind=meditation&series=Seven Nights to Sleep');
  await page.evaluate(() =>
    devControls
      .getServices()
      .library.saveProgress('en-seven-nights-1-arriving', { positionSec: 0, isCompleted: true }),
  );
  await capture('library-course');
});

test('a story', async ({ page, phone, t, capture }) => {
  await phone.launch(`/player/${STORY.id}`);
  await phone.pressButton(t('player.play'));
  await waitUntilPlaying(page);
  await phone.advanceMinutes(3);
  await capture('player');
  await phone.pressButton(t('player.timer.label', { setting: t('player.timer.atEnd') }));
  await capture('player-timer');
  await page.getByRole('radio').nth(3).click();
  await page.getByText(t('player.background.action'), { exact: true }).click();
  await page.getByRole('radio').nth(1).click();
  await capture('player-background');
  await closeSheet(page, t('common.close'));
  await phone.pressButton(t('library.favorites.add'));
  await phone.pressButton(t('library.downloads.downloadTitle', STORY));
  await phone.pressButton(t('player.about.action'));
  await capture('player-about');
  await closeSheet(page, t('common.close'));
  await phone.pressButton(t('common.close'));
  await selectTab(page, t('common.tabs.library'));
  await capture('library-playing');

  await phone.setConditions({ forcedPhase: 'light' });
  await page.evaluate(() => {
    const { sessionSetupStore, tracking } = devControls.getServices();
    return tracking.startSession({ ...sessionSetupStore.getState(), isSnoreRecordingOn: false });
  });
  await capture('tracking-playing');
  await phone.advanceMinutes(12);
  await page.evaluate(() => devControls.getServices().tracking.stopSession());
  await phone.launch('/library');
  await capture('library-fell-asleep');
  await phone.launch('/downloads');
  await capture('library-downloads');
});

test('a kids’ story', async ({ page, phone, t, capture }) => {
  await page.evaluate(() =>
    devControls.fakes.speechSynthesizer.state.setState({ quality: 'enhanced', isFailing: true }),
  );
  await phone.launch(`/player/${KIDS_STORY.id}`);
  await phone.pressButton(t('player.play'));
  await page.getByRole('dialog').waitFor();
  await capture('player-voice');
  await page.getByRole('radio').nth(1).click();
  await page.getByText(t('player.voice.fallback')).waitFor();
  await waitUntilPlaying(page);
  await capture('player-voice-fallback');
  await phone.pressButton(t('player.lock.action'));
  await capture('player-screen-lock');
  await phone.launch(`/reader/${KIDS_STORY.id}`);
  await capture('library-reader');
});

test('breathing', async ({ phone, t, capture }) => {
  await phone.launch('/breathing');
  await capture('library-breathing');
  await phone.pressButton(t('library.breathing.start'));
  await capture('library-breathing-running');
});

test('locked, offline and empty', async ({ page, phone, t, capture }) => {
  await phone.launch(`/player/${PREMIUM_STORY.id}`);
  await capture('player-locked');
  await phone.launch('/reader/en-snail-mail');
  await capture('library-reader-locked');
  await phone.launch('/player/unknown');
  await capture('player-missing');
  await phone.setConditions({ isOnline: false });
  await phone.launch('/downloads');
  await capture('library-downloads-empty');
  await phone.pressButton(t('library.browse'));
  await capture('library-offline');
  await page.evaluate(() => devControls.fakes.keyValueStorage.removeItem('catalog'));
  await phone.launch('/library');
  await selectTab(page, t('library.tabs.music'));
  await capture('library-offline-empty');
  await page.route('**/tracks', () => {});
  await phone.setConditions({ isOnline: true });
  await capture('library-loading');
});
