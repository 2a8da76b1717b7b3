const { expect, test } = require('@playwright/test');

const { openApp, pressButton, setAirplaneMode } = require('../support/app');
const { waitForStoredProfile } = require('../support/deviceFiles');
const { captureScreens } = require('../support/screenshots');
const { createAccount, createEmail, getSignInCode } = require('../support/serverClient');

test('sign-in and the first profile', async ({ page }) => {
  const email = createEmail();
  const emailField = page.getByLabel('Parent’s e-mail');
  await openApp(page);
  await emailField.waitFor({ timeout: 120_000 });
  await captureScreens(page, 'sign-in');

  await emailField.fill('parent@example');
  await pressButton(page, 'Send my code');
  await page.getByRole('alert').waitFor();
  await captureScreens(page, 'sign-in-invalid-email');

  await emailField.fill(email);
  await setAirplaneMode(page, true);
  await pressButton(page, 'Send my code');
  await page.getByText(/couldn’t reach/).waitFor();
  await captureScreens(page, 'sign-in-offline');
  await setAirplaneMode(page, false);

  await pressButton(page, 'Send my code');
  await page.getByLabel('Six-digit code').fill('12');
  await captureScreens(page, 'sign-in-code');
  await page.getByLabel('Six-digit code').fill('000000');
  await page.getByRole('alert').waitFor();
  await captureScreens(page, 'sign-in-wrong-code');

  await page.getByLabel('Six-digit code').fill(await getSignInCode(email));
  await page.getByText('Your family stays private').waitFor();
  await captureScreens(page, 'consent');
  await pressButton(page, 'Back');
  await captureScreens(page, 'home-no-child');

  await pressButton(page, 'Add a child');
  await pressButton(page, 'I agree');
  await page.getByLabel('Name', { exact: true }).waitFor();
  await captureScreens(page, 'child-new');
  await pressButton(page, 'Save');
  await captureScreens(page, 'child-errors');

  await page.getByLabel('Name', { exact: true }).fill('Mia');
  await page.getByRole('radio', { name: /age 5$/ }).click();
  await page.getByRole('radio', { name: 'Pigtails' }).click();
  await pressButton(page, 'Add a character');
  await captureScreens(page, 'child-character');
  await page.getByLabel('Character’s name').fill('Biscuit');
  await page.getByLabel('What are they like?').fill('A fluffy dog who loves puddles');
  await pressButton(page, 'Done');
  await captureScreens(page, 'child-look', page.getByRole('button', { name: 'Add a character' }));
  await pressButton(page, 'Back');
  await captureScreens(page, 'child-discard');
  await pressButton(page, 'Keep editing');

  await pressButton(page, 'Save');
  await expect(page.getByText('Hi, Mia!')).toBeVisible();
  await captureScreens(page, 'home-no-credits');
});

test('an expired session', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);
  await waitForStoredProfile(page);
  await account.controlServer('expire-sessions');
  await page.reload();
  await page.getByText('Please sign in again').waitFor();
  await captureScreens(page, 'sign-in-expired');
});

test('a deleted account', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);
  await waitForStoredProfile(page);
  await account.request('DELETE', '/account');
  await page.reload();
  await page.getByText('Your account was deleted').waitFor();
  await captureScreens(page, 'sign-in-deleted');
});
