import { useQuery, type Query } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';

import { createQueryKey } from '@/core/query/queryKeys';
import { renderPageDataUri } from '@/features/coloring/rendering/drawing';

import { useDeviceCopies } from './deviceCopies';
import { getPageKey } from './storage/ColoringStore';
import type { CreationPage } from './types';

const LONG_SIDE_PIXELS = { thumbnail: 560, full: 1600 };
const RETRY_INTERVAL_MS = 15_000;

/** These queries read files, and reach the server only for a file that is still missing. */
const DEVICE_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 60_000,
  retry: false,
  refetchOnReconnect: true,
  refetchInterval: ({ state }: { state: { status: string } }) =>
    state.status === 'error' ? RETRY_INTERVAL_MS : false,
} as const;

/** The revision of the page's coloring, or null while the page is blank. */
function useColoringRevision(creationId: string, pageRef: string): number | null {
  const { colorings } = useDeviceCopies();
  return useStore(colorings.index, ({ entries }) => {
    const entry = entries[getPageKey({ creationId, pageRef })];
    return entry?.hasOperations ? entry.revision : null;
  });
}

export function usePageDocument(creationId: string, page: CreationPage) {
  const { pageFiles } = useDeviceCopies();
  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: createQueryKey('pageDocument', creationId, page.pageFile),
    queryFn: () => pageFiles.loadDocument(creationId, page),
  });
}

/** The URI of a picture of the page. */
export function usePageImage(
  creationId: string,
  page: CreationPage,
  { size, isColored }: { size: keyof typeof LONG_SIDE_PIXELS; isColored: boolean },
) {
  const { colorings, pageFiles } = useDeviceCopies();
  const pageId = { creationId, pageRef: page.pageRef };
  const pageKey = getPageKey(pageId);
  const coloringRevision = useColoringRevision(creationId, page.pageRef);
  const revision = isColored ? coloringRevision : null;

  async function renderPage() {
    const document = await pageFiles.loadDocument(creationId, page);
    const operations = revision === null ? [] : await colorings.readOperations(pageId);
    return renderPageDataUri(document, operations, LONG_SIDE_PIXELS[size]);
  }

  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: createQueryKey('pageImage', pageKey, size, revision),
    // Screens under the canvas would otherwise redraw the page at every autosave.
    enabled: useIsFocused(),
    placeholderData: (previousUri, previousQuery?: Pick<Query, 'queryKey'>) =>
      previousQuery?.queryKey[1] === pageKey ? previousUri : undefined,
    queryFn() {
      if (size === 'full') return renderPage();
      if (revision === null) return pageFiles.loadThumbnailUri(creationId, page);
      return pageFiles.loadPreviewUri(pageId, revision, renderPage);
    },
  });
}
