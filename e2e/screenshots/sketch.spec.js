const { expect, test } = require('@playwright/test');

const sun = require('../../src/features/sketch/lessons/sun.json');
const { openApp, pressButton } = require('../support/app');
const { traceStroke } = require('../support/lessons');
const { captureScreens } = require('../support/screenshots');
const { createAccount } = require('../support/serverClient');

test('sketch screens', async ({ page }) => {
  await openApp(page, await createAccount(), '/sketch');
  await expect(page.getByText(sun.title)).toBeVisible();
  await captureScreens(page, 'sketch-list');

  await pressButton(page, sun.title);
  await traceStroke(page, sun.strokes[0]);
  await pressButton(page, 'Next');
  await captureScreens(page, 'sketch-step');

  await page.getByRole('radio', { name: 'Tangerine' }).click();
  for (const stroke of sun.strokes.slice(1, -1)) {
    await traceStroke(page, stroke);
    await pressButton(page, 'Next');
  }
  await pressButton(page, 'Hide the tracing guide');
  await captureScreens(page, 'sketch-guide-hidden');

  await pressButton(page, 'Finish');
  await captureScreens(page, 'sketch-final');

  await pressButton(page, 'Next lesson');
  for (let stepIndex = 0; stepIndex < 4; stepIndex++) await pressButton(page, 'Next');
  await captureScreens(page, 'sketch-filled-step');
  for (const label of ['Next', 'Next', 'Finish']) await pressButton(page, label);
  await captureScreens(page, 'sketch-final-on-paper');

  await pressButton(page, 'Leave the lesson');
  await captureScreens(page, 'sketch-list-finished');

  await page.goto('/sketch/unknown');
  await expect(page.getByText('We can’t find that lesson')).toBeVisible();
  await captureScreens(page, 'sketch-not-found');
});
