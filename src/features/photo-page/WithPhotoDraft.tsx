import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { usePhotoDraft, type PhotoDraft } from './usePhotoDraft';

/** For the steps after the first. Without a photo, they return to it. */
export function WithPhotoDraft({ children }: { children: (draft: PhotoDraft) => ReactNode }) {
  const { draft } = usePhotoDraft();
  return draft ? children(draft) : <Redirect href="/photo-page" />;
}
