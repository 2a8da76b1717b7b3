const { expect, test } = require('@playwright/test');

const { choosePhoto, getButton, openApp, pressButton, setAirplaneMode } = require('../support/app');
const { captureScreens } = require('../support/screenshots');
const { createAccount } = require('../support/serverClient');

test('photo page', async ({ page }) => {
  const waitForPreview = () => expect(getButton(page, 'Create')).toBeEnabled();
  await openApp(page, await createAccount());
  await pressButton(page, 'Photo Page');
  await captureScreens(page, 'photo-source');

  await page.evaluate(() => (localStorage.devIsCameraDenied = 'true'));
  await pressButton(page, 'Take a photo');
  await captureScreens(page, 'photo-camera-denied');

  await choosePhoto(page);
  await pressButton(page, 'Zoom in');
  await captureScreens(page, 'photo-crop');
  await pressButton(page, 'Whole photo');

  await setAirplaneMode(page, true);
  await pressButton(page, 'See the page');
  await getButton(page, 'Create').waitFor();
  await captureScreens(page, 'photo-preview-offline');
  await setAirplaneMode(page, false);
  await waitForPreview();
  await captureScreens(page, 'photo-preview');

  await pressButton(page, 'Enlarge the preview');
  await captureScreens(page, 'photo-preview-enlarged');
  await pressButton(page, 'Close');

  await page.getByRole('tab', { name: 'Background' }).click();
  await captureScreens(page, 'photo-backgrounds', page.getByRole('radio', { name: 'Surprise' }));
  await page.getByRole('tab', { name: 'Subject' }).click();
  await captureScreens(page, 'photo-subject', page.getByRole('switch'));

  await page.getByRole('radio', { name: 'Pet' }).click();
  await pressButton(page, 'Tap the eyes and nose');
  await page.getByTestId('pet-photo').click({ position: { x: 140, y: 90 } });
  await captureScreens(page, 'photo-pet-face');
  await pressButton(page, 'Close');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureScreens(page, 'photo-source-draft');
});

test('photo page without credits', async ({ page }) => {
  const account = await createAccount();
  await account.controlServer('balances', { pageMonthly: 0 });
  await openApp(page, account);
  await getButton(page, 'Get more pages').waitFor();
  await pressButton(page, 'Photo Page');
  await pressButton(page, 'Choose a photo');
  await captureScreens(page, 'out-of-pages');
});
