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

/** The paths in the preview's file store, which is an IndexedDB object store. */
function listDeviceFiles(page) {
  return page.evaluate(async () => {
    const waitForResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    if ((await indexedDB.databases()).length === 0) return [];
    const database = await waitForResult(indexedDB.open('keyval-store'));
    return waitForResult(database.transaction('keyval').objectStore('keyval').getAllKeys());
  });
}

/** Waits until a cold start without a connection would find `creation` and its pages. */
async function waitForDownload(page, creation) {
  const expectedPaths = creation.pages.map(({ pageFile }) =>
    expect.stringContaining(`${creation.id}/${pageFile}`),
  );
  await expect.poll(() => listDeviceFiles(page)).toEqual(expect.arrayContaining(expectedPaths));
  // The query cache is written at most once a second.
  await page.waitForTimeout(2000);
}

const getCards = (page) => page.getByTestId('creation-card').filter({ visible: true });

const countPdfPages = (pdf) => pdf.toString('latin1').match(/\/Type \/Page\b/g).length;

module.exports = {
  countPdfPages,
  createBook,
  createLearnPage,
  getCards,
  listDeviceFiles,
  startLearnPage,
  waitForDownload,
};
