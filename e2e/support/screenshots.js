const SCREEN_SIZES = [
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
];

/** Long enough for the layout to change and for transitions to end. */
const SETTLE_TIME_MS = 500;

/** Writes screenshots/<width>/<name>.png at each size, with `anchor` scrolled into view if given. */
async function captureScreens(page, name, anchor) {
  for (const size of SCREEN_SIZES) {
    await page.setViewportSize(size);
    await page.waitForTimeout(SETTLE_TIME_MS);
    await anchor?.scrollIntoViewIfNeeded();
    await page.waitForFunction(() =>
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
    );
    await page.screenshot({
      path: `screenshots/${size.width}/${name}.png`,
      animations: 'disabled',
    });
  }
}

module.exports = { captureScreens };
