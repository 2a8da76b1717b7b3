import { unwrapResponse } from '@/core/api/errors';
import type { Api } from '@/core/api/useApi';

import type { Creation } from '../types';

/** All of an account's creations, newest first, as of `cursor` in the server's change feed. */
export type CreationList = { creations: Creation[]; cursor?: number };

export const EMPTY_CREATION_LIST: CreationList = { creations: [] };

/** Unchanged creations keep their identity, and so does the array when nothing changed. */
export function applyChanges(
  creations: Creation[],
  changedCreations: Creation[],
  deletedIds: string[],
): Creation[] {
  const obsoleteIds = new Set([...deletedIds, ...changedCreations.map(({ id }) => id)]);
  if (obsoleteIds.size === 0) return creations;
  return [...changedCreations, ...creations.filter(({ id }) => !obsoleteIds.has(id))].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/** Returns `list` with every change that followed its cursor. */
export async function fetchChanges(
  api: Api,
  list: CreationList,
  signal?: AbortSignal,
): Promise<CreationList> {
  const query = { cursor: list.cursor };
  const changes = await unwrapResponse(api.GET('/changes', { params: { query }, signal }));
  const creations = applyChanges(list.creations, changes.creations, changes.deletedCreationIds);
  const updatedList = { creations, cursor: changes.cursor };
  return changes.hasMore ? fetchChanges(api, updatedList, signal) : updatedList;
}
