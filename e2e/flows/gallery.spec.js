const { expect, test } = require('@playwright/test');

const {
  getButton,
  getPrintedPdf,
  openApp,
  pressButton,
  selectOption,
  solveParentGate,
} = require('../support/app');
const {
  countPdfPages,
  createLearnPage,
  getCards,
  startLearnPage,
} = require('../support/creations');
const { listDeviceFiles, waitForDownload } = require('../support/deviceFiles');
const { createAccount } = require('../support/serverClient');

const LONG_PRESS = { delay: 900 };

const countCreationFiles = async (page, creation) =>
  (await listDeviceFiles(page)).filter((path) => path.includes(creation.id)).length;

test('acceptance 4, failed generation refund: the credit returns, and the creation shows failed with Retry', async ({
  page,
}) => {
  const account = await createAccount();
  await account.controlServer('generator', { mode: 'stall' });
  const creation = await startLearnPage(account);
  await openApp(page, account, `/creations/${creation.id}`);
  await expect(page.getByText('Drawing your page…')).toBeVisible();
  expect(await account.getBalance('pageMonthly')).toBe(99);

  await account.controlServer('generator', { mode: 'fail' });

  await expect(page.getByText('Your credit is back in your balance.')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeEnabled();
  await pressButton(page, 'Back');
  await expect(page.getByText('100 pages')).toBeVisible();
});

test('the first Retry is free', async ({ page }) => {
  const account = await createAccount();
  await account.controlServer('generator', { mode: 'fail' });
  await createLearnPage(account);
  await account.controlServer('generator', { mode: 'normal' });
  await openApp(page, account, '/gallery');

  await pressButton(page, 'Retry');

  await expect(getCards(page).getByTestId('page-picture')).toBeVisible();
  expect(await account.getBalance('pageMonthly')).toBe(100);
});

test('acceptance 11, delete child: their creations leave the gallery, the device and the server', async ({
  page,
}) => {
  const account = await createAccount();
  const sibling = await account.addChild({ name: 'Leo' });
  const keptPage = await createLearnPage(account, { letter: 'M' });
  const deletedPage = await createLearnPage(account, { childId: sibling.id, letter: 'L' });
  await openApp(page, account, `/children/${sibling.id}`);
  await solveParentGate(page);
  await waitForDownload(page, deletedPage);

  await pressButton(page, 'Delete this profile');
  await pressButton(page, 'Delete everything');

  await pressButton(page, 'My Gallery');
  await expect(getCards(page)).toHaveText([new RegExp(keptPage.title)]);
  await expect.poll(() => countCreationFiles(page, deletedPage)).toBe(0);
  const filePath = `/creations/${deletedPage.id}/files/${deletedPage.pages[0].pageFile}`;
  await expect(account.request('GET', filePath)).rejects.toThrow('404');
});

test('a child deleted on another device leaves this one’s gallery and files', async ({ page }) => {
  const account = await createAccount();
  const creation = await createLearnPage(account);
  await openApp(page, account, '/gallery');
  await expect(getCards(page)).toHaveCount(1);
  await waitForDownload(page, creation);

  await account.request('DELETE', `/children/${account.child.id}`);

  await expect(getCards(page)).toHaveCount(0);
  await expect.poll(() => countCreationFiles(page, creation)).toBe(0);
});

test('filters by child and by type, newest first', async ({ page }) => {
  const account = await createAccount();
  const sibling = await account.addChild({ name: 'Leo' });
  const creations = [
    await account.createPhotoPage(),
    await createLearnPage(account, { childId: sibling.id, letter: 'L' }),
    await createLearnPage(account, { letter: 'M' }),
  ];
  const [photoTitle, siblingTitle, letterTitle] = creations.map(({ title }) => new RegExp(title));
  await openApp(page, account, '/gallery');
  await expect(getCards(page)).toHaveText([letterTitle, siblingTitle, photoTitle]);

  await selectOption(page, 'Mia');
  await expect(getCards(page)).toHaveText([letterTitle, photoTitle]);
  await selectOption(page, 'Photos');
  await expect(getCards(page)).toHaveText([photoTitle]);
});

test.describe('with two of three pages selected by a long press', () => {
  let account;

  test.beforeEach(async ({ page }) => {
    account = await createAccount();
    for (const letter of 'ABC') await createLearnPage(account, { letter });
    await openApp(page, account, '/gallery');
    await getCards(page).nth(0).click(LONG_PRESS);
    await getCards(page).nth(1).click();
  });

  test('prints them as one PDF', async ({ page }) => {
    await pressButton(page, 'Print');
    await solveParentGate(page);

    expect(countPdfPages(await getPrintedPdf(page))).toBe(2);
  });

  test('deletes them', async ({ page }) => {
    await pressButton(page, 'Delete');
    await solveParentGate(page);
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

    await expect(getCards(page)).toHaveCount(1);
    expect((await account.request('GET', '/creations')).creations).toHaveLength(1);
  });
});

test('Regenerate makes a new page at the chosen level and keeps the old one', async ({ page }) => {
  const account = await createAccount();
  const original = await account.createPhotoPage();
  await openApp(page, account, `/creations/${original.id}`);

  await pressButton(page, 'Regenerate');
  await selectOption(page, 'Simple');
  await pressButton(page, 'Make a new page');

  await expect(page).not.toHaveURL(new RegExp(original.id));
  const { creations } = await account.request('GET', '/creations');
  expect(creations.map(({ detailLevel }) => detailLevel)).toEqual(['simple', 'medium']);
});

test('Regenerate offers to pick the photo again after it was purged', async ({ page }) => {
  const account = await createAccount();
  const original = await account.createPhotoPage();
  await openApp(page, account, `/creations/${original.id}`);
  await pressButton(page, 'Regenerate');
  await account.controlServer('purge-photos');

  await pressButton(page, 'Make a new page');
  await pressButton(page, 'Pick the photo again');

  await expect(page).toHaveURL(/photo-page/);
  expect(await account.getBalance('pageMonthly')).toBe(99);
});
