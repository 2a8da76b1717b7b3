import { requireOptionalNativeModule } from 'expo';

import type { Billing } from '../billing';

/** The local Expo module in modules/store-billing. It exists in iOS builds only. */
export interface StoreBillingModule extends Pick<
  Billing,
  'listProducts' | 'purchase' | 'restore' | 'listEntitlements' | 'finishTransaction'
> {
  addListener(eventName: 'onTransaction', listener: () => void): { remove(): void };
}

const rejectWithoutStore = () => Promise.reject(new Error('This build has no store module.'));

const unavailableBilling: Billing = {
  canPurchase: false,
  manageSubscriptionUrl: 'https://play.google.com/store/account/subscriptions',
  listProducts: async () => [],
  purchase: rejectWithoutStore,
  restore: rejectWithoutStore,
  listEntitlements: async () => [],
  finishTransaction: rejectWithoutStore,
  watchEntitlements: () => () => {},
};

export function createDeviceBilling(
  storeModule = requireOptionalNativeModule<StoreBillingModule>('StoreBilling'),
): Billing {
  if (!storeModule) return unavailableBilling;
  return {
    canPurchase: true,
    manageSubscriptionUrl: 'https://apps.apple.com/account/subscriptions',
    listProducts: (productIds) => storeModule.listProducts(productIds),
    purchase: (productId, accountId) => storeModule.purchase(productId, accountId),
    restore: () => storeModule.restore(),
    async listEntitlements() {
      // An unfinished subscription is in both of the lists that the module joins.
      const entitlements = await storeModule.listEntitlements();
      return [...new Map(entitlements.map((item) => [item.transactionId, item])).values()];
    },
    finishTransaction: (transactionId) => storeModule.finishTransaction(transactionId),
    watchEntitlements(listener) {
      const subscription = storeModule.addListener('onTransaction', listener);
      return () => subscription.remove();
    },
  };
}
