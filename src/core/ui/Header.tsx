import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useLayout } from './theme';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Defaults to the previous screen. `null` hides the back button. */
  onBack?: (() => void) | null;
  action?: ReactNode;
}

/** A screen that was opened by a link has no previous screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Header({ title, subtitle, onBack = navigateBack, action }: HeaderProps) {
  const { hasLargeText } = useLayout();
  return (
    <View className="min-h-16 flex-row items-center gap-2 py-2">
      <View className="min-w-12">
        {onBack && <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={onBack} />}
      </View>
      <View className="flex-1">
        <Text
          variant="title"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="label"
            numberOfLines={hasLargeText ? 2 : 1}
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View className="min-w-12 items-end">{action}</View>
    </View>
  );
}
