import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/core/services/services';
import { useFormDraft } from '@/features/children/form/formDraft';
import { useSyncCreations } from '@/features/creations/queries';
import { usePhotoDraft } from '@/features/photo-page/usePhotoDraft';

/** Removes this device's copies after the server has deleted a child's data. */
export function useEraseDeletedContent() {
  const queryClient = useQueryClient();
  const { clearCaches } = useServices();
  const syncCreations = useSyncCreations();
  const { discardDraft } = usePhotoDraft();
  const [, setFormDraft] = useFormDraft();
  return () => {
    setFormDraft(undefined);
    queryClient.removeQueries({ type: 'inactive' });
    void queryClient.invalidateQueries();
    return Promise.all([syncCreations(), discardDraft(), clearCaches()]);
  };
}
