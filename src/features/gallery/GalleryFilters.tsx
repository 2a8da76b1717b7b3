import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Shapes from 'lucide-react-native/icons/shapes';
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/core/ui/Chip';
import { useLayout } from '@/core/ui/theme';
import { useChildren } from '@/features/children/queries';

import type { GalleryFilter } from './galleryFilter';

const TYPE_OPTIONS = [
  { type: undefined, label: 'All', icon: undefined },
  { type: 'photoPage', label: 'Photos', icon: Camera },
  { type: 'storyBook', label: 'Books', icon: BookOpen },
  { type: 'learnPage', label: 'Learn', icon: Shapes },
] as const;

/** Of the window. A longer name is shortened, so that the chips after it can be seen. */
const MAX_NAME_WIDTH_FRACTION = 0.42;

function ChipRow({ label, children }: PropsWithChildren<{ label: string }>) {
  const { gutter } = useLayout();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={{ gap: 6, paddingHorizontal: gutter }}
    >
      {children}
    </ScrollView>
  );
}

interface GalleryFiltersProps {
  filter: GalleryFilter;
  onChange: (filter: GalleryFilter) => void;
}

export function GalleryFilters({ filter, onChange }: GalleryFiltersProps) {
  const { data: children = [] } = useChildren();
  const { width, hasLargeText } = useLayout();
  return (
    <View className="gap-2">
      {children.length > 1 && (
        <ChipRow label="Child">
          {[{ id: undefined, name: 'Everyone' }, ...children].map(({ id, name }) => (
            <View
              key={id ?? name}
              style={{ maxWidth: hasLargeText ? width : width * MAX_NAME_WIDTH_FRACTION }}
            >
              <Chip
                label={name}
                isSelected={filter.childId === id}
                onPress={() => onChange({ ...filter, childId: id })}
              />
            </View>
          ))}
        </ChipRow>
      )}
      <ChipRow label="Type">
        {TYPE_OPTIONS.map(({ type, label, icon }) => (
          <Chip
            key={label}
            label={label}
            icon={icon}
            isSelected={filter.type === type}
            onPress={() => onChange({ ...filter, type })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
