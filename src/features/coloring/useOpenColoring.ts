import { useEffect, useState } from 'react';

import { useDeviceCopies } from '@/features/creations/deviceCopies';
import type { Coloring } from '@/features/creations/storage/ColoringStore';
import type { PageId } from '@/features/creations/types';

/** Reads a page's coloring once, and holds off downloads of it for as long as it is mounted. */
export function useOpenColoring(pageId: PageId) {
  const { colorings, sync } = useDeviceCopies();
  const [result, setResult] = useState<{ coloring?: Coloring; isError?: boolean }>({});

  useEffect(() => {
    colorings.openPage(pageId).then(
      (coloring) => setResult({ coloring }),
      () => setResult({ isError: true }),
    );
    return () => void colorings.closePage(pageId).then(() => sync.syncCopies());
  }, [colorings, sync, pageId]);

  return result;
}
