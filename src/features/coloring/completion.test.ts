import { isPageComplete } from './completion';

const createFill = (region: number) => ({ kind: 'fill', region, color: '#FF0000' }) as const;
const largeRegion = { path: `M0 0${'l10 10'.repeat(50)}z` };
const sliver = { path: 'M0 0l1 0l0 1z' };
const regions = [...Array(4).fill(largeRegion), ...Array(4).fill(sliver)];

test('a page is complete when only slivers are left', () => {
  expect(isPageComplete(regions, [0, 1, 2, 3].map(createFill))).toBe(true);
});

test('a page with a large blank region is not complete', () => {
  expect(isPageComplete(regions, [1, 2, 3, 4, 5, 6, 7].map(createFill))).toBe(false);
});
