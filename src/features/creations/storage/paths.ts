import type { PageId } from '../types';

// Every path is relative to the account's directory.
export const CREATIONS_DIRECTORY = 'creations';
export const COLORING_INDEX_PATH = 'coloringIndex.json';

export function getCreationPath(creationId: string): string {
  return `${CREATIONS_DIRECTORY}/${creationId}`;
}

export function getServerFilePath(creationId: string, fileName: string): string {
  return `${getCreationPath(creationId)}/${fileName}`;
}

export function getPageDataPath(
  { creationId, pageRef }: PageId,
  kind: 'coloring' | 'replaced' | 'preview',
): string {
  return `${getCreationPath(creationId)}/${kind}-${pageRef}.json`;
}
