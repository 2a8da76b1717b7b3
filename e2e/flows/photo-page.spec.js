const { expect, test } = require('@playwright/test');

const { choosePhoto, getButton, openApp, pressButton } = require('../support/app');
const { expectPixels } = require('../support/coloring');
const { createAccount } = require('../support/serverClient');
const {
  createQuadrantJpeg,
  createTransparentPng,
  readQuadrantColors,
} = require('../support/testImages');

async function openPreview(page, file) {
  await pressButton(page, 'Photo Page');
  await choosePhoto(page, file);
  await pressButton(page, 'See the page');
}

const isBlack = (channels) => Math.max(...channels) < 60;

const getCroppedPhoto = (page) => page.getByAltText('Your photo').filter({ visible: true }).last();

test('acceptance 3, photo page credit: the viewer shows line art and the balance is 99', async ({
  page,
}) => {
  await openApp(page, await createAccount());
  await openPreview(page);
  await expect(page.getByRole('radio', { name: 'Medium' })).toBeChecked();
  await pressButton(page, 'Create');

  await getButton(page, 'Color').waitFor();
  const lineArt = page.getByTestId('page-picture').filter({ visible: true });
  await expect(lineArt).toBeVisible();
  await expectPixels(lineArt, isBlack);
  await pressButton(page, 'Back');
  await expect(getButton(page, '99 pages · 1 story left')).toBeVisible();
});

// Where the stored image's quadrants are, left to right and top to bottom, once it is upright.
const UPRIGHT_QUADRANTS = {
  1: ['red', 'green', 'blue', 'yellow'],
  2: ['green', 'red', 'yellow', 'blue'],
  3: ['yellow', 'blue', 'green', 'red'],
  4: ['blue', 'yellow', 'red', 'green'],
  5: ['red', 'blue', 'green', 'yellow'],
  6: ['blue', 'red', 'yellow', 'green'],
  7: ['yellow', 'green', 'blue', 'red'],
  8: ['green', 'yellow', 'red', 'blue'],
};

test('a crop of the left half is upright and not mirrored in every EXIF orientation', async ({
  page,
}) => {
  await openApp(page, await createAccount());
  await pressButton(page, 'Photo Page');

  for (const [orientation, [topLeft, , bottomLeft]] of Object.entries(UPRIGHT_QUADRANTS)) {
    await choosePhoto(page, await createQuadrantJpeg(page, Number(orientation)));
    await page.getByTestId('crop-frame').hover({ force: true });
    const frame = await page.getByTestId('crop-frame').boundingBox();
    await page.mouse.move(frame.x + frame.width, frame.y);
    await page.mouse.down();
    await page.mouse.move(frame.x + frame.width * 0.45, frame.y, { steps: 12 });
    await page.mouse.up();
    await pressButton(page, 'See the page');
    await getButton(page, 'Create').waitFor();

    expect(await readQuadrantColors(getCroppedPhoto(page)), `orientation ${orientation}`).toEqual([
      topLeft,
      topLeft,
      bottomLeft,
      bottomLeft,
    ]);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
  }
});

test('a transparent drawing is uploaded on white', async ({ page }) => {
  await openApp(page, await createAccount());
  await openPreview(page, await createTransparentPng(page));
  await getButton(page, 'Create').waitFor();

  expect(await readQuadrantColors(getCroppedPhoto(page))).toEqual([
    'black',
    'white',
    'white',
    'white',
  ]);
});
