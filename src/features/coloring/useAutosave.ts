import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { showToast } from '@/core/ui/toast';
import { useDeviceCopies } from '@/features/creations/deviceCopies';
import type { PageId } from '@/features/creations/types';

import type { Operation } from './operations';

export const AUTOSAVE_INTERVAL_MS = 10_000;

/**
 * Saves changes to `operations` on an interval, on leaving the foreground and on unmount. The
 * returned function saves at once, and resolves to whether everything is saved.
 */
export function useAutosave(pageId: PageId, operations: readonly Operation[]) {
  const { colorings, sync } = useDeviceCopies();
  const lastEditRef = useRef({ operations, editedAt: 0 });
  const savedOperationsRef = useRef<readonly Operation[] | null>(operations);

  useLayoutEffect(() => {
    lastEditRef.current = { operations, editedAt: Date.now() };
  }, [operations]);

  const saveChanges = useCallback(async (): Promise<boolean> => {
    const edit = lastEditRef.current;
    if (edit.operations === savedOperationsRef.current) return true;
    savedOperationsRef.current = edit.operations;
    try {
      await colorings.saveEdit(pageId, edit.operations, edit.editedAt);
    } catch {
      savedOperationsRef.current = null;
      showToast('We couldn’t save the coloring. Is this device’s storage full?');
      return false;
    }
    void sync.syncCopies();
    return true;
  }, [colorings, sync, pageId]);

  useEffect(() => {
    const timer = setInterval(() => void saveChanges(), AUTOSAVE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') void saveChanges();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
      void saveChanges();
    };
  }, [saveChanges]);

  return saveChanges;
}
