import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { FlatList, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import type { Size } from '@/core/geometry';

/** Half of the gap between two sheets. */
const SHEET_MARGIN = 6;

export interface PagerHandle {
  scrollToPage: (pageIndex: number) => void;
}

interface PagerProps {
  pageCount: number;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  renderPage: (pageIndex: number, size: Size) => ReactNode;
  ref: Ref<PagerHandle>;
}

function PageList({
  pageCount,
  pageIndex,
  onPageChange,
  renderPage,
  ref,
  size,
}: PagerProps & { size: Size }) {
  const list = useRef<FlatList<number>>(null);
  const [initialIndex] = useState(pageIndex);
  const { width, height } = size;
  const sheetSize = { width: width - 2 * SHEET_MARGIN, height };

  useImperativeHandle(ref, () => ({
    scrollToPage: (index) => list.current?.scrollToOffset({ offset: index * width }),
  }));

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    // During a rotation, the outgoing list reports offsets that belong to another width.
    if (Math.abs(nativeEvent.layoutMeasurement.width - width) > 1) return;
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
    const visibleIndex = Math.max(0, Math.min(pageCount - 1, nearestIndex));
    if (visibleIndex !== pageIndex) onPageChange(visibleIndex);
  }

  return (
    <FlatList
      ref={list}
      testID="book-pages"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={Array.from({ length: pageCount }, (_, index) => index)}
      keyExtractor={String}
      getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
      initialScrollIndex={initialIndex}
      initialNumToRender={2}
      windowSize={5}
      onScroll={handleScroll}
      scrollEventThrottle={32}
      renderItem={({ item: index }) => (
        <View aria-hidden={index !== pageIndex} className="items-center" style={size}>
          <View className="overflow-hidden rounded-card bg-white" style={sheetSize}>
            {renderPage(index, sheetSize)}
          </View>
        </View>
      )}
    />
  );
}

/** Sheets of paper that fill the parent and turn with a swipe. */
export function Pager(props: PagerProps) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="book-pager"
      className="flex-1"
      style={{ marginHorizontal: -SHEET_MARGIN }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers can report an empty layout.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {/* Every offset depends on the width, so a rotation starts a new list at the current page. */}
      {size && <PageList key={size.width} size={size} {...props} />}
    </View>
  );
}
