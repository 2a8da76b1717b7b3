import { Skia } from '@shopify/react-native-skia';
import { createGridPage, createStroke } from '@test/pageFixtures';
import { readAllPixels } from '@test/pixels';

import type { Operation } from '../operations';
import { ColoringRasterizer } from './ColoringRasterizer';
import { createPageGeometry } from './geometry';

const geometry = createPageGeometry(createGridPage(2, 2, { width: 400, height: 400 }));
const strokes = Array.from({ length: 500 }, (_, seed) => createStroke(seed, 8));

function createRasterizerAfter(operations: Operation[]): ColoringRasterizer {
  const rasterizer = new ColoringRasterizer(geometry);
  operations.forEach((_, index) => rasterizer.render(operations.slice(0, index + 1)));
  return rasterizer;
}

function expectSameAsFreshRender(rasterizer: ColoringRasterizer, operations: Operation[]) {
  const expectedPixels = readAllPixels(new ColoringRasterizer(geometry).render(operations));
  expect(readAllPixels(rasterizer.render(operations)).equals(expectedPixels)).toBe(true);
}

function countDrawnStrokes(action: () => void): number {
  const parsePath = jest.spyOn(Skia.Path, 'MakeFromSVGString');
  action();
  const strokeCount = parsePath.mock.calls.length;
  parsePath.mockRestore();
  return strokeCount;
}

test('50 undos give the pixels of a fresh render', () => {
  expectSameAsFreshRender(createRasterizerAfter(strokes.slice(0, 110)), strokes.slice(0, 60));
});

test.each([
  { kind: 'fill', region: 3, color: '#FF0000' },
  { kind: 'erase', width: 68, points: [100, 100, 300, 120, 200, 300] },
])('undoing one $kind restores every pixel that it covered', (operation) => {
  const background = [{ kind: 'fill', region: 0, color: '#0000FF' }];

  expectSameAsFreshRender(createRasterizerAfter([...background, operation]), background);
});

test('a new stroke after an undo replaces the undone one', () => {
  const rasterizer = createRasterizerAfter(strokes.slice(0, 30));

  expectSameAsFreshRender(rasterizer, [...strokes.slice(0, 29), createStroke(1000)]);
});

test('clearing the page gives blank paper', () => {
  expectSameAsFreshRender(createRasterizerAfter(strokes.slice(0, 30)), []);
});

test('a 30 s stroke after 500 strokes draws only itself', () => {
  const rasterizer = createRasterizerAfter(strokes);

  expect(countDrawnStrokes(() => rasterizer.render([...strokes, createStroke(1, 1800)]))).toBe(1);
});

test('each of 50 undos after 500 strokes redraws fewer than 25', () => {
  const rasterizer = createRasterizerAfter(strokes);

  const strokeCounts = Array.from({ length: 50 }, (_, undoIndex) =>
    countDrawnStrokes(() => rasterizer.render(strokes.slice(0, -1 - undoIndex))),
  );

  expect(Math.max(...strokeCounts)).toBeLessThan(25);
});
