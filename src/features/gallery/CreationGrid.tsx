import { memo, useState, type ReactElement } from 'react';
import { FlatList, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/core/ui/theme';
import { CreationCard } from '@/features/creations/CreationCard';
import { useSyncCreations } from '@/features/creations/queries';
import type { Creation } from '@/features/creations/types';

/** Items are handed to the list in pages of this size, as the user scrolls. */
const PAGE_SIZE = 48;
const INITIAL_ROW_COUNT = 4;
const GAP = 12;

interface CellProps {
  creation: Creation;
  columnCount: number;
  isSelected: boolean | undefined;
  onToggle: (id: string) => void;
}

const Cell = memo(function Cell({ creation, columnCount, isSelected, onToggle }: CellProps) {
  const toggleSelection = () => onToggle(creation.id);
  return (
    <View style={{ width: `${100 / columnCount}%`, padding: GAP / 2 }}>
      <CreationCard
        creation={creation}
        showsChild
        isSelected={isSelected}
        onPress={isSelected === undefined ? undefined : toggleSelection}
        onLongPress={toggleSelection}
      />
    </View>
  );
});

interface CreationGridProps extends Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  creations: Creation[];
  selectedIds: ReadonlySet<string> | null;
  onToggle: (id: string) => void;
  header: ReactElement;
}

export function CreationGrid({
  creations,
  selectedIds,
  onToggle,
  header,
  ...scrollProps
}: CreationGridProps) {
  const { isTablet, hasLargeText, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const syncCreations = useSyncCreations();
  const [itemCount, setItemCount] = useState(PAGE_SIZE);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const columnCount = (isTablet ? 3 : 2) - (hasLargeText ? 1 : 0);
  // The list scrolls through the screen's bottom padding, to its edge or to the selection bar.
  const bottomPadding = 16 + (selectedIds ? 0 : insets.bottom);

  async function refreshCreations() {
    setIsRefreshing(true);
    await syncCreations();
    setIsRefreshing(false);
  }

  return (
    <View className="flex-1" style={{ marginHorizontal: -gutter, marginBottom: -bottomPadding }}>
      <FlatList
        // FlatList cannot change numColumns in place.
        key={columnCount}
        numColumns={columnCount}
        data={creations.slice(0, itemCount)}
        renderItem={({ item }) => (
          <Cell
            creation={item}
            columnCount={columnCount}
            isSelected={selectedIds?.has(item.id)}
            onToggle={onToggle}
          />
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={5}
        onEndReached={() =>
          setItemCount(Math.max(itemCount, Math.min(itemCount + PAGE_SIZE, creations.length)))
        }
        refreshing={isRefreshing}
        onRefresh={() => void refreshCreations()}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={{ paddingHorizontal: GAP / 2, paddingBottom: GAP / 2 }}
        contentContainerStyle={{
          paddingHorizontal: gutter - GAP / 2,
          paddingBottom: bottomPadding,
        }}
        {...scrollProps}
      />
    </View>
  );
}
