const { expect } = require('@playwright/test');

const { pressButton, solveParentGate } = require('./app');

const getCanvas = (page) => page.getByRole('img', { name: 'Coloring page', exact: true });

/** Converts fractions of an element's size to a position in the window. */
async function locatePoint(locator, [xFraction, yFraction]) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * xFraction, y: y + height * yFraction };
}

/** Plays frames of finger positions, given as fractions of the canvas, then lifts every finger. */
async function playTouches(page, frames, beforeLift) {
  const session = await page.context().newCDPSession(page);
  const { x, y, width, height } = await getCanvas(page).boundingBox();
  let fingerCount = 0;
  for (const fingers of frames) {
    const type = fingers.length > fingerCount ? 'touchStart' : 'touchMove';
    const touchPoints = fingers.map(([xFraction, yFraction], id) => ({
      id,
      x: x + width * xFraction,
      y: y + height * yFraction,
    }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    fingerCount = fingers.length;
  }
  await beforeLift?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

const tapCanvas = (page, point) => playTouches(page, [[point]]);

const drawStroke = (page, points, beforeLift) =>
  playTouches(
    page,
    points.map((point) => [point]),
    beforeLift,
  );

/** Zooms to four times the size about the center. */
const pinchOpen = (page) =>
  playTouches(page, [
    [[0.45, 0.5]],
    ...[0.05, 0.1, 0.2].map((offset) => [
      [0.5 - offset, 0.5],
      [0.5 + offset, 0.5],
    ]),
  ]);

/**
 * Returns how many pixels of each `#RRGGBB` color the middle of `locator` shows. The margin leaves
 * out the paper's edge and the buttons over it.
 */
async function countPixelColors(locator, marginFraction = 0.2) {
  const page = locator.page();
  const { x, y } = await locatePoint(locator, [marginFraction, marginFraction]);
  const corner = await locatePoint(locator, [1 - marginFraction, 1 - marginFraction]);
  const png = await page.screenshot({ clip: { x, y, width: corner.x - x, height: corner.y - y } });
  return page.evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const pixels = new DataView(
      context.getImageData(0, 0, bitmap.width, bitmap.height).data.buffer,
    );
    const counts = {};
    for (let offset = 0; offset < pixels.byteLength; offset += 4) {
      const color = `#${(pixels.getUint32(offset) >>> 8).toString(16).padStart(6, '0')}`;
      counts[color] = (counts[color] ?? 0) + 1;
    }
    return counts;
  }, png.toString('base64'));
}

const parseChannels = (color) =>
  [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));

/** Counts the pixels whose `[red, green, blue]` satisfy `predicate`. */
async function countPixels(locator, predicate) {
  const counts = Object.entries(await countPixelColors(locator));
  return counts.reduce(
    (sum, [color, count]) => sum + (predicate(parseChannels(color)) ? count : 0),
    0,
  );
}

// Hues rather than exact values, because the browser draws the canvas in Display P3.
const isRed = ([red, green, blue]) => red > 200 && green < 90 && blue < 90;
const isBlue = ([red, , blue]) => red < 90 && blue > 200;

const expectPixels = (locator, predicate) =>
  expect.poll(() => countPixels(locator, predicate)).toBeGreaterThan(20);

const expectNoPixels = (locator, predicate) =>
  expect.poll(() => countPixels(locator, predicate)).toBe(0);

async function leaveCanvas(page) {
  await pressButton(page, 'Done coloring');
  await solveParentGate(page);
  await expect(getCanvas(page)).toBeHidden();
}

/** Saves a coloring through the API that fills every region with `selectColor(index)`. */
async function fillAllRegions(account, creation, selectColor, { pageIndex = 0 } = {}) {
  const { pageRef, pageFile } = creation.pages[pageIndex];
  const { regions } = await account.request('GET', `/creations/${creation.id}/files/${pageFile}`);
  const operations = regions.map((_, region) => ({
    kind: 'fill',
    region,
    color: selectColor(region),
  }));
  const body = { pageRef, updatedAt: new Date().toISOString(), state: { version: 1, operations } };
  await account.request('PUT', `/coloring/${creation.id}`, body);
}

module.exports = {
  countPixelColors,
  countPixels,
  drawStroke,
  expectNoPixels,
  expectPixels,
  fillAllRegions,
  getCanvas,
  isBlue,
  isRed,
  leaveCanvas,
  pinchOpen,
  tapCanvas,
};
