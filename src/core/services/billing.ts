export interface StoreProduct {
  productId: string;
  /** Localized by the store, with its currency. */
  displayPrice: string;
}

/** A purchase that the store has completed. */
export interface Entitlement {
  transactionId: string;
  productId: string;
  receiptRef: string;
}

export type PurchaseResult =
  { status: 'success'; entitlement: Entitlement } | { status: 'cancelled' } | { status: 'pending' };

export interface Billing {
  /** False on a platform where the app cannot sell. */
  canPurchase: boolean;
  manageSubscriptionUrl: string;
  listProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** The store records `accountId` in the receipt, which binds the purchase to that account. */
  purchase(productId: string, accountId: string): Promise<PurchaseResult>;
  /** Asks the store for the user's purchases again. */
  restore(): Promise<void>;
  /** The active subscription, and every purchase that has not been finished. */
  listEntitlements(): Promise<Entitlement[]>;
  /** Tells the store that the server has recorded the purchase. */
  finishTransaction(transactionId: string): Promise<void>;
  /** Reports purchases that complete later, such as renewals and approved pending ones. */
  watchEntitlements(listener: () => void): () => void;
}
