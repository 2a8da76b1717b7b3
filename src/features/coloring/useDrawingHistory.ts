import { useMemo, useState } from 'react';

import { appendOperation, createHistory, redoStep, replaceOperations, undoStep } from './history';
import type { Operation } from './operations';

export type DrawingHistory = ReturnType<typeof useDrawingHistory>;

export function useDrawingHistory(initialOperations?: readonly Operation[]) {
  const [history, setHistory] = useState(() => createHistory(initialOperations));
  const actions = useMemo(
    () => ({
      append: (operation: Operation) =>
        setHistory((current) => appendOperation(current, operation)),
      replace: (operations: readonly Operation[]) =>
        setHistory((current) => replaceOperations(current, operations)),
      undo: () => setHistory(undoStep),
      redo: () => setHistory(redoStep),
    }),
    [],
  );
  return {
    ...actions,
    operations: history.present,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
  };
}
