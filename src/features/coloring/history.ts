import type { Operation } from './operations';

export const MAX_UNDO_STEPS = 50;

type Operations = readonly Operation[];

/** Every step is a whole list. The lists share their operations, so a step copies no points. */
export type History = { past: Operations[]; present: Operations; future: Operations[] };

export function createHistory(operations: Operations = []): History {
  return { past: [], present: operations, future: [] };
}

export function replaceOperations(history: History, operations: Operations): History {
  const past = [...history.past, history.present].slice(-MAX_UNDO_STEPS);
  return { past, present: operations, future: [] };
}

/** A fill that repeats the previous one is dropped, so that rapid taps take one undo step. */
export function appendOperation(history: History, operation: Operation): History {
  const previous = history.present.at(-1);
  const isRepeatedFill =
    operation.kind === 'fill' &&
    previous?.kind === 'fill' &&
    previous.region === operation.region &&
    previous.color === operation.color;
  return isRepeatedFill ? history : replaceOperations(history, [...history.present, operation]);
}

export function undoStep(history: History): History {
  const { past, present, future } = history;
  const previous = past.at(-1);
  if (!previous) return history;
  return { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redoStep(history: History): History {
  const [next, ...future] = history.future;
  if (!next) return history;
  return { past: [...history.past, history.present], present: next, future };
}
