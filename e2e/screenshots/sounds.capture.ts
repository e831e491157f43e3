import { test } from './fixtures';

test('sounds and mixer', async ({ page, phone, t, capture }) => {
  await phone.launchOnboarded();
  await phone.launch('/mixer');
  await capture('mixer-empty');
  await phone.pressButton(t('mixer.empty.action'));
  for (const index of [2, 1, 0]) await page.getByRole('checkbox').nth(index).click();
  await capture('sounds');
  await page
    .getByRole('checkbox', { name: t('sounds.lockedLabel', { title: '' }) })
    .first()
    .click();
  await capture('sounds-locked');
  await phone.pressButton(t('common.close'));
  await page.getByRole('radio', { name: t('sounds.categories.brainwave') }).click();
  await capture('sounds-brainwave');
  await page.getByRole('searchbox').fill('zzz');
  await capture('sounds-no-results');
  await page.getByRole('searchbox').clear();
  await page.getByRole('radio', { name: t('sounds.categories.ocean') }).click();
  await phone.setConditions({ isOnline: false });
  await capture('sounds-offline');
  await phone.setConditions({ isOnline: true });

  await page.getByText(t('player.untitledMix')).click();
  await page.getByRole('slider').nth(1).click();
  await page.getByRole('tab', { name: t('common.minutes', { minutes: 30 }), exact: true }).click();
  await capture('mixer');
  await phone.pressButton(t('mixer.save'));
  await page.getByRole('textbox').press('Enter');
  await capture('mixer-save');
  await page.getByRole('textbox').fill('A long, slow, rainy night in the tent 🌧️⛺');
  await page.getByRole('textbox').press('Enter');
  await page.getByText(t('mixer.saved')).waitFor();
  await phone.launch('/mixes');
  await page.getByText(t('mixer.starters.beachAtNight')).click();
  await capture('mixes');
  await page.route('**/tracks/wind-pines/file*', (route) => route.fulfill({ status: 500 }));
  await page.evaluate(() => devControls.getServices().playback.addLayer('wind-pines'));
  await page.getByRole('region').getByText(t('mixer.starters.beachAtNight')).click();
  await capture('mixer-failed-layer');
});

test('session sound', async ({ page, phone, t, capture }) => {
  await phone.launchOnboarded();
  await phone.launch('/session-sound');
  await page.getByText(t('mixer.starters.cabinInTheRain')).click();
  await capture('session-sound-mixes');
  await page.getByRole('tab', { name: t('library.tabs.story') }).click();
  await capture('session-sound-stories');
  await page.getByRole('tab', { name: t('library.tabs.music') }).click();
  await page.getByRole('radio').nth(1).click();
  await capture('session-sound-music');
});
