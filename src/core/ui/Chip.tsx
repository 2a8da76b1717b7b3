import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import { Text } from './Text';
import { colors } from './theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Omitted for a chip that acts rather than selects. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon: Icon, isSelected }: ChipProps) {
  const color = isSelected ? 'accent' : 'label';
  const stateClasses = isSelected
    ? 'border-selected-border bg-selected-fill'
    : 'border-divider bg-white';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border-control px-3.5 active:opacity-75 ${stateClasses}`}
    >
      {Icon && <Icon size={18} strokeWidth={2.5} color={colors[color]} />}
      <Text variant="label" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
