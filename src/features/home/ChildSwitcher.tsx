import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { Pressable, ScrollView, View } from 'react-native';

import { IconButton } from '@/core/ui/IconButton';
import { Text } from '@/core/ui/Text';
import { colors, useLayout } from '@/core/ui/theme';
import { Avatar } from '@/features/children/Avatar';
import type { Child } from '@/features/children/queries';
import { useSelectedChild } from '@/features/children/useSelectedChild';

/** Tapping a child selects them; tapping the selected child opens their profile. */
export function ChildSwitcher({ profiles }: { profiles: Child[] }) {
  const { child: selectedChild, selectChild } = useSelectedChild();
  const { gutter } = useLayout();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -gutter, flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: gutter, gap: 8, alignItems: 'center' }}
    >
      {profiles.map(({ id, name, age, avatarPhotoId }) => {
        const isSelected = id === selectedChild?.id;
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={isSelected ? `Edit ${name}’s profile` : `Switch to ${name}`}
            onPress={() => (isSelected ? router.navigate(`/children/${id}`) : selectChild(id))}
            className={`max-w-[190px] flex-row items-center gap-2 rounded-full border-control py-1 pl-1 pr-4 active:opacity-75 ${isSelected ? 'border-selected-border bg-white' : 'border-white bg-white/60'}`}
          >
            <Avatar name={name} photoId={avatarPhotoId} size={42} />
            <View className="shrink">
              <Text variant="label" color={isSelected ? 'accent' : 'label'} numberOfLines={1}>
                {name}
              </Text>
              <Text variant="caption" color="label" className="-mt-1">
                Age {age}
              </Text>
            </View>
            {isSelected && (
              <View>
                <Pencil size={15} strokeWidth={2.5} color={colors.muted} />
              </View>
            )}
          </Pressable>
        );
      })}
      <IconButton
        icon={Plus}
        accessibilityLabel="Add a child"
        onPress={() => router.navigate('/children/new')}
      />
    </ScrollView>
  );
}
