import type { DeviceCopies } from '@/features/creations/deviceCopies';
import type { Creation } from '@/features/creations/types';

import { selectStoryFontSize, type Sheet } from './documentHtml';

/** Returns one sheet for each page of `creation`, with its coloring. */
export function loadSheets(
  { pageFiles, colorings }: Pick<DeviceCopies, 'pageFiles' | 'colorings'>,
  creation: Creation,
): Promise<Sheet[]> {
  const fontSize = selectStoryFontSize(creation.pages.map((page) => page.text ?? ''));
  return Promise.all(
    creation.pages.map(async (page, index): Promise<Sheet> => {
      const pageId = { creationId: creation.id, pageRef: page.pageRef };
      const picture = {
        page: await pageFiles.loadDocument(creation.id, page),
        operations: await colorings.readOperations(pageId),
      };
      if (creation.type !== 'storyBook') return picture;
      const story = { text: page.text ?? '', pageNumber: index + 1, fontSize };
      return { ...picture, story, title: index === 0 ? creation.title : null };
    }),
  );
}
