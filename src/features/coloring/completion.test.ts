import { isPageComplete } from './completion';

const createFill = (region: number) => ({ kind: 'fill', region, color: '#FF0000' }) as const;

test('a page is complete when four of its five regions have color', () => {
  expect(isPageComplete(5, [0, 1, 2, 3].map(createFill))).toBe(true);
});

test('recoloring one region does not complete a page', () => {
  expect(isPageComplete(5, [0, 0, 0, 0].map(createFill))).toBe(false);
});
