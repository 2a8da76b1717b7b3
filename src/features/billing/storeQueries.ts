import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { describeError } from '@/core/api/errorMessages';
import { ApiError, NetworkError, unwrapResponse } from '@/core/api/errors';
import type { Schemas } from '@/core/api/types';
import { useApi } from '@/core/api/useApi';
import { createQueryKey } from '@/core/query/queryKeys';
import { useServices } from '@/core/services/services';
import { useSession } from '@/core/session/sessionStore';
import { showToast } from '@/core/ui/toast';

import {
  isReceiptRejected,
  purchaseRecoveryQueryKey,
  usePendingPurchase,
  useRecordEntitlement,
} from './usePurchaseRecording';

/** The store reports no declined request; Ask to Buy requests expire after a day. */
const PENDING_PURCHASE_LIFETIME_MS = 24 * 60 * 60 * 1000;

export type Offer = Schemas['Product'] & { displayPrice: string };

/** `unrecorded`: the store has charged, and the server has not confirmed yet. */
export type PurchaseOutcome = 'success' | 'cancelled' | 'pending' | 'unrecorded';

/** The server's products that the store sells, with the store's prices. */
export function useOffers() {
  const api = useApi();
  const { billing } = useServices();
  return useQuery({
    queryKey: createQueryKey('offers'),
    enabled: billing.canPurchase,
    async queryFn(): Promise<Offer[]> {
      const products = await unwrapResponse(api.GET('/products'));
      const storeProducts = await billing.listProducts(products.map(({ id }) => id));
      if (storeProducts.length === 0) throw new Error('The store returned no products.');
      return products.flatMap((product) => {
        const displayPrice = storeProducts.find(
          ({ productId }) => productId === product.id,
        )?.displayPrice;
        return displayPrice ? [{ ...product, displayPrice }] : [];
      });
    },
  });
}

export function usePurchase() {
  const { billing } = useServices();
  const { accountId } = useSession();
  const queryClient = useQueryClient();
  const recordEntitlement = useRecordEntitlement();
  const [, setPendingPurchase] = usePendingPurchase();

  return useMutation({
    async mutationFn({ id: productId }: Offer): Promise<PurchaseOutcome> {
      const result = await billing.purchase(productId, accountId);
      if (result.status === 'pending') {
        setPendingPurchase({ productId, expiryTime: Date.now() + PENDING_PURCHASE_LIFETIME_MS });
      }
      if (result.status !== 'success') return result.status;
      try {
        await recordEntitlement(result.entitlement);
        return 'success';
      } catch (error) {
        if (isReceiptRejected(error)) throw error;
        void queryClient.invalidateQueries({ queryKey: purchaseRecoveryQueryKey });
        return 'unrecorded';
      }
    },
  });
}

export function describeStoreError(error: unknown): string {
  const isServerError = error instanceof ApiError || error instanceof NetworkError;
  return isServerError ? describeError(error) : 'The store couldn’t finish that. Please try again.';
}

export function useRestorePurchases() {
  const { billing } = useServices();
  const recordEntitlement = useRecordEntitlement();
  return useMutation({
    async mutationFn() {
      await billing.restore();
      const entitlements = await billing.listEntitlements();
      for (const entitlement of entitlements) await recordEntitlement(entitlement);
      return entitlements.length;
    },
    onSuccess: (entitlementCount) =>
      showToast(
        entitlementCount > 0
          ? 'Your purchases are up to date.'
          : 'The store has no purchases to restore.',
      ),
    onError: (error) => showToast(describeStoreError(error)),
  });
}
