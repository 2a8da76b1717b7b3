import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse } from '@/core/api/errors';
import type { Schemas } from '@/core/api/types';
import { useApi } from '@/core/api/useApi';
import { createQueryKey, PERSISTED_QUERY } from '@/core/query/queryKeys';
import { accountQueryKey } from '@/features/account/queries';
import { useChargingMutation } from '@/features/billing/useChargingMutation';
import { isInProgress } from '@/features/creations/creationText';
import { useAddCreation } from '@/features/creations/queries';

export type StoryRequest = Schemas['StoryRequest'];
export type StoryRequestInput = Schemas['StoryRequestInput'];
export type PromptReview = Schemas['PromptReview'];
export type Theme = Schemas['Theme'];

/** Server events refresh a request sooner. Polling covers a broken event stream. */
const POLL_INTERVAL_MS = 2_000;
const STORIES_ROOT = 'stories';

const openRequestsQueryKey = createQueryKey(STORIES_ROOT, 'open');
const createRequestQueryKey = (id: string) => createQueryKey(STORIES_ROOT, 'request', id);

export function useThemes() {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey('themes'),
    queryFn: () => unwrapResponse(api.GET('/themes')),
    meta: PERSISTED_QUERY,
  });
}

export function useRecentPrompts(childId: string) {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey(STORIES_ROOT, 'recentPrompts', childId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/children/{id}/recent-prompts', { params: { path: { id: childId } } }),
      ),
  });
}

/** The free check of an idea. The previous review stays while the next one loads. */
export function usePromptReview(body: StoryRequestInput, isEnabled: boolean) {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey('promptReview', body),
    queryFn: () => unwrapResponse(api.POST('/stories/check', { body })),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}

/** The requests whose outline has not been chosen, of one child or of all. */
export function useOpenStoryRequests(childId?: string): StoryRequest[] {
  const api = useApi();
  const { data: requests = [] } = useQuery({
    queryKey: openRequestsQueryKey,
    queryFn: () => unwrapResponse(api.GET('/stories')),
    refetchInterval: ({ state }) => (state.data?.some(isInProgress) ? POLL_INTERVAL_MS : false),
  });
  return requests.filter((request) => childId === undefined || request.childId === childId);
}

export function useStoryRequest(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: createRequestQueryKey(id),
    queryFn: () => unwrapResponse(api.GET('/stories/{id}', { params: { path: { id } } })),
    refetchInterval: ({ state }) =>
      state.data && isInProgress(state.data) && !state.error ? POLL_INTERVAL_MS : false,
  });
}

/** The mutation callbacks that show a started request without waiting for a refetch. */
function useRequestCallbacks() {
  const queryClient = useQueryClient();
  return {
    onSuccess: (request: StoryRequest) =>
      void queryClient.setQueryData(createRequestQueryKey(request.id), request),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: createQueryKey(STORIES_ROOT) }),
  };
}

export function useCreateStory() {
  const api = useApi();
  return useChargingMutation({
    sendRequest: (body: StoryRequestInput, header) =>
      unwrapResponse(api.POST('/stories', { params: { header }, body })),
    ...useRequestCallbacks(),
  });
}

export function useRetryStory() {
  const api = useApi();
  return useChargingMutation({
    sendRequest: ({ id }: StoryRequest, header) =>
      unwrapResponse(api.POST('/stories/{id}/retry', { params: { path: { id }, header } })),
    ...useRequestCallbacks(),
  });
}

/** Afterward the request has a `creationId`, also if another device chose first. */
export function useChooseOutline(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const addCreation = useAddCreation();
  return useMutation({
    mutationFn: (index: number) =>
      unwrapResponse(
        api.POST('/stories/{id}/choose', { params: { path: { id } }, body: { index } }),
      ),
    async onSuccess(creation, chosenIndex) {
      await addCreation(creation);
      queryClient.setQueryData<StoryRequest>(
        createRequestQueryKey(id),
        (request) => request && { ...request, chosenIndex, creationId: creation.id },
      );
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: createQueryKey(STORIES_ROOT) }),
  });
}

export function useDeleteStoryRequest(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/stories/{id}', { params: { path: { id } } })),
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: accountQueryKey });
      void queryClient.invalidateQueries({ queryKey: openRequestsQueryKey });
    },
  });
}
