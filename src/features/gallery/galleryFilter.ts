import type { Creation } from '@/features/creations/types';

/** An absent field matches every creation. */
export type GalleryFilter = { childId?: string; type?: Creation['type'] };

export function filterCreations(creations: Creation[], { childId, type }: GalleryFilter) {
  return creations.filter(
    (creation) => (!childId || creation.childId === childId) && (!type || creation.type === type),
  );
}
