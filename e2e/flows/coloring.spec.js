const { expect, test } = require('@playwright/test');

const { getButton, openApp, pressButton, selectOption } = require('../support/app');
const {
  countPixelColors,
  countPixels,
  drawStroke,
  expectNoPixels,
  expectPixels,
  fillAllRegions,
  getCanvas,
  isRed,
  leaveCanvas,
  pinchOpen,
  tapCanvas,
} = require('../support/coloring');
const { createAccount } = require('../support/serverClient');

const CENTER = [0.5, 0.5];
const LINE_ACROSS_PAGE = [
  [0.1, 0.5],
  [0.4, 0.48],
  [0.6, 0.52],
  [0.9, 0.5],
];
const DARKEST_COLOR = '#26222A';

const isWhite = (channels) => channels.every((value) => value === 255);
const isLight = (channels) => Math.max(...channels) > 70;

test.use({ hasTouch: true });

async function openCanvas(page, prepare) {
  const account = await createAccount();
  const creation = await account.createPhotoPage({ seed: 1 });
  await prepare?.(account, creation);
  await openApp(page, account, `/creations/${creation.id}`);
  await expect(page.getByTestId('page-picture')).toBeVisible();
  await pressButton(page, 'Color');
  await expectPixels(getCanvas(page), ([red]) => red === 0);
}

test('acceptance 7, palette: 35 swatches, a fill tap colors a region, and undo restores it', async ({
  page,
}) => {
  await openCanvas(page);
  await expect(page.getByRole('radiogroup', { name: 'Colors' }).getByRole('radio')).toHaveCount(35);
  const blankPixels = await countPixelColors(getCanvas(page));

  await tapCanvas(page, CENTER);
  await expectPixels(getCanvas(page), isRed);
  await pressButton(page, 'Undo');

  await expect.poll(() => countPixelColors(getCanvas(page))).toEqual(blankPixels);
});

test('a stroke shows while the finger is still down', async ({ page }) => {
  await openCanvas(page);
  await selectOption(page, 'Brush');

  await drawStroke(page, LINE_ACROSS_PAGE, async () => {
    await expectPixels(getCanvas(page), isRed);
    await expect(getButton(page, 'Undo')).toBeDisabled();
  });
});

test('the eraser removes a stroke and leaves the line art', async ({ page }) => {
  await openCanvas(page);
  const blankPixels = await countPixelColors(getCanvas(page));
  await selectOption(page, 'Brush');
  await drawStroke(page, LINE_ACROSS_PAGE);
  await expectPixels(getCanvas(page), isRed);

  await selectOption(page, 'Eraser');
  await selectOption(page, 'Thick line');
  await drawStroke(page, LINE_ACROSS_PAGE);

  await expect.poll(() => countPixelColors(getCanvas(page))).toEqual(blankPixels);
});

test('a pinch leaves no mark, and the reset shows the whole page again', async ({ page }) => {
  await openCanvas(page);
  const whiteCount = await countPixels(getCanvas(page), isWhite);
  await selectOption(page, 'Brush');

  await pinchOpen(page);
  await expect.poll(() => countPixels(getCanvas(page), isWhite)).not.toBe(whiteCount);
  await pressButton(page, 'Show the whole page');

  await expect.poll(() => countPixels(getCanvas(page), isWhite)).toBe(whiteCount);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('the viewer shows the coloring after the canvas closes', async ({ page }) => {
  await openCanvas(page);
  await tapCanvas(page, CENTER);

  await leaveCanvas(page);

  await expectPixels(page.getByTestId('page-picture').last(), isRed);
});

test('the darkest fill on both sides of every line shows no fringe when zoomed in', async ({
  page,
}) => {
  await openCanvas(page, (account, creation) =>
    fillAllRegions(account, creation, () => DARKEST_COLOR),
  );

  await pinchOpen(page);

  await expect(getButton(page, 'Show the whole page')).toBeVisible();
  await expectNoPixels(getCanvas(page), isLight);
});
