import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Artwork } from '@/core/ui/Artwork';
import { colors, useLayout } from '@/core/ui/theme';

const DURATION_MS = 2800;
const PIECE_COUNT = 32;
const PIECE_COLORS = [
  colors.pink,
  colors.orange,
  colors.yellow,
  colors.teal,
  colors.sky,
  colors.violet,
];
const MASCOT_SIZE = 170;

/** Scatters indexes over 0 to 1, differently for each irrational `step`. */
const scatterIndex = (index: number, step: number) => (index * step) % 1;

function ConfettiPiece({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const { width, height } = useLayout();
  const left = width * scatterIndex(index, Math.SQRT2);
  const startProgress = 0.35 * scatterIndex(index, Math.E);
  const style = useAnimatedStyle(() => {
    const fall = interpolate(
      progress.get(),
      [startProgress, startProgress + 0.65],
      [0, 1],
      'clamp',
    );
    return {
      transform: [
        { translateX: 24 * Math.sin(index + 7 * fall) },
        { translateY: (height + 40) * fall },
        { rotate: `${index + 9 * fall}rad` },
      ],
    };
  });
  const backgroundColor = PIECE_COLORS[index % PIECE_COLORS.length];
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          top: -24,
          left,
          width: 11,
          height: 18,
          borderRadius: 4,
          backgroundColor,
        },
        style,
      ]}
    />
  );
}

/** Plays once after mounting: confetti and the mascot. Coloring continues underneath. */
export function Celebration() {
  const progress = useSharedValue(0);
  const [isFinished, setIsFinished] = useState(false);

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility('What a colorful page!');
    const timing = { duration: DURATION_MS, easing: Easing.linear };
    progress.set(withTiming(1, timing, () => scheduleOnRN(setIsFinished, true)));
  }, [progress]);

  const mascotStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scale: interpolate(progress.get(), [0, 0.08, 0.12, 0.7, 0.78], [0, 1.12, 1, 1, 0], 'clamp'),
      },
    ],
  }));

  if (isFinished) return null;
  return (
    <View
      testID="celebration"
      className="absolute inset-0 items-center justify-end overflow-hidden pb-10"
      style={{ pointerEvents: 'none' }}
    >
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
      <Animated.View style={mascotStyle}>
        <View
          className="items-center justify-center rounded-full border-rim border-white bg-panel"
          style={{ width: MASCOT_SIZE, height: MASCOT_SIZE }}
        >
          <Artwork name="celebration" height={MASCOT_SIZE * 0.72} />
        </View>
      </Animated.View>
    </View>
  );
}
