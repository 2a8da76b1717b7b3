const { expect, test } = require('@playwright/test');

const { SERVER_URL } = require('../support/addresses');
const { openApp, pressButton, selectOption, setAirplaneMode } = require('../support/app');
const { captureScreens } = require('../support/screenshots');
const { createAccount } = require('../support/serverClient');

test('learn screens', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, '/learn');
  await expect(page.getByText('Pick a letter')).toBeVisible();
  await captureScreens(page, 'learn-letters');

  await selectOption(page, 'Numbers & Counting');
  await selectOption(page, '12');
  await captureScreens(page, 'learn-numbers', page.getByText('Every page is different.'));

  await selectOption(page, 'Find-and-Seek');
  await page.route(
    `${SERVER_URL}/creations`,
    (route) => route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
    { times: 1 },
  );
  await pressButton(page, 'Create');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreens(page, 'learn-error');

  await pressButton(page, 'Create');
  await expect(page.getByTestId('page-picture').filter({ visible: true })).toBeVisible();
  await captureScreens(page, 'learn-page');

  await pressButton(page, 'Back');
  await setAirplaneMode(page, true);
  await expect(page.getByText('You’re offline').last()).toBeVisible();
  await captureScreens(page, 'learn-offline', page.getByText('You’re offline').last());
});
