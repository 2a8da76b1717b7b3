import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import { colors, type ColorName } from './theme';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  color = 'label',
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      className="size-12 items-center justify-center rounded-full border-control border-divider bg-white active:bg-rail"
    >
      <Icon size={22} strokeWidth={2.5} color={colors[isDisabled ? 'divider' : color]} />
    </Pressable>
  );
}
