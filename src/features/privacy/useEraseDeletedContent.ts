import { useServices } from '@/core/services/services';
import { useSyncCreations } from '@/features/creations/queries';
import { usePhotoDraft } from '@/features/photo-page/usePhotoDraft';

/** Removes this device's copies after the server has deleted a child's data. */
export function useEraseDeletedContent() {
  const { clearCaches } = useServices();
  const syncCreations = useSyncCreations();
  const { discardDraft } = usePhotoDraft();
  return () => Promise.all([syncCreations(), discardDraft(), clearCaches()]);
}
