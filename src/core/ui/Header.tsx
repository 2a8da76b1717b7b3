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

/** In points: the two buttons with the gutters, and an average letter of a title. */
const RESERVED_WIDTH = 136;
const TITLE_LETTER_WIDTH = 11;

/** A screen that was opened by a link has no previous screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Header({ title, subtitle, onBack = navigateBack, action }: HeaderProps) {
  const { width, hasLargeText } = useLayout();
  // Two lines of the title's size would take too much of a phone's height.
  const isTitleLong = title.length * TITLE_LETTER_WIDTH > width - RESERVED_WIDTH;
  return (
    <View className="min-h-16 flex-row items-center gap-2 py-2">
      <View className="min-w-12">
        {onBack && <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={onBack} />}
      </View>
      <View className="flex-1">
        <Text
          variant={isTitleLong ? 'heading' : 'title'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          className={`text-center ${isTitleLong ? 'leading-[20px]' : ''}`}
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
