import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { Pressable } from 'react-native';

import { colors, useLayout } from '@/core/ui/theme';

interface ToolButtonProps extends PropsWithChildren {
  label: string;
  onPress: () => void;
  /** Without an icon the button shows `children`. */
  icon?: LucideIcon;
  iconFill?: string;
  /** Omitted for a button that acts rather than selects. */
  isSelected?: boolean;
  isSwitch?: boolean;
  isDisabled?: boolean;
}

export function ToolButton({
  label,
  onPress,
  icon: Icon,
  iconFill = 'none',
  isSelected,
  isSwitch = false,
  isDisabled = false,
  children,
}: ToolButtonProps) {
  const { isTablet } = useLayout();
  const selectableRole = isSwitch ? 'switch' : 'radio';
  const stateClasses = isSelected
    ? 'border-selected-border bg-pink-tint'
    : 'border-divider bg-white';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : selectableRole}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`items-center justify-center rounded-tool border-control border-b-4 active:opacity-70 ${isTablet ? 'size-16' : 'size-12'} ${stateClasses}`}
    >
      {Icon ? (
        <Icon
          size={isTablet ? 34 : 26}
          strokeWidth={2}
          color={isDisabled ? colors.divider : colors.ink}
          fill={iconFill}
        />
      ) : (
        children
      )}
    </Pressable>
  );
}
