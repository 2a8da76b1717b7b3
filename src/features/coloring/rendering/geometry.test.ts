import { createGridPage } from '@test/pageFixtures';

import { createPageGeometry, findRegionIndex } from './geometry';

const geometry = createPageGeometry(createGridPage(2, 2));

test('finds the region under a point', () => {
  expect(findRegionIndex(geometry, { x: 750, y: 1000 }, 30)).toBe(3);
});

test.each([
  { x: 498.5, expectedIndex: 0 },
  { x: 501.5, expectedIndex: 1 },
])('snaps a point on the line at x = $x to the closer region', ({ x, expectedIndex }) => {
  expect(findRegionIndex(geometry, { x, y: 300 }, 30)).toBe(expectedIndex);
});

test('finds no region beyond the snap radius', () => {
  expect(findRegionIndex(geometry, { x: -40, y: 300 }, 30)).toBeNull();
});

test('a point in the hole of a region belongs to the region inside', () => {
  const inner = 'M40 40H60V60H40Z';
  const regions = [{ path: `M0 0H100V100H0Z${inner}` }, { path: inner }];
  const nestedGeometry = createPageGeometry({ width: 100, height: 100, regions });

  expect(findRegionIndex(nestedGeometry, { x: 50, y: 50 }, 5)).toBe(1);
});
