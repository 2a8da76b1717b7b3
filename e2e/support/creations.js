const { expect } = require('@playwright/test');

async function startLearnPage(account, { childId = account.child.id, ...options } = {}) {
  const body = { type: 'learnPage', childId, options: { category: 'letters', ...options } };
  return account.request('POST', '/creations', body);
}

async function createLearnPage(account, options) {
  return account.waitForCreation((await startLearnPage(account, options)).id);
}

async function createBook(account) {
  const [theme] = await account.request('GET', '/themes');
  const body = { childId: account.child.id, heroRef: 'child', themeId: theme.id };
  const { id } = await account.request('POST', '/stories', body);
  await expect
    .poll(async () => (await account.request('GET', `/stories/${id}`)).status)
    .toBe('ready');
  const creation = await account.request('POST', `/stories/${id}/choose`, { index: 0 });
  return account.waitForCreation(creation.id);
}

const getCards = (page) => page.getByTestId('creation-card').filter({ visible: true });

const countPdfPages = (pdf) => pdf.toString('latin1').match(/\/Type \/Page\b/g).length;

module.exports = {
  countPdfPages,
  createBook,
  createLearnPage,
  getCards,
  startLearnPage,
};
