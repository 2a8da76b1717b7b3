const { test } = require('@playwright/test');

const {
  getButton,
  openApp,
  pressButton,
  selectOption,
  setAirplaneMode,
} = require('../support/app');
const { createBook } = require('../support/creations');
const { captureScreens } = require('../support/screenshots');
const { createAccount } = require('../support/serverClient');
const { getOutlines, openIdeaStep, writeIdea } = require('../support/storybook');

const CHARACTERS = [
  { name: 'Biscuit', kind: 'pet', description: 'A scruffy brown dog' },
  { name: 'Mr Buttons', kind: 'toy', description: 'A teddy bear' },
  { name: 'Nana', kind: 'person', description: '' },
];

test('hero and themes', async ({ page }) => {
  const account = await createAccount({ plan: 'premium' });
  await openApp(page, account, '/storybook');
  await getButton(page, 'Next').waitFor();
  await captureScreens(page, 'story-hero-only-child');

  for (const character of CHARACTERS) {
    await account.request('POST', `/children/${account.child.id}/characters`, character);
  }
  await page.reload();
  await selectOption(page, 'Biscuit');
  await captureScreens(page, 'story-hero');

  await pressButton(page, 'Next');
  await selectOption(page, 'Space mission');
  await captureScreens(page, 'story-themes');
  await page.getByLabel('Search themes').fill('llama drama');
  await captureScreens(page, 'story-themes-empty', getButton(page, 'Write this idea'));

  await page.getByRole('tab', { name: 'Write your own' }).click();
  await captureScreens(page, 'story-editor-empty');
  await selectOption(page, 'Dragon');
  await pressButton(page, 'Nana');
  await page.getByRole('listitem').first().waitFor();
  await captureScreens(page, 'story-editor-cards', page.getByRole('radio', { name: 'Alien' }));
});

test('prompt review', async ({ page }) => {
  await openIdeaStep(page, await createAccount({ plan: 'premium' }));
  await writeIdea(
    page,
    'a rhyming story: Mia, an axolotl and a snorgle bake on the moon. no monsters',
  );
  await page.getByText('What is a snorgle?').waitFor();
  await captureScreens(page, 'story-review', page.getByRole('radio', { name: 'Thing' }));

  await pressButton(page, 'Surprise me');
  await captureScreens(page, 'story-replace-idea');
  await pressButton(page, 'Keep mine');

  await writeIdea(page, 'the farmer murders his neighbor');
  await captureScreens(page, 'story-refused', page.getByText('Let’s try a different idea'));
  await writeIdea(page, 'idk whatever you think');
  await captureScreens(page, 'story-unclear', page.getByText('Tell us a little more'));
  await writeIdea(page, 'Mia builds a very tall tower. '.repeat(11));
  await captureScreens(page, 'story-too-long', page.getByText('too long'));
  await setAirplaneMode(page, true);
  await writeIdea(page, 'Mia builds a very tall tower');
  await captureScreens(page, 'story-offline');
});

test('outlines', async ({ page }) => {
  const account = await createAccount({ plan: 'premium' });
  await account.controlServer('generator', { mode: 'stall' });
  await openIdeaStep(page, account);
  await writeIdea(page, 'Mia and her dog Biscuit open a bakery on the moon');
  await pressButton(page, 'Create story');
  await page.getByText('Dreaming up three stories…').waitFor();
  await captureScreens(page, 'story-writing');

  await account.controlServer('time-out');
  await getButton(page, 'Retry').waitFor();
  await captureScreens(page, 'story-failed');

  await account.controlServer('generator', { mode: 'normal' });
  await pressButton(page, 'Retry');
  await getOutlines(page).first().click();
  await captureScreens(page, 'story-outlines');

  await pressButton(page, 'Back');
  await captureScreens(page, 'story-open-request');
  await pressButton(page, 'Storybook');
  await pressButton(page, 'Next');
  await pressButton(page, 'Recent');
  await captureScreens(page, 'story-recent-ideas');
});

for (const age of [3, 6, 10]) {
  test(`reader at age ${age}`, async ({ page }) => {
    const account = await createAccount({ child: { age } });
    const book = await createBook(account);
    await openApp(page, account, `/books/${book.id}`);
    await page.getByTestId('page-picture').first().waitFor();
    await captureScreens(page, `reader-age-${age}`);
  });
}

test('closing page', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, `/books/${(await createBook(account)).id}`);
  await page.getByTestId('page-picture').first().waitFor();
  while (await getButton(page, 'Next page').isEnabled()) {
    await getButton(page, 'Next page').click({ force: true });
    await page.waitForTimeout(500);
  }
  await captureScreens(page, 'reader-end');
});
