const { readFileSync } = require('node:fs');
const { expect, test } = require('@playwright/test');

const {
  buildDocumentHtml,
  selectStoryFontSize,
} = require('../../src/features/export/documentHtml');
const { A4, LETTER } = require('../../src/features/export/paper');
const { createGridPage } = require('../../test/pageFixtures');
const { expectNoPixels } = require('../support/coloring');
const { countPdfPages } = require('../support/creations');
const { createAccount } = require('../support/serverClient');

const CSS_PIXELS_PER_POINT = 96 / 72;
/** 180 words: more than the longest page of the oldest reading level. */
const LONGEST_TEXT =
  'Wilhelmina wondered whether the lighthouse keeper would remember them. '.repeat(20);
const LONGEST_TITLE = `${'W'.repeat(30)} and the Extraordinarily Mysterious Lighthouse Expedition`;

const readFont = (path) => readFileSync(require.resolve(`@expo-google-fonts/${path}`), 'base64');
const fonts = {
  heading: readFont('fredoka/600SemiBold/Fredoka_600SemiBold.ttf'),
  body: readFont('mali/500Medium/Mali_500Medium.ttf'),
};

async function loadDocument(page, paper, sheets) {
  const [width, height] = [paper.width, paper.height].map((size) =>
    Math.round(size * CSS_PIXELS_PER_POINT),
  );
  await page.setViewportSize({ width, height });
  await page.setContent(buildDocumentHtml({ title: 'Test', paper, sheets, fonts }));
  await page.evaluate(() => document.fonts.ready);
}

const countPrintedPages = async (page) =>
  countPdfPages(await page.pdf({ preferCSSPageSize: true }));

for (const paper of [A4, LETTER]) {
  for (const [width, height] of [
    [1000, 1400],
    [1400, 1000],
  ]) {
    test(`a ${width}x${height} picture is exactly one ${paper.name} page`, async ({ page }) => {
      await loadDocument(page, paper, [
        { page: createGridPage(2, 2, { width, height }), operations: [] },
      ]);

      expect(await countPrintedPages(page)).toBe(1);
    });
  }

  test.describe(`a 12-page book with the longest text on ${paper.name}`, () => {
    test.beforeEach(async ({ page }) => {
      const fontSize = selectStoryFontSize([LONGEST_TEXT]);
      const sheets = Array.from({ length: 12 }, (_, index) => ({
        page: createGridPage(2, 2, { width: 1000, height: 1000 }),
        operations: [],
        title: index === 0 ? LONGEST_TITLE : null,
        story: { text: LONGEST_TEXT, pageNumber: index + 1, fontSize },
      }));
      await loadDocument(page, paper, sheets);
    });

    test('is exactly 12 pages', async ({ page }) => {
      expect(await countPrintedPages(page)).toBe(12);
    });

    test('has the title, the picture and the text in order and unclipped', async ({ page }) => {
      const sheet = page.locator('.sheet').first();
      const [title, picture, text] = await Promise.all(
        ['h1', '.picture', 'p'].map((selector) => sheet.locator(selector).boundingBox()),
      );
      const { height: sheetHeight } = await sheet.boundingBox();

      expect(title.y).toBeGreaterThan(0);
      expect(picture.y).toBeCloseTo(title.y + title.height);
      expect(picture.height).toBeGreaterThan(sheetHeight / 3);
      expect(text.y).toBeCloseTo(picture.y + picture.height);
      expect(text.y + text.height).toBeLessThan(sheetHeight);
    });
  });
}

test.describe('at 300 dpi', () => {
  test.use({ deviceScaleFactor: 300 / 96 });

  test('the darkest fill on both sides of every line shows no fringe', async ({ page }) => {
    const account = await createAccount();
    const { id, pages } = await account.createPhotoPage({ seed: 1 });
    const document = await account.request('GET', `/creations/${id}/files/${pages[0].pageFile}`);
    const operations = document.regions.map((_, region) => ({
      kind: 'fill',
      region,
      color: '#26222A',
    }));

    await loadDocument(page, A4, [{ page: document, operations }]);

    await expectNoPixels(page.locator('svg'), (channels) => Math.max(...channels) > 70);
  });
});
