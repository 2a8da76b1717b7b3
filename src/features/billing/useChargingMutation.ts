import { useMutation, useQueryClient, type UseMutationOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { accountQueryKey } from '@/features/account/queries';

interface ChargingOptions<Variables, Result> extends Omit<
  UseMutationOptions<Result, Error, Variables>,
  'mutationFn'
> {
  sendRequest: (variables: Variables, header: { 'Idempotency-Key': string }) => Promise<Result>;
}

/**
 * A request that may spend a credit. The same variables get the same idempotency key until they
 * succeed, so repeating a request whose response was lost charges once.
 */
export function useChargingMutation<Variables, Result>({
  sendRequest,
  ...options
}: ChargingOptions<Variables, Result>) {
  const queryClient = useQueryClient();
  const unconfirmedRequest = useRef<{ json: string; key: string }>(undefined);

  return useMutation({
    ...options,
    async mutationFn(variables: Variables) {
      const json = JSON.stringify(variables);
      const previous = unconfirmedRequest.current;
      const key = previous?.json === json ? previous.key : randomUUID();
      unconfirmedRequest.current = { json, key };
      try {
        const result = await sendRequest(variables, { 'Idempotency-Key': key });
        unconfirmedRequest.current = undefined;
        return result;
      } finally {
        void queryClient.invalidateQueries({ queryKey: accountQueryKey });
      }
    },
  });
}
