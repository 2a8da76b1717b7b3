const { expect, test } = require('@playwright/test');

const {
  getButton,
  getPrintedPdf,
  openApp,
  pressButton,
  solveParentGate,
} = require('../support/app');
const { countPdfPages, createBook } = require('../support/creations');
const { createAccount } = require('../support/serverClient');
const { getOutlines, openIdeaStep, writeIdea } = require('../support/storybook');

test('acceptance 5: story outlines', async ({ page }) => {
  await openIdeaStep(page, await createAccount({ plan: 'premium' }));
  await page.getByRole('radio', { name: 'Space mission' }).click();
  await pressButton(page, 'Create story');

  await expect(getOutlines(page)).toHaveCount(3);
  await pressButton(page, 'Back');
  await expect(page.getByText('100 pages · 4 stories left')).toBeVisible();
});

test('acceptance 6: out of story credits', async ({ page }) => {
  const account = await createAccount({ plan: 'basic' });
  await account.controlServer('balances', { storyMonthly: 0, storyExtra: 0 });
  const storyRequests = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/stories'))
      storyRequests.push(request);
  });
  await openIdeaStep(page, account);
  await page.getByRole('radio', { name: 'Space mission' }).click();
  await pressButton(page, 'Create story');

  await expect(page.getByText('Upgrade to Premium or buy a story pack')).toBeVisible();
  expect(storyRequests).toEqual([]);
});

test('acceptance 10: storybook PDF', async ({ page, context }) => {
  const account = await createAccount();
  const book = await createBook(account);
  await openApp(page, account, `/books/${book.id}`);
  await pressButton(page, 'Export PDF');
  await solveParentGate(page);

  expect(countPdfPages(await getPrintedPdf(page))).toBe(book.pages.length);
  const printPage = await context.newPage();
  await printPage.setContent(await page.locator('#print-frame').getAttribute('srcdoc'));
  await expect(printPage.locator('section')).toHaveCount(book.pages.length);
  for (const [index, { text }] of book.pages.entries()) {
    const sheet = printPage.locator('section').nth(index);
    const pictureBox = await sheet.locator('svg').first().boundingBox();
    const textBox = await sheet.getByText(text).boundingBox();
    expect(textBox.y).toBeGreaterThanOrEqual(pictureBox.y + pictureBox.height);
  }
});

test('a written idea becomes a book about it', async ({ page }) => {
  const account = await createAccount();
  await openIdeaStep(page, account);
  await writeIdea(page, 'Mia and a pengwin open a bakery on the moon, no monsters');
  await expect(page.getByRole('listitem').getByText('a penguin')).toBeVisible();
  await expect(page.getByText('Leaving out: monsters.')).toBeVisible();

  await pressButton(page, 'Create story');
  await getOutlines(page).first().click();
  await pressButton(page, 'Make this book');

  await expect(page.getByText(/^Page 1 of \d+$/)).toBeVisible();
  const { creations } = await account.request('GET', '/creations');
  expect(creations[0].pages.map(({ text }) => text).join(' ')).toMatch(/penguin/i);
});

test('a refused idea keeps its text and costs nothing', async ({ page }) => {
  const account = await createAccount();
  const idea = 'the farmer murders his neighbor';
  await openIdeaStep(page, account);
  await writeIdea(page, idea);

  await expect(page.getByText('Let’s try a different idea')).toBeVisible();
  await expect(page.getByLabel('Your idea', { exact: true })).toHaveValue(idea);
  await expect(getButton(page, 'Create story')).toBeDisabled();
  expect(await account.getBalance('storyMonthly')).toBe(1);
});

test('a failed request is refunded and retried for free', async ({ page }) => {
  const account = await createAccount();
  await account.controlServer('generator', { mode: 'fail' });
  await openIdeaStep(page, account);
  await page.getByRole('radio', { name: 'Space mission' }).click();
  await pressButton(page, 'Create story');
  await expect(page.getByText('Your credit is back in your balance.')).toBeVisible();

  await account.controlServer('generator', { mode: 'normal' });
  await pressButton(page, 'Retry');

  await expect(getOutlines(page)).toHaveCount(3);
  expect(await account.getBalance('storyMonthly')).toBe(1);
});

test('the reader reopens at the page where it was closed', async ({ page }) => {
  const account = await createAccount();
  const book = await createBook(account);
  await openApp(page, account, `/books/${book.id}`);
  await pressButton(page, 'Next page');
  await expect(page.getByText(`Page 2 of ${book.pages.length}`)).toBeVisible();

  await page.reload();

  await expect(getButton(page, 'Color the picture on page 2')).toBeInViewport({ ratio: 1 });
});
