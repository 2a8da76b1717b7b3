import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';

import { Text } from './Text';
import { colors, type ColorName } from './theme';

const VARIANTS = {
  primary: { container: 'border-b-4 border-primary-edge bg-primary', content: 'white' },
  secondary: {
    container: 'border-control border-b-4 border-secondary-border bg-secondary',
    content: 'secondary-text',
  },
  outline: { container: 'border-control border-b-4 border-divider bg-white', content: 'label' },
  danger: { container: 'border-b-4 border-error-edge bg-error', content: 'white' },
  link: { container: '', content: 'accent' },
  disabled: { container: 'border-b-4 border-divider bg-rail', content: 'muted' },
} satisfies Record<string, { container: string; content: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const container = VARIANTS[isDisabled && variant !== 'link' ? 'disabled' : variant].container;
  const content = VARIANTS[isDisabled ? 'disabled' : variant].content;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-[28px] px-4 py-2 active:opacity-75 ${container} ${className}`}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {!isLoading && Icon && <Icon size={20} strokeWidth={2.5} color={colors[content]} />}
      <Text variant="heading" color={content} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
