import { View } from 'react-native';
import { create, useStore } from 'zustand';

import { Button } from '@/core/ui/Button';
import { Text } from '@/core/ui/Text';

import type { FakeBilling, StoreOutcome } from './fakeBilling';

interface OutcomeRequest {
  productId: string;
  resolve: (outcome: StoreOutcome) => void;
}

const OUTCOMES: StoreOutcome[] = ['success', 'cancelled', 'pending', 'failed'];

const useOutcomeRequest = create<{ request: OutcomeRequest | null }>(() => ({ request: null }));

export function askStoreOutcome(productId: string): Promise<StoreOutcome> {
  return new Promise((resolve) => useOutcomeRequest.setState({ request: { productId, resolve } }));
}

/** Stands in for the store's payment sheet, and lets a tester approve a pending purchase. */
export function FakeStoreSheet({ billing }: { billing: FakeBilling }) {
  const request = useOutcomeRequest((state) => state.request);
  const pendingProductId = useStore(billing.store, (state) => state.pendingProductId);
  if (!request && !pendingProductId) return null;

  function selectOutcome(outcome: StoreOutcome) {
    request?.resolve(outcome);
    useOutcomeRequest.setState({ request: null });
  }

  return (
    <View className="absolute inset-x-0 bottom-0 gap-2 rounded-t-card bg-toast p-4 pb-8">
      <Text variant="heading" color="white">
        Test store: {request?.productId ?? pendingProductId}
      </Text>
      {request ? (
        OUTCOMES.map((outcome) => (
          <Button
            key={outcome}
            label={outcome}
            variant="outline"
            onPress={() => selectOutcome(outcome)}
          />
        ))
      ) : (
        <Button
          label="Complete pending purchase"
          variant="outline"
          onPress={billing.completePendingPurchase}
        />
      )}
    </View>
  );
}
