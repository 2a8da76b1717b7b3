import { useMutation, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse } from '@/core/api/errors';
import type { Schemas } from '@/core/api/types';
import { useApi } from '@/core/api/useApi';
import { useIdempotencyKey } from '@/core/api/useIdempotencyKey';
import { accountQueryKey } from '@/features/account/queries';
import { useAddCreation } from '@/features/creations/queries';

export function useCreateLearnPage() {
  const api = useApi();
  const queryClient = useQueryClient();
  const addCreation = useAddCreation();
  const { getKey, resetKey } = useIdempotencyKey();
  return useMutation({
    mutationFn: (request: { childId: string; options: Schemas['LearnOptions'] }) =>
      unwrapResponse(
        api.POST('/creations', {
          params: { header: { 'Idempotency-Key': getKey(request) } },
          body: { type: 'learnPage', ...request },
        }),
      ),
    async onSuccess(creation) {
      await addCreation(creation);
      // The screen stays in the stack, and the same options must then make another page.
      resetKey();
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: accountQueryKey }),
  });
}
