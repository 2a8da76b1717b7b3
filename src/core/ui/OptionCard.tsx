import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';
import { colors, shadows } from './theme';

interface OptionCardProps extends PropsWithChildren {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  className?: string;
}

/** A picture, given as `children`, above a label. */
export function OptionCard({
  label,
  description,
  isSelected,
  onPress,
  className = '',
  children,
}: OptionCardProps) {
  const stateClasses = isSelected
    ? 'border-selected-border bg-selected-fill'
    : 'border-divider bg-white';
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={`items-center gap-1 rounded-card border-card px-1 py-2 active:opacity-75 ${stateClasses} ${className}`}
      style={isSelected ? { boxShadow: shadows.selected } : undefined}
    >
      {children}
      <Text variant="label" color={isSelected ? 'accent' : 'ink'} className="text-center">
        {label}
      </Text>
      {description !== undefined && (
        <Text variant="caption" color="muted" className="-mt-1 text-center">
          {description}
        </Text>
      )}
      {isSelected && (
        <View className="absolute right-1 top-1 size-6 items-center justify-center rounded-full border-control border-white bg-primary">
          <Check size={13} strokeWidth={4} color={colors.white} />
        </View>
      )}
    </Pressable>
  );
}
