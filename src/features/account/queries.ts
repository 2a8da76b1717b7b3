import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { unwrapResponse } from '@/core/api/errors';
import type { Schemas } from '@/core/api/types';
import { useApi } from '@/core/api/useApi';
import { createQueryKey, PERSISTED_QUERY } from '@/core/query/queryKeys';

export type Account = Schemas['Account'];

export const accountQueryKey = createQueryKey('account');

export function useAccount() {
  const api = useApi();
  return useQuery({
    queryKey: accountQueryKey,
    queryFn: () => unwrapResponse(api.GET('/account')),
    meta: PERSISTED_QUERY,
  });
}

/** For the requests that answer with the changed account. */
export function useSetAccount() {
  const queryClient = useQueryClient();
  return useCallback(
    async (account: Account) => {
      await queryClient.cancelQueries({ queryKey: accountQueryKey });
      queryClient.setQueryData(accountQueryKey, account);
    },
    [queryClient],
  );
}
