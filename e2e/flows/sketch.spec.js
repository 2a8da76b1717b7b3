const { expect, test } = require('@playwright/test');

const sun = require('../../src/features/sketch/lessons/sun.json');
const { getButton, openApp, pressButton, setAirplaneMode } = require('../support/app');
const { getPracticeArea, traceStroke } = require('../support/lessons');
const { createAccount } = require('../support/serverClient');

/** The app writes its copy of the account to the device at most once a second. */
const QUERY_CACHE_WRITE_DELAY_MS = 2500;

async function openSunLesson(page) {
  await pressButton(page, 'Sketch');
  await pressButton(page, sun.title);
  await expect(page.getByText(sun.strokes[0].hint)).toBeVisible();
}

test('a lesson runs to its final step after a cold start in airplane mode', async ({ page }) => {
  await openApp(page, await createAccount());
  await expect(page.getByText('Mia').first()).toBeVisible();
  await page.waitForTimeout(QUERY_CACHE_WRITE_DELAY_MS);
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
  await expect(getButton(page, 'Show the tracing guide')).toBeVisible();
  await page.waitForTimeout(500);
  const blankPaper = await getPracticeArea(page).screenshot();
  const isPaperBlank = async () => blankPaper.equals(await getPracticeArea(page).screenshot());

  await traceStroke(page, sun.strokes[0]);
  await expect.poll(isPaperBlank).toBe(false);
  await pressButton(page, 'Undo');

  await expect.poll(isPaperBlank).toBe(true);
});
