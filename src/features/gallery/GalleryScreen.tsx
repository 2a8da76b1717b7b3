import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/core/text';
import type { HeaderProps } from '@/core/ui/Header';
import { IconButton } from '@/core/ui/IconButton';
import { OfflineBanner } from '@/core/ui/OfflineBanner';
import { QueryFallback } from '@/core/ui/QueryFallback';
import { Screen } from '@/core/ui/Screen';
import { useIsScrolled } from '@/core/ui/useIsScrolled';
import { useChildren } from '@/features/children/queries';
import { useCreations } from '@/features/creations/queries';
import type { Creation } from '@/features/creations/types';
import { OpenStoryRequests } from '@/features/storybook/OpenStoryRequests';
import { useOpenStoryRequests } from '@/features/storybook/queries';

import { CreationGrid } from './CreationGrid';
import { GalleryEmptyState } from './GalleryEmptyState';
import { filterCreations, type GalleryFilter } from './galleryFilter';
import { GalleryFilters } from './GalleryFilters';
import { SelectionActions } from './SelectionActions';
import { useSelection } from './useSelection';

const TITLE = 'My Gallery';

function Gallery({ allCreations }: { allCreations: Creation[] }) {
  const [filter, setFilter] = useState<GalleryFilter>({});
  const { data: children } = useChildren();
  // The chosen child was deleted, possibly on another device.
  if (filter.childId && !children?.some(({ id }) => id === filter.childId)) {
    setFilter({ type: filter.type });
  }
  const { selectedIds, toggleId, startSelection, endSelection } = useSelection();
  const { isScrolled, scrollProps } = useIsScrolled();
  const creations = useMemo(() => filterCreations(allCreations, filter), [allCreations, filter]);
  const selectedCreations = allCreations.filter(({ id }) => selectedIds?.has(id));
  const storyRequests = useOpenStoryRequests(filter.childId);
  const showsStoryRequests =
    storyRequests.length > 0 && (filter.type ?? 'storyBook') === 'storyBook';

  const header: HeaderProps = selectedIds
    ? {
        title: `${selectedCreations.length} selected`,
        onBack: null,
        action: <IconButton icon={X} accessibilityLabel="Stop selecting" onPress={endSelection} />,
      }
    : {
        title: TITLE,
        subtitle: creations.length > 0 ? formatCount(creations.length, 'creation') : undefined,
        action: creations.length > 0 && (
          <IconButton icon={ListChecks} accessibilityLabel="Select" onPress={startSelection} />
        ),
      };

  const listHeader = (
    <View className="gap-3">
      <OfflineBanner />
      {allCreations.length > 0 && <GalleryFilters filter={filter} onChange={setFilter} />}
      {showsStoryRequests && (
        <View style={{ pointerEvents: selectedIds ? 'none' : 'auto' }}>
          <OpenStoryRequests childId={filter.childId} />
        </View>
      )}
      {creations.length === 0 && !showsStoryRequests && <GalleryEmptyState filter={filter} />}
    </View>
  );

  return (
    <Screen
      header={header}
      isScrollable={false}
      isContentScrolled={isScrolled}
      footer={
        selectedIds && <SelectionActions creations={selectedCreations} onDeleted={endSelection} />
      }
    >
      <CreationGrid
        creations={creations}
        selectedIds={selectedIds}
        onToggle={toggleId}
        header={listHeader}
        {...scrollProps}
      />
    </Screen>
  );
}

export function GalleryScreen() {
  const query = useCreations();
  if (query.data) return <Gallery allCreations={query.data} />;
  return (
    <Screen header={{ title: TITLE }}>
      <QueryFallback query={query} loadingMessage="Opening the gallery…" />
    </Screen>
  );
}
