import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function pressButtons(phone: Phone, names: string[]) {
  for (const name of names) await phone.pressButton(name);
}

const SKIP_PERMISSIONS = ['Not now', 'Not now', 'Not now', 'Not now'];

test('acceptance 1: a new install has no nights and is building its baseline', async ({
  page,
  phone,
}) => {
  await phone.launch();

  await pressButtons(phone, ['Continue', 'Continue', 'Continue', ...SKIP_PERMISSIONS]);

  await expect(page.getByText('No nights yet')).toBeVisible();
  await expect(page.getByText('Building your baseline')).toBeVisible();
});

test('keeps the chosen goal and times after a relaunch', async ({ page, phone }) => {
  await phone.launch();
  await pressButtons(phone, ['Less sleep', 'Less sleep', 'Continue']);
  await page.getByRole('textbox', { name: 'Wake time' }).fill('6:30');
  await pressButtons(phone, ['Continue', 'Continue', ...SKIP_PERMISSIONS]);
  await expect(page.getByText('No nights yet')).toBeVisible();

  await phone.launch();

  await expect(page.getByText('7 h 30 min goal')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Smart alarm by: 06:30' })).toBeVisible();
});

test('requests only the permissions that the user allows', async ({ page, phone }) => {
  await phone.launch();

  await pressButtons(phone, ['Continue', 'Continue', 'Continue']);
  await pressButtons(phone, ['Allow microphone', 'Not now', 'Not now', 'Allow notifications']);

  await expect(page.getByText('No nights yet')).toBeVisible();
  expect(await page.evaluate(() => devControls.fakes.permissions.state.getState())).toEqual({
    microphone: 'granted',
    motion: 'undetermined',
    health: 'undetermined',
    notifications: 'granted',
  });
});

for (const [path, buttonName] of [
  ['/legal/privacy', 'Back'],
  ['/legal/unknown', 'Go to Home'],
]) {
  test(`a link to ${path} on a new install leads back to Onboarding`, async ({ page, phone }) => {
    await phone.launch(path);

    await phone.pressButton(buttonName);

    await expect(page.getByText('Welcome to Moonwake')).toBeVisible();
  });
}
