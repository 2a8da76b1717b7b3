import * as fc from 'fast-check';

import { appendOperation, createHistory, redoStep, replaceOperations, undoStep } from './history';
import type { Operation } from './operations';

const createFill = (region: number): Operation => ({ kind: 'fill', region, color: '#FF0000' });
const createFills = (count: number) => Array.from({ length: count }, (_, i) => createFill(i));
const buildHistory = (count: number) => createFills(count).reduce(appendOperation, createHistory());

function repeatStep<T>(step: (value: T) => T, value: T, count: number): T {
  return count === 0 ? value : repeatStep(step, step(value), count - 1);
}

test('undoes the last 50 steps and keeps the older ones', () => {
  const history = repeatStep(undoStep, buildHistory(60), 55);

  expect(history.present).toEqual(createFills(10));
});

test('redoing every undone step restores the drawing', () => {
  fc.assert(
    fc.property(fc.nat(70), fc.nat(70), (operationCount, stepCount) => {
      const history = buildHistory(operationCount);
      const undone = repeatStep(undoStep, history, stepCount);
      expect(repeatStep(redoStep, undone, stepCount).present).toBe(history.present);
    }),
    { seed: 1 },
  );
});

test('a new operation discards the undone steps', () => {
  const history = appendOperation(undoStep(buildHistory(2)), createFill(9));

  expect(history.future).toEqual([]);
});

test('repeating a fill adds no step', () => {
  const history = buildHistory(1);

  expect(appendOperation(history, createFill(0))).toBe(history);
});

test('clearing the page can be undone', () => {
  const cleared = replaceOperations(buildHistory(3), []);

  expect(undoStep(cleared).present).toEqual(createFills(3));
});
