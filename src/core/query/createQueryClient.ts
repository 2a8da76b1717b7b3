import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from '../api/errors';

const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 15_000,
        // Persisted data must stay in memory, or the next write would drop it from the device.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // A paused mutation would spend a credit at some later, unexpected time.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
