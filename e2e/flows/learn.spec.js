const { expect, test } = require('@playwright/test');

const { getButton, openApp, pressButton, selectOption } = require('../support/app');
const { createAccount } = require('../support/serverClient');

test('a letter page costs one page credit and opens in the viewer', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);
  await pressButton(page, 'Learn');
  await selectOption(page, 'D');
  await pressButton(page, 'Create a page for D');

  await expect(getButton(page, 'Color')).toBeVisible();
  expect(await account.getBalance('pageMonthly')).toBe(99);
});

test('a failed learning page is refunded and offers Retry', async ({ page }) => {
  const account = await createAccount();
  await account.controlServer('generator', { mode: 'fail' });
  await openApp(page, account, '/learn');
  await selectOption(page, 'Find-and-Seek');
  await pressButton(page, 'Create');

  await expect(getButton(page, /Retry/)).toBeVisible();
  expect(await account.getBalance('pageMonthly')).toBe(100);
});
