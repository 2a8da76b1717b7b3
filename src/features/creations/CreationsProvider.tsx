import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, type PropsWithChildren } from 'react';

import { useApi } from '@/core/api/useApi';
import { useIsOnline } from '@/core/connectivity/connectivityStore';
import { createQueryKey } from '@/core/query/queryKeys';
import { useServices } from '@/core/services/services';
import { useSession } from '@/core/session/sessionStore';
import { useAccountFiles } from '@/core/storage/accountFiles';
import { accountQueryKey } from '@/features/account/queries';

import { isInProgress } from './creationText';
import { createDeviceCopies, DeviceCopiesContext, useDeviceCopies } from './deviceCopies';
import { creationsQueryKey, useCreationsQueryOptions } from './queries';
import { useServerEvents } from './sync/useServerEvents';

/** Polling is the fallback for the event stream, and also repeats failed transfers. */
const IN_PROGRESS_POLL_INTERVAL_MS = 3000;
const IDLE_POLL_INTERVAL_MS = 30_000;

const LIVE_QUERY_KEYS = [creationsQueryKey, accountQueryKey, createQueryKey('stories')];

function BackgroundSync() {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { sync } = useDeviceCopies();
  const { data: list, dataUpdatedAt } = useQuery({
    ...useCreationsQueryOptions(),
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    refetchInterval: ({ state }) =>
      state.data?.creations.some(isInProgress)
        ? IN_PROGRESS_POLL_INTERVAL_MS
        : IDLE_POLL_INTERVAL_MS,
  });
  const creations = list?.creations;
  const failedCount = creations?.filter(({ status }) => status === 'failed').length ?? 0;

  useServerEvents(() => {
    LIVE_QUERY_KEYS.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
  });

  useEffect(() => {
    sync.start();
    return () => void sync.stop();
  }, [sync]);

  useEffect(() => {
    if (isOnline) void sync.syncClock();
  }, [sync, isOnline]);

  useEffect(() => {
    if (isOnline) void sync.syncCopies(creations);
  }, [sync, isOnline, creations, dataUpdatedAt]);

  // A failure refunds a credit.
  useEffect(() => {
    if (failedCount > 0) void queryClient.invalidateQueries({ queryKey: accountQueryKey });
  }, [queryClient, failedCount]);

  return null;
}

/** Keeps the signed-in account's creations and colorings on the device, and in sync. */
export function CreationsProvider({ children }: PropsWithChildren) {
  const api = useApi();
  const files = useAccountFiles();
  const { serverUrl } = useServices();
  const { token } = useSession();
  const deviceCopies = useMemo(
    () => createDeviceCopies({ api, files, serverUrl, token }),
    [api, files, serverUrl, token],
  );

  return (
    <DeviceCopiesContext value={deviceCopies}>
      <BackgroundSync />
      {children}
    </DeviceCopiesContext>
  );
}
