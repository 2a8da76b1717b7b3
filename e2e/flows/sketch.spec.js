const { expect, test } = require('@playwright/test');

const sun = require('../../src/features/sketch/lessons/sun.json');
const { openApp, pressButton, setAirplaneMode } = require('../support/app');
const { expectNoPixels, expectPixels } = require('../support/coloring');
const { waitForStoredProfile } = require('../support/deviceFiles');
const { getPracticeArea, traceStroke } = require('../support/lessons');
const { createAccount } = require('../support/serverClient');

const isMarked = (channels) => Math.min(...channels) < 250;

async function openSunLesson(page) {
  await pressButton(page, 'Sketch');
  await pressButton(page, sun.title);
  await expect(page.getByText(sun.strokes[0].hint)).toBeVisible();
}

test('a lesson runs to its final step after a cold start in airplane mode', async ({ page }) => {
  await openApp(page, await createAccount());
  await expect(page.getByText('Hi, Mia!')).toBeVisible();
  await waitForStoredProfile(page);
  await setAirplaneMode(page, true);
  await page.reload();
  await openSunLesson(page);

  await traceStroke(page, sun.strokes[0]);
  for (const stroke of sun.strokes.slice(1)) {
    await pressButton(page, 'Next');
    await expect(page.getByText(stroke.hint)).toBeVisible();
  }
  await pressButton(page, 'Finish');

  await expect(page.getByRole('img', { name: 'The finished picture' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^By / })).toBeVisible();
});

test('with the guide hidden, undo leaves the paper as it was before the stroke', async ({
  page,
}) => {
  await openApp(page, await createAccount());
  await openSunLesson(page);
  await pressButton(page, 'Hide the tracing guide');
  await expectNoPixels(getPracticeArea(page), isMarked);

  await traceStroke(page, sun.strokes[0]);
  await expectPixels(getPracticeArea(page), isMarked);
  await pressButton(page, 'Undo');

  await expectNoPixels(getPracticeArea(page), isMarked);
});
