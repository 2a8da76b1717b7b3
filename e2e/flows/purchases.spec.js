const { expect, test } = require('@playwright/test');

const { getButton, openApp, pressButton, solveParentGate } = require('../support/app');
const { createAccount } = require('../support/serverClient');

test('subscribing grants the plan and offers the packs', async ({ page }) => {
  const account = await createAccount({ plan: 'none' });
  await openApp(page, account);
  await pressButton(page, 'See plans');
  await solveParentGate(page);
  await pressButton(page, 'Subscribe to Premium');
  await pressButton(page, 'success');

  await expect(page.getByText('You have 100 pages · 5 stories left.')).toBeVisible();
  await pressButton(page, 'OK');
  await expect(getButton(page, /Buy 25 pages/)).toBeVisible();
});

test('deleting the account after typed confirmation ends its session', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, '/settings');
  await solveParentGate(page);
  await pressButton(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await pressButton(page, 'Delete everything');

  await expect(page.getByLabel('Parent’s e-mail')).toBeVisible();
  await expect(account.request('GET', '/account')).rejects.toThrow('401');
});
