import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { Billing, Entitlement } from '@/core/services/billing';

export type StoreOutcome = 'success' | 'cancelled' | 'pending' | 'failed';

const DISPLAY_PRICES: Record<string, string> = {
  basic_monthly: '$4.99',
  premium_monthly: '$9.99',
  pages_25: '$1.99',
  pages_100: '$5.99',
  stories_1: '$1.99',
  stories_5: '$6.99',
};

interface FakeStoreState {
  pendingProductId: string | null;
  subscription: Entitlement | null;
  unfinishedEntitlements: Entitlement[];
}

export type FakeBilling = ReturnType<typeof createFakeBilling>;

/** A store in memory. Its receipts are accepted by the server's dev entry only. */
export function createFakeBilling(getOutcome: (productId: string) => Promise<StoreOutcome>) {
  const store = createStore<FakeStoreState>(() => ({
    pendingProductId: null,
    subscription: null,
    unfinishedEntitlements: [],
  }));
  const listeners = new Set<() => void>();

  function completePurchase(productId: string): Entitlement {
    const transactionId = randomUUID();
    const entitlement = { transactionId, productId, receiptRef: `dev:${transactionId}` };
    store.setState((state) => ({
      subscription: productId.endsWith('_monthly') ? entitlement : state.subscription,
      unfinishedEntitlements: [...state.unfinishedEntitlements, entitlement],
    }));
    return entitlement;
  }

  const billing: Billing = {
    canPurchase: true,
    manageSubscriptionUrl: 'https://apps.apple.com/account/subscriptions',
    listProducts: async (productIds) =>
      Object.entries(DISPLAY_PRICES)
        .filter(([productId]) => productIds.includes(productId))
        .map(([productId, displayPrice]) => ({ productId, displayPrice })),
    async purchase(productId) {
      const status = await getOutcome(productId);
      if (status === 'failed') throw new Error(`The fake store failed to sell ${productId}.`);
      if (status === 'pending') store.setState({ pendingProductId: productId });
      return status === 'success'
        ? { status, entitlement: completePurchase(productId) }
        : { status };
    },
    async restore() {},
    async listEntitlements() {
      const { subscription, unfinishedEntitlements } = store.getState();
      return [...new Set([...unfinishedEntitlements, ...(subscription ? [subscription] : [])])];
    },
    async finishTransaction(transactionId) {
      store.setState((state) => ({
        unfinishedEntitlements: state.unfinishedEntitlements.filter(
          (entitlement) => entitlement.transactionId !== transactionId,
        ),
      }));
    },
    watchEntitlements(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  function completePendingPurchase(): void {
    const { pendingProductId } = store.getState();
    if (!pendingProductId) return;
    completePurchase(pendingProductId);
    store.setState({ pendingProductId: null });
    listeners.forEach((listener) => listener());
  }

  return { ...billing, store, completePendingPurchase };
}
