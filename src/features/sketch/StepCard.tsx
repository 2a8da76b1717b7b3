import { Canvas, Group } from '@shopify/react-native-skia';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Text } from '@/core/ui/Text';
import { colors, shadows, useLayout } from '@/core/ui/theme';

import { LESSON_PAGE } from './lesson';

/** The side of the example, relative to the window's height. The practice area gets the rest. */
function getExampleRatio(windowHeight: number): number {
  return windowHeight < 700 ? 0.14 : 0.16;
}

interface StepCardProps extends PropsWithChildren {
  hint: string;
  onReplay: () => void;
}

/** The example and the hint of one step. `children` are the example's Skia nodes in page units. */
export function StepCard({ hint, onReplay, children }: StepCardProps) {
  const { height, isTablet, isCompact, hasLargeText } = useLayout();
  // The card's height is fixed, so large text starts from the smallest variant.
  const phoneVariant = hasLargeText ? 'label' : isCompact ? 'heading' : 'title';
  const size = Math.round(height * getExampleRatio(height));
  return (
    <View
      className="flex-row items-center gap-3 rounded-card border-card border-white bg-panel p-1 pr-3"
      style={{ boxShadow: shadows.panel }}
    >
      <Pressable
        role="button"
        aria-label="Show this step again"
        onPress={onReplay}
        className="rounded-tool border-control border-divider bg-white active:opacity-75"
      >
        <Canvas pointerEvents="none" style={{ width: size, height: size }}>
          <Group transform={[{ scale: size / LESSON_PAGE.width }]}>{children}</Group>
        </Canvas>
        <View className="absolute -bottom-1 -right-2.5 size-7 items-center justify-center rounded-full border-control border-white bg-primary">
          <RotateCw size={14} strokeWidth={3} color={colors.white} />
        </View>
      </Pressable>
      <ScrollView
        persistentScrollbar
        style={{ height: size }}
        contentContainerClassName="grow justify-center pl-1"
      >
        <Text
          variant={isTablet ? 'display' : phoneVariant}
          maxFontSizeMultiplier={1.6}
          aria-live="polite"
        >
          {hint}
        </Text>
      </ScrollView>
    </View>
  );
}
