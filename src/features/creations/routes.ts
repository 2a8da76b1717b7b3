import type { Creation } from './types';

export function getCreationHref({ id, type, status }: Creation) {
  const isReadyBook = type === 'storyBook' && status === 'ready';
  return { pathname: isReadyBook ? '/books/[id]' : '/creations/[id]', params: { id } } as const;
}

export function getColoringHref(creationId: string, pageRef: string) {
  return { pathname: '/color/[id]', params: { id: creationId, pageRef } } as const;
}
