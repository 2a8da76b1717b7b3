import { unwrapResponse } from '@/core/api/errors';
import type { Api } from '@/core/api/useApi';

import type { ColoringEntry, ColoringStore, ServerVersion } from '../storage/ColoringStore';
import type { CreationPage } from '../types';

const toIsoDate = (time: number) => new Date(time).toISOString();

function parseVersion(updatedAt: string, replacedUpdatedAt?: string | null): ServerVersion {
  return {
    updatedAt: Date.parse(updatedAt),
    replacedUpdatedAt: replacedUpdatedAt ? Date.parse(replacedUpdatedAt) : null,
  };
}

/** Assumes that the server read its clock halfway through the request. */
export async function measureClockOffset(api: Api, store: ColoringStore): Promise<void> {
  const requestTime = Date.now();
  const { serverTime } = await unwrapResponse(api.GET('/health'));
  await store.saveClockOffset(Math.round(Date.parse(serverTime) - (requestTime + Date.now()) / 2));
}

export async function uploadColoring(api: Api, store: ColoringStore, entry: ColoringEntry) {
  const { creationId, pageRef, updatedAt, baseUpdatedAt } = entry;
  const operations = await store.readOperations(entry);
  const result = await unwrapResponse(
    api.PUT('/coloring/{creationId}', {
      params: { path: { creationId } },
      body: {
        pageRef,
        updatedAt: toIsoDate(updatedAt),
        baseUpdatedAt: baseUpdatedAt === null ? null : toIsoDate(baseUpdatedAt),
        state: { version: 1, operations },
      },
    }),
  );
  await store.recordUpload(entry, { ...result, updatedAt: Date.parse(result.updatedAt) });
}

/** Sends no request when the device has the page's latest coloring. */
export async function downloadColoring(
  api: Api,
  store: ColoringStore,
  creationId: string,
  page: CreationPage,
) {
  const { pageRef, coloringUpdatedAt, replacedColoringUpdatedAt } = page;
  const pageId = { creationId, pageRef };
  if (!coloringUpdatedAt) return;
  if (!store.needsDownload(pageId, parseVersion(coloringUpdatedAt, replacedColoringUpdatedAt)))
    return;

  const params = { path: { creationId }, query: { pageRef } };
  const [pageColoring] = await unwrapResponse(api.GET('/coloring/{creationId}', { params }));
  if (!pageColoring) return;
  const { state, updatedAt, replaced } = pageColoring;
  const coloring = {
    operations: state.operations,
    replacedOperations: replaced?.state.operations ?? null,
  };
  await store.saveDownload(pageId, coloring, parseVersion(updatedAt, replaced?.updatedAt));
}
