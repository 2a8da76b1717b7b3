const { expect } = require('@playwright/test');

/** The preview's file store, an IndexedDB object store, as text by path. */
function readDeviceFiles(page) {
  return page.evaluate(async () => {
    const waitForResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    if ((await indexedDB.databases()).length === 0) return {};
    const database = await waitForResult(indexedDB.open('keyval-store'));
    const store = database.transaction('keyval').objectStore('keyval');
    const requests = [store.getAllKeys(), store.getAll()];
    const [paths, contents] = await Promise.all(requests.map(waitForResult));
    database.close();
    const decoder = new TextDecoder();
    return Object.fromEntries(paths.map((path, index) => [path, decoder.decode(contents[index])]));
  });
}

const listDeviceFiles = async (page) => Object.keys(await readDeviceFiles(page));

/** Waits until a file whose path ends in `pathSuffix` exists and contains `text`. */
async function waitForDeviceFile(page, pathSuffix, text = '') {
  const hasFile = async () =>
    Object.entries(await readDeviceFiles(page)).some(
      ([path, content]) => path.endsWith(pathSuffix) && content.includes(text),
    );
  await expect.poll(hasFile, { message: `${pathSuffix} contains "${text}"` }).toBe(true);
}

/** Waits until a cold start without a connection would find the children's profiles. */
const waitForStoredProfile = (page) => waitForDeviceFile(page, 'queryCache.json', '["children"]');

/** Waits until a cold start without a connection would find `creation` and its pages. */
async function waitForDownload(page, creation) {
  await waitForStoredProfile(page);
  await waitForDeviceFile(page, 'queryCache.json', creation.id);
  for (const { pageFile } of creation.pages) {
    await waitForDeviceFile(page, `${creation.id}/${pageFile}`);
  }
}

module.exports = { listDeviceFiles, waitForDeviceFile, waitForDownload, waitForStoredProfile };
