import { act, screen, waitFor } from 'expo-router/testing-library';

import { createErrorResponse } from '@test/fakeServer';
import { createAccount } from '@test/fixtures';
import { createFakeBilling } from '@test/createTestServices';
import { pressButton, renderApp, solveParentGate } from '@test/renderApp';

import { createDeviceBilling } from '@/core/services/device/deviceBilling';

const PRODUCTS = [
  { id: 'basic_monthly', kind: 'subscription', plan: 'basic', credits: { pages: 100, stories: 1 } },
  {
    id: 'premium_monthly',
    kind: 'subscription',
    plan: 'premium',
    credits: { pages: 100, stories: 5 },
  },
  { id: 'pages_25', kind: 'pageCredits', plan: 'none', credits: { pages: 25, stories: 0 } },
];
const ACCOUNT_WITH_PACK = createAccount({ balances: { pageExtra: 25 } });

async function renderPlan({
  outcome = 'success',
  billing = createFakeBilling(async () => outcome),
  routes,
} = {}) {
  const app = await renderApp({
    url: '/plan',
    services: { billing },
    routes: { 'GET /products': PRODUCTS, 'POST /purchases': ACCOUNT_WITH_PACK, ...routes },
  });
  await solveParentGate();
  return { ...app, billing };
}

const buyPack = () => pressButton(/Buy 25 pages/);

test('a successful purchase shows the new balance', async () => {
  await renderPlan();
  await buyPack();

  expect(await screen.findByText('You have 125 pages · 1 story left.')).toBeOnTheScreen();
});

test('a cancelled purchase sends nothing to the server', async () => {
  const { server } = await renderPlan({ outcome: 'cancelled' });
  await buyPack();

  expect(await screen.findByText(/You weren’t charged/)).toBeOnTheScreen();
  expect(server.listRequests('POST /purchases')).toEqual([]);
});

test('a pending purchase waits until the store completes it', async () => {
  const { billing } = await renderPlan({ outcome: 'pending' });
  await buyPack();
  await screen.findByText('Waiting for the store');

  await act(async () => billing.completePendingPurchase());
  expect(await screen.findByText('125')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Waiting for the store')).toBeNull());
});

test('a failed purchase says so', async () => {
  await renderPlan({ outcome: 'failed' });
  await buyPack();

  expect(await screen.findByText('That didn’t go through')).toBeOnTheScreen();
});

test('a purchase that the server missed is sent again, and only then finished', async () => {
  const { server, billing } = await renderPlan({
    routes: { 'POST /purchases': () => createErrorResponse(503, 'unavailable') },
  });
  await buyPack();
  await screen.findByText('Your purchase is safe');
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(await billing.listEntitlements()).toHaveLength(1);

  server.routes['POST /purchases'] = ACCOUNT_WITH_PACK;
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  expect(await billing.listEntitlements()).toEqual([]);
});

test('restoring sends the store’s subscription to the server', async () => {
  const { server, billing } = await renderPlan();
  const { entitlement } = await billing.purchase('premium_monthly');
  await pressButton('Restore purchases');

  await screen.findByText('Your purchases are up to date.');
  expect(server.listRequests('POST /purchases')[0].body.receiptRef).toBe(entitlement.receiptRef);
});

test('packs are not offered without a plan', async () => {
  await renderPlan({ routes: { 'GET /account': createAccount({ plan: 'none' }) } });

  await screen.findByRole('button', { name: 'Subscribe to Basic' });
  expect(screen.queryByRole('button', { name: /Buy 25 pages/ })).toBeNull();
});

test('a build without a store shows the balance and says that buying is unavailable', async () => {
  await renderPlan({ billing: createDeviceBilling(null) });

  expect(await screen.findByText('Buying isn’t available on this device')).toBeOnTheScreen();
  expect(screen.getByText('Basic plan')).toBeOnTheScreen();
});
