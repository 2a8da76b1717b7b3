const { test } = require('@playwright/test');

const { SERVER_URL } = require('../support/addresses');
const { getButton, openApp, pressButton, setAirplaneMode } = require('../support/app');
const { captureScreens } = require('../support/screenshots');
const { createAccount } = require('../support/serverClient');

test('home', async ({ page }) => {
  const account = await createAccount({ plan: 'premium' });
  await account.addChild({ name: 'Maximilian-Alexander Theodore', age: 9 });
  await openApp(page, account);
  await page.getByText('Make your first page').waitFor();
  await captureScreens(page, 'home');
  await captureScreens(page, 'home-empty', getButton(page, 'Start with a photo'));

  for (const detailLevel of ['simple', 'medium', 'detailed'])
    await account.createPhotoPage({ detailLevel });
  await captureScreens(
    page,
    'home-latest',
    page.getByRole('button', { name: /Photo page/ }).last(),
  );

  await pressButton(page, /Switch to Maximilian/);
  await setAirplaneMode(page, true);
  await captureScreens(page, 'home-offline-long-name', getButton(page, 'Settings'));
});

test('home without data', async ({ page }) => {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(`${SERVER_URL}/children`, async (route) => {
    await failure;
    await route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await openApp(page, await createAccount());
  await page.getByText('One moment…').waitFor();
  await captureScreens(page, 'home-loading');
  failRequests();
  await page.getByText('That didn’t load').waitFor();
  await captureScreens(page, 'home-error');

  await page.goto('/nowhere');
  await page.getByText('We can’t find that').waitFor();
  await captureScreens(page, 'not-found');
});
