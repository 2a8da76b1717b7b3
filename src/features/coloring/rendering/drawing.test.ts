import { createGridPage } from '@test/pageFixtures';
import { decodeDataUri, readPixelColor } from '@test/pixels';

import type { Operation } from '../operations';
import { renderPageDataUri } from './drawing';

const RED = '#FF0000';
const WHITE = '#FFFFFF';
const BLACK = '#000000';
/** Two regions, left and right of a line at x = 100. */
const page = createGridPage(2, 1, { width: 200, height: 100 });
const pointsAcrossLine = [20, 50, 180, 50];

function renderColorReader(operations: Operation[]) {
  const image = decodeDataUri(renderPageDataUri(page, operations, page.width));
  return (x: number, y: number) => readPixelColor(image, x, y);
}

test('a fill colors its own region only', () => {
  const readColor = renderColorReader([{ kind: 'fill', region: 0, color: RED }]);

  expect([readColor(50, 50), readColor(150, 50)]).toEqual([RED, WHITE]);
});

test('a free stroke crosses the line and passes under it', () => {
  const readColor = renderColorReader([
    { kind: 'brush', color: RED, width: 20, points: pointsAcrossLine },
  ]);

  expect([readColor(50, 50), readColor(100, 50), readColor(150, 50)]).toEqual([RED, BLACK, RED]);
});

test('a stroke that stays inside the lines stops at its region', () => {
  const readColor = renderColorReader([
    { kind: 'brush', color: RED, width: 20, points: pointsAcrossLine, clipRegion: 0 },
  ]);

  expect([readColor(50, 50), readColor(150, 50)]).toEqual([RED, WHITE]);
});

test('a stroke of one point is a dot', () => {
  const readColor = renderColorReader([{ kind: 'brush', color: RED, width: 20, points: [50, 50] }]);

  expect([readColor(55, 50), readColor(65, 50)]).toEqual([RED, WHITE]);
});

test('the eraser removes color and leaves the line art', () => {
  const readColor = renderColorReader([
    { kind: 'fill', region: 0, color: RED },
    { kind: 'erase', width: 20, points: pointsAcrossLine },
  ]);

  expect([readColor(50, 50), readColor(50, 20), readColor(100, 50)]).toEqual([WHITE, RED, BLACK]);
});

test('a fill of a region that the page lacks draws nothing', () => {
  const readColor = renderColorReader([{ kind: 'fill', region: 9, color: RED }]);

  expect(readColor(50, 50)).toBe(WHITE);
});
