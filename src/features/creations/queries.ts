import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { hasErrorCode, unwrapResponse } from '@/core/api/errors';
import { useApi } from '@/core/api/useApi';
import { createQueryKey, PERSISTED_QUERY } from '@/core/query/queryKeys';
import { accountQueryKey } from '@/features/account/queries';

import { useDeviceCopies } from './deviceCopies';
import {
  applyChanges,
  EMPTY_CREATION_LIST,
  fetchChanges,
  type CreationList,
} from './sync/creationList';
import type { Creation } from './types';

export const creationsQueryKey = createQueryKey('creations');

/** One query holds every creation of the account, so that any filter works offline. */
export function useCreationsQueryOptions() {
  const api = useApi();
  const { colorings, pageFiles } = useDeviceCopies();
  return queryOptions({
    queryKey: creationsQueryKey,
    meta: PERSISTED_QUERY,
    // applyChanges already keeps the identity of unchanged items.
    structuralSharing: false,
    async queryFn({ client, signal }) {
      // Listed before the request, so that a creation made meanwhile is not taken for a deleted one.
      const storedIds = pageFiles.listCreationIds();
      const knownList = client.getQueryData<CreationList>(creationsQueryKey);
      const list = await fetchChanges(api, knownList ?? EMPTY_CREATION_LIST, signal);
      const serverIds = new Set(list.creations.map((creation) => creation.id));
      await colorings.deleteCreations(storedIds.filter((id) => !serverIds.has(id)));
      return list;
    },
  });
}

export function useCreations() {
  return useQuery({ ...useCreationsQueryOptions(), select: (list) => list.creations });
}

/** `creation` is undefined, and `isLoading` false, for a deleted or unknown id. */
export function useCreation(id: string) {
  const findCreation = (list?: CreationList) => list?.creations.find((item) => item.id === id);
  const query = useQuery({
    ...useCreationsQueryOptions(),
    select: findCreation,
    refetchOnMount: ({ state }) => (findCreation(state.data) ? false : 'always'),
  });
  const isLoading = !query.data && query.isFetching && !query.isFetchedAfterMount;
  return { creation: query.data, isLoading };
}

export function useLatestCreations(childId: string, count: number) {
  const { data, isLoading } = useCreations();
  const creations = useMemo(
    () => (data ?? []).filter((creation) => creation.childId === childId).slice(0, count),
    [data, childId, count],
  );
  return { creations, isLoading };
}

export function useSyncCreations() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: creationsQueryKey });
}

/** Applies a change that the server confirmed, ahead of the refetch that would report it. */
function useUpdateCreations() {
  const queryClient = useQueryClient();
  return async (update: (creations: Creation[]) => Creation[]) => {
    await queryClient.cancelQueries({ queryKey: creationsQueryKey });
    queryClient.setQueryData<CreationList>(creationsQueryKey, (list = EMPTY_CREATION_LIST) => ({
      ...list,
      creations: update(list.creations),
    }));
    void queryClient.invalidateQueries({ queryKey: creationsQueryKey });
    void queryClient.invalidateQueries({ queryKey: accountQueryKey });
  };
}

/** Adds the creation that a request returned, unless the change feed delivered it first. */
export function useAddCreation() {
  const updateCreations = useUpdateCreations();
  return (creation: Creation) =>
    updateCreations((creations) =>
      creations.some(({ id }) => id === creation.id)
        ? creations
        : applyChanges(creations, [creation], []),
    );
}

export function useDeleteCreations() {
  const api = useApi();
  const { colorings } = useDeviceCopies();
  const updateCreations = useUpdateCreations();

  async function deleteCreation(id: string) {
    try {
      await unwrapResponse(api.DELETE('/creations/{id}', { params: { path: { id } } }));
    } catch (error) {
      if (!hasErrorCode(error, 'notFound')) throw error;
    }
  }

  return useMutation({
    async mutationFn(ids: string[]) {
      const deletedIds: string[] = [];
      try {
        for (const id of ids) {
          await deleteCreation(id);
          deletedIds.push(id);
        }
      } finally {
        await colorings.deleteCreations(deletedIds);
        await updateCreations((creations) => applyChanges(creations, [], deletedIds));
      }
    },
  });
}
