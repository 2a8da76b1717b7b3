import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { hasErrorCode, unwrapResponse } from '@/core/api/errors';
import type { Schemas } from '@/core/api/types';
import { useApi } from '@/core/api/useApi';
import { createQueryKey } from '@/core/query/queryKeys';
import { useAccountFiles } from '@/core/storage/accountFiles';
import { useChargingMutation } from '@/features/billing/useChargingMutation';
import { useAddCreation } from '@/features/creations/queries';
import { uploadPhoto } from '@/features/photos/uploadPhoto';

/** Previews are large, and only switching back and forth between options reuses them. */
const PREVIEW_CACHE_TIME_MS = 60_000;
const UPLOAD_QUERY_ROOT = 'photoUpload';

/** The same settings give the same page, in the preview and in the creation. */
export interface PageSettings {
  detailLevel: Schemas['DetailLevel'];
  options: Schemas['PhotoOptions'];
  seed: number;
}

/** A query, so that the upload retries, and waits for a connection. Its data is the photo's id. */
export function usePhotoUpload(uploadPath: string) {
  const api = useApi();
  const files = useAccountFiles();
  return useQuery({
    queryKey: createQueryKey(UPLOAD_QUERY_ROOT, uploadPath),
    queryFn: () => uploadPhoto(api, files, uploadPath),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** The server purges an unused upload after a day, and the device still has the file. */
function useUploadAgainIfPurged() {
  const queryClient = useQueryClient();
  return (error: unknown): never => {
    if (hasErrorCode(error, 'photoNotFound')) {
      void queryClient.resetQueries({ queryKey: createQueryKey(UPLOAD_QUERY_ROOT) });
    }
    throw error;
  };
}

export function usePagePreview(photoId: string | undefined, settings: PageSettings) {
  const api = useApi();
  const uploadAgainIfPurged = useUploadAgainIfPurged();
  const fetchPreview = (id: string) =>
    unwrapResponse(
      api.POST('/photos/{id}/preview', { params: { path: { id } }, body: settings }),
    ).catch(uploadAgainIfPurged);
  return useQuery({
    queryKey: createQueryKey('pagePreview', photoId, settings),
    queryFn: photoId ? () => fetchPreview(photoId) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: PREVIEW_CACHE_TIME_MS,
  });
}

export function useBackgrounds() {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey('backgrounds'),
    queryFn: () => unwrapResponse(api.GET('/backgrounds')),
    staleTime: Infinity,
  });
}

export function useCreatePhotoPage() {
  const api = useApi();
  const addCreation = useAddCreation();
  const uploadAgainIfPurged = useUploadAgainIfPurged();
  return useChargingMutation({
    sendRequest: (request: PageSettings & { childId: string; photoId: string }, header) =>
      unwrapResponse(
        api.POST('/creations', { params: { header }, body: { type: 'photoPage', ...request } }),
      ).catch(uploadAgainIfPurged),
    onSuccess: (creation) => addCreation(creation),
  });
}
