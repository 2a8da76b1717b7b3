const { expect, test } = require('@playwright/test');

const {
  getButton,
  openApp,
  pressButton,
  selectOption,
  setAirplaneMode,
  solveParentGate,
} = require('../support/app');
const {
  drawStroke,
  fillAllRegions,
  getCanvas,
  pinchOpen,
  tapCanvas,
} = require('../support/coloring');
const { createBook, createLearnPage, getCards, startLearnPage } = require('../support/creations');
const { captureScreens } = require('../support/screenshots');
const { createAccount } = require('../support/serverClient');

const PASTELS = ['#FFD92E', '#8AD4FA', '#FFADCB', '#A4EBCF', '#C7ADF7', '#FF8A2B', '#A5DE4B'];
const selectPastel = (index) => PASTELS[index % PASTELS.length];

test.use({ hasTouch: true });

test('generation', async ({ page }) => {
  const account = await createAccount();
  await account.controlServer('generator', { mode: 'stall' });
  const creation = await startLearnPage(account);
  await openApp(page, account, `/creations/${creation.id}`);
  await page.getByText('Drawing your page…').waitFor();
  await captureScreens(page, 'generation-progress');
  await setAirplaneMode(page, true);
  await captureScreens(page, 'generation-offline');
  await setAirplaneMode(page, false);

  await account.controlServer('generator', { mode: 'fail' });
  await page.getByText('This try is free.').waitFor();
  await captureScreens(page, 'generation-failed');
  await pressButton(page, 'Retry');
  await page.getByText('Another try uses').waitFor();
  await pressButton(page, 'Retry');
  await captureScreens(page, 'generation-paid-retry');
  await pressButton(page, 'Cancel');

  await account.request('DELETE', `/creations/${creation.id}`);
  await page.getByText('This one is gone').waitFor();
  await captureScreens(page, 'viewer-deleted');
});

test('viewer', async ({ page }) => {
  const account = await createAccount();
  const creation = await account.createPhotoPage();
  await openApp(page, account, `/creations/${creation.id}`);
  await page.getByTestId('page-picture').waitFor();
  await captureScreens(page, 'viewer');

  await fillAllRegions(account, creation, selectPastel);
  await pressButton(page, 'Delete');
  await solveParentGate(page);
  await captureScreens(page, 'viewer-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Export PDF');
  await captureScreens(page, 'viewer-export');
  await pressButton(page, 'Blank');
  await pressButton(page, 'Regenerate');
  await captureScreens(page, 'viewer-regenerate');
  await account.controlServer('purge-photos');
  await pressButton(page, 'Make a new page');
  await getButton(page, 'Pick the photo again').waitFor();
  await captureScreens(page, 'viewer-photo-purged');
});

test('canvas', async ({ page }) => {
  const account = await createAccount({ child: { age: 3 } });
  const creation = await account.createPhotoPage();
  await openApp(page, account, `/color/${creation.id}`);
  await getCanvas(page).waitFor();
  await captureScreens(page, 'canvas-blank');

  await selectOption(page, 'Sky blue');
  await tapCanvas(page, [0.2, 0.2]);
  await selectOption(page, 'Tangerine');
  await tapCanvas(page, [0.5, 0.5]);
  await selectOption(page, 'Grape');
  await selectOption(page, 'Brush');
  await drawStroke(page, [
    [0.3, 0.75],
    [0.4, 0.6],
    [0.5, 0.85],
    [0.6, 0.6],
    [0.9, 0.8],
  ]);
  await captureScreens(page, 'canvas-colored');
  await pinchOpen(page);
  await page.screenshot({ path: 'screenshots/390/canvas-zoomed.png' });

  await pressButton(page, 'All colors');
  await captureScreens(page, 'canvas-all-colors');
  await selectOption(page, 'Ginger hair');
  await pressButton(page, 'Start over');
  await captureScreens(page, 'canvas-start-over');
});

test('canvas after a conflict', async ({ page }) => {
  const account = await createAccount({ child: { age: 9 } });
  const creation = await account.createPhotoPage();
  await fillAllRegions(account, creation, selectPastel);
  await fillAllRegions(account, creation, (index) => selectPastel(index + 1));
  await openApp(page, account, `/creations/${creation.id}`);
  await page.getByTestId('page-picture').waitFor();
  await pressButton(page, 'Color');
  await getButton(page, 'Other version').waitFor();
  await captureScreens(page, 'canvas-detailed');
  await pressButton(page, 'Other version');
  await captureScreens(page, 'canvas-other-version');
});

test('canvas without its page', async ({ page }) => {
  const account = await createAccount();
  const creation = await createLearnPage(account);
  await page.route('**/files/*', (route) => route.abort());
  await openApp(page, account, '/gallery');
  await page.getByText('Not downloaded yet').waitFor();
  await captureScreens(page, 'gallery-not-downloaded');
  await page.goto(`/creations/${creation.id}`);
  await page.getByText('isn’t on this device yet').waitFor();
  await captureScreens(page, 'viewer-not-downloaded');
  await pressButton(page, 'Color');
  await page.getByText('Not on this device yet', { exact: true }).waitFor();
  await captureScreens(page, 'canvas-not-downloaded');
});

test('gallery', async ({ page }) => {
  const account = await createAccount({ plan: 'premium' });
  await openApp(page, account, '/gallery');
  await page.getByText('Make your first page').waitFor();
  await captureScreens(page, 'gallery-empty');

  const sibling = await account.addChild({ name: 'Maximilian-Alexander Fitzroy' });
  await createLearnPage(account, { childId: sibling.id, category: 'foods' });
  await createLearnPage(account, { letter: 'M' });
  await createBook(account);
  await fillAllRegions(account, await account.createPhotoPage(), selectPastel);
  await page.reload();
  await expect(getCards(page).getByTestId('page-picture')).toHaveCount(4);
  await captureScreens(page, 'gallery');

  await account.controlServer('generator', { mode: 'fail' });
  await createLearnPage(account, { category: 'numbers' });
  await account.controlServer('generator', { mode: 'stall' });
  await startLearnPage(account, { category: 'findAndSeek' });
  await page.getByText('Drawing…').waitFor();
  await captureScreens(page, 'gallery-pending-and-failed');

  await pressButton(page, 'Select');
  await getCards(page).nth(2).click();
  await captureScreens(page, 'gallery-selecting');
  await pressButton(page, 'Stop selecting');
  await selectOption(page, sibling.name);
  await selectOption(page, 'Books');
  await captureScreens(page, 'gallery-no-match');
  await selectOption(page, 'All');
  await setAirplaneMode(page, true);
  await captureScreens(page, 'gallery-offline');
});
