import { buildPdfFileName } from './fileName';

test.each([
  ['Zoë’s Big Day!', 'Zoë’s Big Day.pdf'],
  ['../AC/DC: "live"?', 'AC DC live.pdf'],
  ['🦄', 'Crayonberry.pdf'],
])('the title %s gives %s', (title, expectedName) => {
  expect(buildPdfFileName(title)).toBe(expectedName);
});

test('a long title fits the 255 bytes of a file name', () => {
  expect(Buffer.byteLength(buildPdfFileName('𠮷'.repeat(200)))).toBeLessThanOrEqual(255);
});
