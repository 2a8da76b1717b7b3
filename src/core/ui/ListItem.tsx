import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';
import { colors, useLayout } from './theme';

interface ListItemProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Shown in place of `icon`. */
  picture?: ReactNode;
  isDestructive?: boolean;
  onPress: () => void;
}

export function ListItem({
  label,
  description,
  icon: Icon,
  picture,
  isDestructive = false,
  onPress,
}: ListItemProps) {
  const { hasLargeText } = useLayout();
  const maxLineCount = hasLargeText ? 4 : 2;
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={description}
      onPress={onPress}
      className="min-h-[60px] flex-row items-center gap-3 rounded-card border-control border-divider bg-white px-3 py-2 active:bg-rail"
    >
      {picture}
      {Icon && !hasLargeText && (
        <View
          className={`size-10 items-center justify-center rounded-tool ${isDestructive ? 'bg-error-fill' : 'bg-pink-tint'}`}
        >
          <Icon size={20} strokeWidth={2.5} color={isDestructive ? colors.error : colors.accent} />
        </View>
      )}
      <View className="flex-1">
        <Text
          variant="heading"
          color={isDestructive ? 'error' : 'ink'}
          numberOfLines={maxLineCount}
        >
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="muted" numberOfLines={maxLineCount}>
            {description}
          </Text>
        ) : null}
      </View>
      <ChevronRight size={20} strokeWidth={2.5} color={colors['input-border']} />
    </Pressable>
  );
}
