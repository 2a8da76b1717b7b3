import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** The padding above a screen's content, which can scroll away before anything is covered. */
export const CONTENT_TOP_PADDING = 4;

/** Whether the scroll view that receives `scrollProps` has moved content past its top edge. */
export function useIsScrolled() {
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollProps = {
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > CONTENT_TOP_PADDING),
    scrollEventThrottle: 16,
  } satisfies ScrollViewProps;
  return { isScrolled, scrollProps };
}
