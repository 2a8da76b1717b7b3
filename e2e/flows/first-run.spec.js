const { expect, test } = require('@playwright/test');

const { getButton, openApp, pressButton, solveParentGate } = require('../support/app');
const { listDeviceFiles } = require('../support/deviceFiles');
const {
  controlServer,
  createAccount,
  createEmail,
  getSignInCode,
} = require('../support/serverClient');

async function requestCode(page, email) {
  await page.getByLabel('Parent’s e-mail').fill(email);
  await pressButton(page, 'Send my code');
  await page.getByText('Check your e-mail').waitFor();
}

const enterCode = async (page, email) =>
  page.getByLabel('Six-digit code').fill(await getSignInCode(email));

test('acceptance 1, signing in: Add Child opens and the gallery is empty', async ({ page }) => {
  const email = createEmail();
  await openApp(page);
  await requestCode(page, email);
  await enterCode(page, email);

  await expect(page.getByRole('heading', { name: 'Add a child' })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'My Gallery');
  await expect(page.getByRole('heading', { name: 'Make your first page' })).toBeVisible();
});

test('an expired code says to ask for a new one', async ({ page }) => {
  const email = createEmail();
  await openApp(page);
  await requestCode(page, email);
  await controlServer(email, 'expire-codes');
  await enterCode(page, email);

  await expect(page.getByRole('alert')).toHaveText(/expired/);
});

test('acceptance 2, child profile: Home shows Mia, with default detail medium', async ({
  page,
}) => {
  const account = await createAccount({ child: null });
  await openApp(page, account);
  await pressButton(page, 'I agree');
  await page.getByLabel('Name', { exact: true }).fill('Mia');
  await page.getByRole('radio', { name: /age 5$/ }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Hi, Mia!' })).toBeVisible();
  expect(await account.request('GET', '/children')).toMatchObject([
    { name: 'Mia', defaultDetailLevel: 'medium' },
  ]);
});

test('signing out revokes the session and clears the device', async ({ page }) => {
  const account = await createAccount();
  await account.createPhotoPage();
  await openApp(page, account);
  await page.getByText('Latest creations').waitFor();
  await pressButton(page, 'Settings');
  await solveParentGate(page);
  await pressButton(page, 'Sign out');
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(page.getByLabel('Parent’s e-mail')).toBeVisible();
  await expect(account.request('GET', '/account')).rejects.toThrow('401');
  await expect.poll(() => listDeviceFiles(page)).toEqual([]);
});
