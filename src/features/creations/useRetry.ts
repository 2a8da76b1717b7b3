import { describeError } from '@/core/api/errorMessages';
import { unwrapResponse } from '@/core/api/errors';
import { useApi } from '@/core/api/useApi';
import { requestConfirmation } from '@/core/ui/confirmation';
import { showToast } from '@/core/ui/toast';
import type { CreditKind } from '@/features/billing/credits';
import { useChargingMutation } from '@/features/billing/useChargingMutation';
import { useCreditCheck } from '@/features/billing/useCreditCheck';

import { useSyncCreations } from './queries';
import type { Creation } from './types';

export function getCreditKind(creation: Creation): CreditKind {
  return creation.type === 'storyBook' ? 'story' : 'page';
}

/** Generates a failed creation again. A retry that costs a credit asks first. */
export function useRetry(creation: Creation) {
  const api = useApi();
  const syncCreations = useSyncCreations();
  const creditKind = getCreditKind(creation);
  const checkCredit = useCreditCheck(creditKind);

  const { mutate, isPending } = useChargingMutation({
    sendRequest: ({ id }: Creation, header) =>
      unwrapResponse(api.POST('/creations/{id}/retry', { params: { path: { id }, header } })),
    onSuccess: syncCreations,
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
    if (creation.isRetryFree || (await confirmCharge())) mutate(creation);
  }

  return { retryCreation: () => void confirmAndRetry(), isRetrying: isPending };
}
