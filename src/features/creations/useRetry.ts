import { useMutation, useQueryClient } from '@tanstack/react-query';

import { describeError } from '@/core/api/errorMessages';
import { unwrapResponse } from '@/core/api/errors';
import { useApi } from '@/core/api/useApi';
import { useIdempotencyKey } from '@/core/api/useIdempotencyKey';
import { requestConfirmation } from '@/core/ui/confirmation';
import { showToast } from '@/core/ui/toast';
import { accountQueryKey } from '@/features/account/queries';
import { useCreditCheck } from '@/features/billing/useCreditCheck';

import { useSyncCreations } from './queries';
import type { Creation } from './types';

export function getCreditKind(creation: Creation): 'story' | 'page' {
  return creation.type === 'storyBook' ? 'story' : 'page';
}

/** Generates a failed creation again. A retry that costs a credit asks first. */
export function useRetry(creation: Creation) {
  const api = useApi();
  const queryClient = useQueryClient();
  const syncCreations = useSyncCreations();
  const creditKind = getCreditKind(creation);
  const checkCredit = useCreditCheck(creditKind);
  const { getKey, resetKey } = useIdempotencyKey();
  const { id, isRetryFree } = creation;

  const { mutate, isPending } = useMutation({
    mutationFn: () => {
      const header = { 'Idempotency-Key': getKey({ id, isRetryFree }) };
      return unwrapResponse(
        api.POST('/creations/{id}/retry', { params: { path: { id }, header } }),
      );
    },
    async onSuccess() {
      resetKey();
      void queryClient.invalidateQueries({ queryKey: accountQueryKey });
      await syncCreations();
    },
    onError: (error) => showToast(describeError(error)),
  });

  async function confirmCharge() {
    if (!(await checkCredit())) return false;
    return requestConfirmation({
      title: 'Try once more?',
      message: `This try uses 1 ${creditKind} credit. You’ll get it back if it doesn’t work.`,
      confirmLabel: 'Use 1 credit',
      artwork: 'credits',
    });
  }

  async function confirmAndRetry() {
    if (isRetryFree || (await confirmCharge())) mutate();
  }

  return { retryCreation: () => void confirmAndRetry(), isRetrying: isPending };
}
