import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { IconButton } from '@/core/ui/IconButton';

/** Less hidden content than this, in points, is only the padding under the last line. */
const MIN_HIDDEN_HEIGHT = 24;
/** Of the sheet's height. The rest repeats, so that the reader finds their line again. */
const SCROLL_STEP_FRACTION = 0.7;

interface ScrollingSheetProps extends Pick<ScrollViewProps, 'contentContainerStyle' | 'children'> {
  height: number;
}

/** Scrolls, and shows a button while text continues below, which a cut between two lines hides. */
export function ScrollingSheet({ height, ...scrollProps }: ScrollingSheetProps) {
  const scrollView = useRef<ScrollView>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);

  return (
    <>
      <ScrollView
        ref={scrollView}
        onContentSizeChange={(_, nextHeight) => setContentHeight(nextHeight)}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
        scrollEventThrottle={64}
        {...scrollProps}
      />
      {contentHeight - offset - height > MIN_HIDDEN_HEIGHT && (
        <View className="absolute bottom-1 right-1">
          <IconButton
            icon={ChevronDown}
            accessibilityLabel="Keep reading"
            color="accent"
            onPress={() =>
              scrollView.current?.scrollTo({ y: offset + height * SCROLL_STEP_FRACTION })
            }
          />
        </View>
      )}
    </>
  );
}
