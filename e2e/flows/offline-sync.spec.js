const { expect, test } = require('@playwright/test');

const {
  choosePhoto,
  getButton,
  getPrintedPdf,
  openApp,
  pressButton,
  selectOption,
  setAirplaneMode,
  solveParentGate,
} = require('../support/app');
const {
  expectNoPixels,
  expectPixels,
  fillAllRegions,
  getCanvas,
  isBlue,
  isRed,
  leaveCanvas,
  tapCanvas,
} = require('../support/coloring');
const { countPdfPages, createBook, getCards } = require('../support/creations');
const { listDeviceFiles, waitForDeviceFile, waitForDownload } = require('../support/deviceFiles');
const { createAccount, getSignInCode } = require('../support/serverClient');

const CENTER = [0.5, 0.5];
const DAY_MS = 24 * 60 * 60 * 1000;
const RED = '#E8363C';
const BLUE = '#2B86EB';

test.use({ hasTouch: true });

const getPicture = (page) => page.getByTestId('page-picture').last();

let account;
let creation;
let secondContext;

test.beforeEach(async () => {
  account = await createAccount();
  creation = await account.createPhotoPage({ seed: 1 });
});

test.afterEach(() => secondContext?.close());

async function openViewer(page) {
  await openApp(page, account, `/creations/${creation.id}`);
  await getButton(page, 'Color').waitFor();
  await expect(getPicture(page)).toBeVisible();
  return page;
}

async function openSecondDevice(browser) {
  secondContext = await browser.newContext();
  return openViewer(await secondContext.newPage());
}

async function colorCenter(page, swatchName) {
  await pressButton(page, 'Color');
  await selectOption(page, swatchName);
  await tapCanvas(page, CENTER);
  await expect(getButton(page, 'Undo')).toBeEnabled();
  await leaveCanvas(page);
}

/** The color of the last operation in the server's current and replaced versions. */
async function getServerColors() {
  const [coloring] = await account.request('GET', `/coloring/${creation.id}`);
  return {
    current: coloring?.state.operations.at(-1).color,
    replaced: coloring?.replaced?.state.operations.at(-1).color,
  };
}

test('acceptance 8, offline generation: Create is disabled with a banner, and the gallery opens', async ({
  page,
}) => {
  await openApp(page, account, '/photo-page');
  await choosePhoto(page);
  await pressButton(page, 'See the page');
  await waitForDownload(page, creation);

  await setAirplaneMode(page, true);

  await expect(
    page.getByRole('alert').filter({ hasText: 'You’re offline', visible: true }),
  ).toBeVisible();
  await expect(getButton(page, 'Create')).toBeDisabled();
  await page.goto('/gallery');
  await expect(getCards(page).getByTestId('page-picture')).toBeVisible();
});

test('acceptance 9, offline coloring: it appears on a second device after reconnecting', async ({
  page,
  browser,
}) => {
  const secondDevice = await openSecondDevice(browser);
  await openViewer(page);
  await setAirplaneMode(page, true);
  await colorCenter(page, 'Cherry red');
  await expectNoPixels(getPicture(secondDevice), isRed);

  await setAirplaneMode(page, false);

  await expectPixels(getPicture(secondDevice), isRed);
});

test('a page that was never opened is colored and exported after an offline cold start', async ({
  page,
}) => {
  await openApp(page, account);
  await expect(page.getByText('Latest creations')).toBeVisible();
  await waitForDownload(page, creation);
  await setAirplaneMode(page, true);
  await page.goto('/gallery');

  await getCards(page).click();
  await colorCenter(page, 'Cherry red');
  await pressButton(page, 'Export PDF');
  await pressButton(page, 'Colored');

  expect(countPdfPages(await getPrintedPdf(page))).toBe(1);
  expect(await page.locator('#print-frame').getAttribute('srcdoc')).toContain(RED);
});

test('a colored book exported offline has every picture inline', async ({ page }) => {
  const book = await createBook(account);
  await fillAllRegions(account, book, () => RED, { pageIndex: 1 });
  await openApp(page, account);
  await expect(page.getByText('Latest creations')).toBeVisible();
  await waitForDownload(page, book);
  await waitForDeviceFile(page, 'coloringIndex.json', book.id);
  await setAirplaneMode(page, true);
  await page.goto('/gallery');

  await pressButton(page, 'Select');
  await getCards(page).first().click();
  await pressButton(page, 'Export PDF');
  await solveParentGate(page);
  await pressButton(page, 'Colored');

  const printFrame = page.frameLocator('#print-frame');
  await expect(printFrame.locator('.sheet svg')).toHaveCount(book.pages.length);
  await expect(printFrame.locator('.sheet').nth(1).locator('use[fill]').first()).toHaveAttribute(
    'fill',
    RED,
  );
  await expect(printFrame.locator('img, image, link')).toHaveCount(0);
});

test('leaving a page without drawing keeps what another device colored meanwhile', async ({
  page,
  browser,
}) => {
  await openViewer(page);
  await pressButton(page, 'Color');
  await expect(getCanvas(page)).toBeVisible();
  await colorCenter(await openSecondDevice(browser), 'Ocean blue');
  await expect.poll(getServerColors).toEqual({ current: BLUE });

  await leaveCanvas(page);

  await expectPixels(getPicture(page), isBlue);
  expect(await getServerColors()).toEqual({ current: BLUE });
});

test('a later edit wins over an offline one from a device whose clock is a day ahead', async ({
  page,
  browser,
}) => {
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await openViewer(page);
  await waitForDownload(page, creation);
  await waitForDeviceFile(page, 'coloringIndex.json', '"clockOffsetMs":-');
  await setAirplaneMode(page, true);
  await colorCenter(page, 'Cherry red');
  await colorCenter(await openSecondDevice(browser), 'Ocean blue');
  await expect.poll(getServerColors).toEqual({ current: BLUE });

  await setAirplaneMode(page, false);

  await expect.poll(getServerColors).toEqual({ current: BLUE, replaced: RED });
});

test('the version that lost a conflict is recovered from the canvas', async ({ page, browser }) => {
  await openViewer(page);
  await setAirplaneMode(page, true);
  await colorCenter(page, 'Cherry red');
  await colorCenter(await openSecondDevice(browser), 'Ocean blue');
  await expect.poll(getServerColors).toEqual({ current: BLUE });
  await setAirplaneMode(page, false);
  await expectPixels(getPicture(page), isBlue);

  await pressButton(page, 'Color');
  await pressButton(page, 'Other version');
  await pressButton(page, 'Use this one');
  await leaveCanvas(page);

  await expect.poll(getServerColors).toEqual({ current: RED, replaced: BLUE });
});

test('coloring outlives an expired session and syncs when the account signs in again', async ({
  page,
}) => {
  await openViewer(page);
  await setAirplaneMode(page, true);
  await colorCenter(page, 'Cherry red');
  await account.controlServer('expire-sessions');
  await setAirplaneMode(page, false);

  await page.getByLabel('Parent’s e-mail').fill(account.email);
  await pressButton(page, 'Send my code');
  await page.getByText('Check your e-mail').waitFor();
  const upload = page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.ok(),
  );
  await page.getByLabel('Six-digit code').fill(await getSignInCode(account.email));

  expect((await upload).request().postDataJSON().state.operations).toMatchObject([{ color: RED }]);
});

test('an account deleted on another device is erased from this one', async ({ page }) => {
  await openViewer(page);
  await waitForDownload(page, creation);

  await account.request('DELETE', '/account');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect.poll(() => listDeviceFiles(page)).toEqual([]);
});
