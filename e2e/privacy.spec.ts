import { becomePremium } from './support/account';
import { API_URL, APP_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { finishNight, startNight } from './support/night';

function isAppAsset(request) {
  const { origin, protocol, search } = new URL(request.url());
  return (
    protocol === 'data:' || (origin === APP_URL && request.method() === 'GET' && search === '')
  );
}

function listClips(page) {
  return page.evaluate(() => devControls.fakes.fileStore.list('clips'));
}

async function recordSnoring(page, phone) {
  await startNight(page, phone);
  await phone.advanceMinutes(20);
  await phone.setConditions({ roomSound: 'snoring' });
  await phone.advanceMinutes(2);
  await phone.setConditions({ roomSound: 'quiet' });
}

test.beforeEach(async ({ page, phone }) => {
  await phone.launchOnboarded();
  await becomePremium(page);
});

test('no request carries sleep data or audio from a full night with snoring', async ({
  context,
  page,
  phone,
}) => {
  const { store, receipt } = await page.evaluate(() => devControls.fakes.billing.getEntitlement());
  const purchaseRequest = `POST ${API_URL}/purchases ${JSON.stringify({ store, receipt })}`;
  const requests = new Set<string>();
  context.on('request', (request) => {
    if (!isAppAsset(request))
      requests.add(`${request.method()} ${request.url()} ${request.postData() ?? ''}`.trim());
  });
  page.on('websocket', (socket) => requests.add(socket.url()));

  await recordSnoring(page, phone);
  await phone.advanceTo('06:25');
  await finishNight(page, phone);
  await page.getByRole('button', { name: 'Play clip' }).first().click();
  await phone.launch();
  await expect.poll(() => [...requests]).toContain(purchaseRequest);

  const catalogRequest = new RegExp(`^GET ${API_URL}/tracks(/[\\w.-]+/cover\\?v=\\w+)?$`);
  expect(await listClips(page)).not.toEqual([]);
  expect([...requests].filter((request) => !catalogRequest.test(request))).toEqual([
    purchaseRequest,
  ]);
});

test('"Delete all data" asks first, erases everything and returns to Onboarding', async ({
  page,
  phone,
}) => {
  await recordSnoring(page, phone);
  await finishNight(page, phone);
  await phone.launch('/settings');
  await phone.pressButton('Delete all data');
  await phone.pressButton('Cancel');
  expect(await listClips(page)).not.toEqual([]);

  await phone.pressButton('Delete all data');
  await phone.pressButton('Delete everything');

  await expect(page.getByText('How much sleep feels right for you?')).toBeVisible();
  expect(await listClips(page)).toEqual([]);
  expect(await page.evaluate(() => devControls.fakes.secretStore.state.getState())).toEqual({});
  expect(
    await page.evaluate(() => devControls.fakes.keyValueStorage.getItem('account')),
  ).toBeNull();
  for (const label of [...Array(3).fill('Continue'), ...Array(4).fill('Not now')])
    await phone.pressButton(label);
  await expect(page.getByText('No nights yet')).toBeVisible();
});

test.describe('with taps 150 ms apart', () => {
  test.use({ tapIntervalMs: 150 });

  test('a double tap on "Delete all data" does not confirm it', async ({ page, phone }) => {
    await phone.launch('/settings');

    for (const name of ['Delete all data', 'Delete everything'])
      await page
        .getByRole('button', { name })
        .dispatchEvent('click', { clientX: 190, clientY: 740 });
    await phone.pressButton('Cancel');

    await expect(page.getByText('Paid through 8 Jan 2039')).toBeVisible();
  });
});
