import { selectPaper } from './paper';

test.each([
  ['US', 'Letter'],
  ['MX', 'Letter'],
  ['GB', 'A4'],
  [null, 'A4'],
])('region %s prints on %s', (regionCode, expectedName) => {
  expect(selectPaper(regionCode).name).toBe(expectedName);
});
