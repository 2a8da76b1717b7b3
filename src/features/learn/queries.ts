import { unwrapResponse } from '@/core/api/errors';
import type { Schemas } from '@/core/api/types';
import { useApi } from '@/core/api/useApi';
import { useChargingMutation } from '@/features/billing/useChargingMutation';
import { useAddCreation } from '@/features/creations/queries';

export function useCreateLearnPage() {
  const api = useApi();
  const addCreation = useAddCreation();
  return useChargingMutation({
    sendRequest: (request: { childId: string; options: Schemas['LearnOptions'] }, header) =>
      unwrapResponse(
        api.POST('/creations', { params: { header }, body: { type: 'learnPage', ...request } }),
      ),
    onSuccess: (creation) => addCreation(creation),
  });
}
