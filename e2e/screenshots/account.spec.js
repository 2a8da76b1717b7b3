const { test } = require('@playwright/test');

const { SERVER_URL } = require('../support/addresses');
const {
  getButton,
  openApp,
  pressButton,
  setAirplaneMode,
  solveParentGate,
} = require('../support/app');
const { captureScreens } = require('../support/screenshots');
const { createAccount } = require('../support/serverClient');

test('plans and purchases', async ({ page }) => {
  await openApp(page, await createAccount({ plan: 'none' }));
  await pressButton(page, 'See plans');
  await captureScreens(page, 'parent-gate');
  await pressButton(page, '1');
  await pressButton(page, 'Check answer');
  await captureScreens(page, 'parent-gate-wrong');
  await solveParentGate(page);
  await getButton(page, 'Subscribe to Basic').waitFor();
  await captureScreens(page, 'plan-none');

  for (const outcome of ['failed', 'success']) {
    await pressButton(page, 'Subscribe to Basic');
    await pressButton(page, outcome);
    await getButton(page, 'OK').waitFor();
    await captureScreens(page, `purchase-${outcome}`);
    await pressButton(page, 'OK');
  }
  await captureScreens(page, 'plan-basic', page.getByText('Basic plan'));
  await captureScreens(page, 'plan-packs', getButton(page, 'Manage subscription'));

  for (const outcome of ['cancelled', 'pending']) {
    await pressButton(page, /Buy 25 pages/);
    await pressButton(page, outcome);
    await captureScreens(page, `purchase-${outcome}`, page.getByText('Basic plan'));
  }
});

test('store unavailable', async ({ page }) => {
  await page.route(`${SERVER_URL}/products`, (route) =>
    route.fulfill({ json: [], headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await openApp(page, await createAccount(), '/plan');
  await solveParentGate(page);
  await page.getByText('The store isn’t answering').waitFor();
  await captureScreens(page, 'plan-store-unavailable');
  await setAirplaneMode(page, true);
  await captureScreens(page, 'plan-offline');
});

test('settings', async ({ page }) => {
  await openApp(page, await createAccount());
  await pressButton(page, 'Settings');
  await solveParentGate(page);
  await captureScreens(page, 'settings');
  await captureScreens(page, 'settings-end', getButton(page, 'Delete account'));

  const destinations = [
    ['Sign out', 'sign-out', 'Close'],
    ['Withdraw consent', 'withdraw-consent', 'Close'],
    ['Delete account', 'delete-account', 'Close'],
    ['Mia', 'child-edit', 'Back'],
    ['Privacy notice', 'privacy-notice', 'Back'],
    ['Terms of use', 'terms', 'Back'],
    ['About Crayonberry', 'about', 'Back'],
  ];
  for (const [buttonName, screenshotName, exitButtonName] of destinations) {
    await pressButton(page, buttonName);
    await captureScreens(page, screenshotName);
    await pressButton(page, exitButtonName);
  }
});
