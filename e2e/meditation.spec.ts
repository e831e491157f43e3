import { expect, test } from './support/fixtures';
import {
  findButton,
  findHeading,
  openLibrary,
  selectTab,
  waitUntilPlaying,
} from './support/library';

test.beforeEach(({ page, phone }) => openLibrary(page, phone));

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

test('the breathing guide leads through a pattern to its end', async ({ page, phone }) => {
  await selectTab(page, 'Meditation');
  await findButton(page, 'Breathing guide').click();
  await selectTab(page, '4-7-8');

  await phone.pressButton('Begin');
  await expect(findHeading(page, 'Hold')).toBeVisible();
  await phone.advanceMinutes(4);

  await expect(findHeading(page, 'Well done')).toBeVisible();
});
