import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useState } from 'react';

/** `selectedIds` is null outside selection mode. Going back ends that mode first. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const endSelection = () => setSelectedIds(null);
  usePreventRemove(selectedIds !== null, endSelection);

  const toggleId = useCallback((id: string) => {
    setSelectedIds((current) => {
      const next = new Set(current);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);

  return { selectedIds, toggleId, endSelection, startSelection: () => setSelectedIds(new Set()) };
}
