import { createGridPage } from '@test/pageFixtures';

import type { Point } from '@/core/geometry';

import type { Operation, Tool } from '../operations';
import { createPageGeometry } from '../rendering/geometry';
import {
  createOperation,
  MAX_STROKE_POINT_COUNT,
  reduceTouches,
  type TouchState,
} from './touchReducer';
import { createFitViewport, MAX_ZOOM, toPagePoint } from './viewport';

const BRUSH: Tool = { kind: 'brush', color: '#FF0000', width: 24 };
const FILL: Tool = { kind: 'fill', color: '#FF0000' };
const geometry = createPageGeometry(createGridPage(2, 2));
// The unzoomed page has a scale of 1 and its corner at (6, 6).
const layout = { viewSize: { width: 1012, height: 1412 }, pageSize: geometry };

const toScreenPoint = (x: number, y: number): Point => ({ x: x + 6, y: y + 6 });
const createDrag = (pointCount: number) =>
  Array.from({ length: pointCount }, (_, index) => [toScreenPoint(100 + (index % 100) * 5, 100)]);

/** Plays frames of finger positions, then lifts every finger. */
function playTouches(tool: Tool, frames: Point[][]) {
  let state: TouchState = { mode: 'idle' };
  let viewport = createFitViewport(layout);
  const operations: Operation[] = [];
  for (const touches of [...frames, []]) {
    const context = { tool, geometry, layout, viewport, isZoomable: true };
    const result = reduceTouches(context, state, touches);
    const operation = result.finishedStroke && createOperation(tool, result.finishedStroke);
    if (operation) operations.push(operation);
    state = result.state;
    viewport = result.viewport ?? viewport;
  }
  return { operations, viewport };
}

const PINCH_FRAMES = [
  [toScreenPoint(400, 700)],
  [toScreenPoint(395, 700)],
  [toScreenPoint(400, 700), toScreenPoint(600, 700)],
  [toScreenPoint(300, 700), toScreenPoint(700, 700)],
  [toScreenPoint(300, 700)],
  [toScreenPoint(200, 600)],
];

test('a drag becomes one stroke in page units', () => {
  const { operations } = playTouches(BRUSH, [[toScreenPoint(10, 20)], [toScreenPoint(30, 40)]]);

  expect(operations).toEqual([{ ...BRUSH, points: [10, 20, 30, 40] }]);
});

test('a stroke that stays inside the lines is clipped to the region where it starts', () => {
  const tool = { ...BRUSH, staysInsideLines: true };

  const { operations } = playTouches(tool, [[toScreenPoint(700, 100)], [toScreenPoint(100, 100)]]);

  expect(operations).toMatchObject([{ clipRegion: 1 }]);
});

test('a fill takes the region of the first touch when the finger slips', () => {
  const { operations } = playTouches(FILL, [[toScreenPoint(490, 100)], [toScreenPoint(520, 100)]]);

  expect(operations).toEqual([{ ...FILL, region: 0 }]);
});

test.each([BRUSH, FILL])('a pinch with the $kind tool leaves no mark', (tool) => {
  expect(playTouches(tool, PINCH_FRAMES).operations).toEqual([]);
});

test('a pinch zooms about the point between the fingers', () => {
  const { viewport } = playTouches(BRUSH, PINCH_FRAMES);

  expect(viewport.scale).toBe(2);
  expect(toPagePoint(viewport, toScreenPoint(500, 700))).toEqual({ x: 500, y: 700 });
});

test('zoom stops at its maximum', () => {
  const frames = [
    [toScreenPoint(495, 700), toScreenPoint(505, 700)],
    [toScreenPoint(0, 700), toScreenPoint(1000, 700)],
  ];

  expect(playTouches(BRUSH, frames).viewport.scale).toBe(MAX_ZOOM);
});

test('two fingers cannot drag the unzoomed page away', () => {
  const frames = [
    [toScreenPoint(100, 100), toScreenPoint(200, 100)],
    [toScreenPoint(700, 900), toScreenPoint(800, 900)],
  ];

  expect(playTouches(BRUSH, frames).viewport).toEqual(createFitViewport(layout));
});

test('a long stroke survives a second finger landing on the screen', () => {
  const { operations } = playTouches(BRUSH, [
    ...createDrag(40),
    [toScreenPoint(300, 100), toScreenPoint(900, 1300)],
  ]);

  expect(operations).toHaveLength(1);
});

test('a 30 s stroke is split into joined strokes of bounded length', () => {
  const { operations } = playTouches(BRUSH, createDrag(1800));

  const [first, second] = operations.map((operation) =>
    operation.kind === 'brush' ? operation.points : [],
  );
  expect(first).toHaveLength(2 * MAX_STROKE_POINT_COUNT);
  expect(second?.slice(0, 2)).toEqual(first?.slice(-2));
});
