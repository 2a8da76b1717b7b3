import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse } from '@/core/api/errors';
import type { Schemas } from '@/core/api/types';
import { useApi } from '@/core/api/useApi';
import { createQueryKey, PERSISTED_QUERY } from '@/core/query/queryKeys';

export type Child = Schemas['Child'];

export const childrenQueryKey = createQueryKey('children');

export function useChildren() {
  const api = useApi();
  return useQuery({
    queryKey: childrenQueryKey,
    queryFn: () => unwrapResponse(api.GET('/children')),
    meta: PERSISTED_QUERY,
  });
}

export function useDeleteChild() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(api.DELETE('/children/{id}', { params: { path: { id } } })),
    onSuccess(_data, id) {
      queryClient.setQueryData<Child[]>(childrenQueryKey, (children) =>
        children?.filter((child) => child.id !== id),
      );
    },
  });
}
