import { createDeviceBilling } from './deviceBilling';

test('a transaction that is both unfinished and current is listed once', async () => {
  const entitlement = { transactionId: '1', productId: 'basic_monthly', receiptRef: 'jws' };
  const billing = createDeviceBilling({
    listEntitlements: async () => [entitlement, { ...entitlement }],
  });

  expect(await billing.listEntitlements()).toEqual([entitlement]);
});

test('a purchase passes the account id to StoreKit', async () => {
  const purchase = jest.fn();
  await createDeviceBilling({ purchase }).purchase('pages_25', 'account-1');

  expect(purchase).toHaveBeenCalledWith('pages_25', 'account-1');
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  const unsubscribe = createDeviceBilling({ addListener: () => ({ remove }) }).watchEntitlements(
    jest.fn(),
  );
  unsubscribe();

  expect(remove).toHaveBeenCalled();
});

test('without the native module, nothing can be bought', () => {
  expect(createDeviceBilling(null).canPurchase).toBe(false);
});
