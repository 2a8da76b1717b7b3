import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useChildren } from '@/features/children/queries';
import { useIsPickerOpen } from '@/features/photo-page/usePagePhotoPicker';

/** Once per start: opens Add Child when there is no profile, or resumes an interrupted photo pick. */
export function useStartupNavigation(): void {
  const { data: children } = useChildren();
  const [isPickerOpen] = useIsPickerOpen();
  const hasNavigated = useRef(false);

  useEffect(() => {
    if (!children || hasNavigated.current) return;
    hasNavigated.current = true;
    if (children.length === 0) router.push('/children/new');
    else if (isPickerOpen) router.push('/photo-page');
  }, [children, isPickerOpen]);
}
