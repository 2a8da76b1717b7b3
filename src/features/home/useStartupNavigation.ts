import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useChildren } from '@/features/children/queries';
import { useIsPickerOpen } from '@/features/photo-page/usePagePhotoPicker';

/** Once per start: opens Add Child when there is no profile, or resumes an interrupted photo pick. */
export function useStartupNavigation(): void {
  const { data: children } = useChildren();
  const [isPickerOpen] = useIsPickerOpen();
  const isFocused = useIsFocused();
  const hasRun = useRef(false);

  useEffect(() => {
    if (!children || hasRun.current) return;
    hasRun.current = true;
    // The parent may have opened another screen while the profiles were loading.
    if (!isFocused) return;
    if (children.length === 0) router.navigate('/children/new');
    else if (isPickerOpen) router.navigate('/photo-page');
  }, [children, isPickerOpen, isFocused]);
}
