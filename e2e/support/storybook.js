const { openApp, pressButton } = require('./app');

/** Goes from Home to the theme grid, with the child as the hero. */
async function openIdeaStep(page, account) {
  await openApp(page, account);
  await pressButton(page, 'Storybook');
  await pressButton(page, 'Next');
}

async function writeIdea(page, idea) {
  await page.getByRole('tab', { name: 'Write your own' }).click();
  await page.getByLabel('Your idea', { exact: true }).fill(idea);
}

const getOutlines = (page) => page.getByRole('radiogroup', { name: 'Stories' }).getByRole('radio');

module.exports = { getOutlines, openIdeaStep, writeIdea };
