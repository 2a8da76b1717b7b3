import { router, useIsFocused, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useFormDraft } from '@/features/children/form/formDraft';
import { useChildren } from '@/features/children/queries';
import { useIsPickerOpen } from '@/features/photo-page/usePagePhotoPicker';

/** Add Child when there is no profile, or else the screen whose photo pick a restart interrupted. */
function useStartupHref(): Href | undefined {
  const { data: children } = useChildren();
  const [formDraft] = useFormDraft();
  const [isPickerOpen] = useIsPickerOpen();

  if (children?.length === 0 || (formDraft && !formDraft.child.id)) return '/children/new';
  const editedChild = children?.find(({ id }) => id === formDraft?.child.id);
  if (editedChild) return `/children/${editedChild.id}`;
  return isPickerOpen ? '/photo-page' : undefined;
}

/** Navigates once per start, when the profiles have loaded. */
export function useStartupNavigation(): void {
  const { data: children } = useChildren();
  const href = useStartupHref();
  const isFocused = useIsFocused();
  const hasRun = useRef(false);

  useEffect(() => {
    if (!children || hasRun.current) return;
    hasRun.current = true;
    // The parent may have opened another screen while the profiles were loading.
    if (isFocused && href) router.navigate(href);
  }, [children, href, isFocused]);
}
