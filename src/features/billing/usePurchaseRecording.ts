import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { hasErrorCode, unwrapResponse } from '@/core/api/errors';
import type { Schemas } from '@/core/api/types';
import { useApi } from '@/core/api/useApi';
import { createQueryKey } from '@/core/query/queryKeys';
import type { Entitlement } from '@/core/services/billing';
import { useServices } from '@/core/services/services';
import { useStoredValue } from '@/core/storage/storedValues';
import { useSetAccount } from '@/features/account/queries';

const RETRY_INTERVAL_MS = 15_000;
const pendingPurchaseSchema = z.object({ productId: z.string(), expiryTime: z.number() });

export const purchaseRecoveryQueryKey = createQueryKey('purchaseRecovery');

/** The purchase that waits for approval or payment at the store. */
export const usePendingPurchase = () => useStoredValue('pendingPurchase', pendingPurchaseSchema);

/** Whether sending the same receipt again would give the same answer. */
export const isReceiptRejected = (error: unknown) =>
  hasErrorCode(error, 'invalidReceipt', 'receiptAlreadyUsed');

/** The store keeps a transaction until it is finished, so it is finished only after the server has it. */
export function useRecordEntitlement() {
  const api = useApi();
  const { billing } = useServices();
  const setAccount = useSetAccount();
  const [pendingPurchase, setPendingPurchase] = usePendingPurchase();

  return async ({ productId, receiptRef, transactionId }: Entitlement) => {
    const body = { productId: productId as Schemas['ProductId'], receiptRef };
    await setAccount(await unwrapResponse(api.POST('/purchases', { body })));
    await billing.finishTransaction(transactionId);
    if (pendingPurchase?.productId === productId) setPendingPurchase(undefined);
  };
}

/** Sends the store's entitlements to the server at start-up, on each change, and until it succeeds. */
export function usePurchaseRecovery(): void {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const recordEntitlement = useRecordEntitlement();

  useQuery({
    queryKey: purchaseRecoveryQueryKey,
    async queryFn() {
      const entitlements = await billing.listEntitlements();
      for (const entitlement of entitlements) {
        await recordEntitlement(entitlement).catch((error: unknown) => {
          if (!isReceiptRejected(error)) throw error;
        });
      }
      return entitlements.length;
    },
    refetchInterval: (query) => (query.state.status === 'error' ? RETRY_INTERVAL_MS : false),
  });

  useEffect(
    () =>
      billing.watchEntitlements(
        () => void queryClient.invalidateQueries({ queryKey: purchaseRecoveryQueryKey }),
      ),
    [billing, queryClient],
  );
}
