import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { colors, type ColorName } from './theme';

const VARIANTS = {
  tip: {
    container: 'border-secondary-border bg-secondary',
    color: 'secondary-text',
    icon: Lightbulb,
  },
  error: { container: 'border-error/30 bg-error-fill', color: 'error', icon: CircleAlert },
  success: { container: 'border-success/30 bg-success-fill', color: 'success', icon: CircleCheck },
} satisfies Record<string, { container: string; color: ColorName; icon: LucideIcon }>;

interface NoticeProps extends PropsWithChildren {
  message: string;
  title?: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
}

/** An inline message. `children` are its actions. */
export function Notice({ message, title, variant = 'tip', icon, children }: NoticeProps) {
  const { container, color, icon: defaultIcon } = VARIANTS[variant];
  const Icon = icon ?? defaultIcon;
  return (
    <View className={`gap-2 rounded-card border-control px-3 py-2.5 ${container}`}>
      <View accessible role="alert" className="flex-row items-center gap-2.5">
        <Icon size={22} strokeWidth={2.5} color={colors[color]} />
        <View className="flex-1">
          {title !== undefined && (
            <Text variant="label" color={color}>
              {title}
            </Text>
          )}
          <Text variant={title === undefined ? 'small' : 'caption'} color={color}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
