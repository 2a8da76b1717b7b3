import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, shadows } from '@/core/ui/theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const LOOP_DURATION_MS = 4200;
/** Fractions of a loop: the outline ends, then the color has faded in. */
const OUTLINE_END = 0.65;
const COLOR_END = 0.8;
/** The drawing's view box is this many units on each side. */
const EXTENT = 200;
const SAMPLE_COUNT = 120;

/** Samples a flower of six petals, with the distance along the outline at each sample. */
function sampleFlower() {
  const xValues: number[] = [];
  const yValues: number[] = [];
  const distances: number[] = [];
  for (let index = 0; index <= SAMPLE_COUNT; index++) {
    const angle = (2 * Math.PI * index) / SAMPLE_COUNT;
    const radius = 42 + 36 * Math.abs(Math.sin(3 * angle)) ** 0.6;
    const x = EXTENT / 2 + radius * Math.cos(angle);
    const y = EXTENT / 2 + radius * Math.sin(angle);
    const step = Math.hypot(x - (xValues.at(-1) ?? x), y - (yValues.at(-1) ?? y));
    distances.push((distances.at(-1) ?? 0) + step);
    xValues.push(x);
    yValues.push(y);
  }
  const pathData = `M${xValues.map((x, index) => `${x.toFixed(1)} ${yValues[index]!.toFixed(1)}`).join('L')}`;
  return { xValues, yValues, distances, pathData, length: distances.at(-1)! };
}

const FLOWER = sampleFlower();

/** Its tip is at the bottom left corner. */
function Crayon({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 80 80" strokeLinejoin="round">
      <Path
        d="M2 78 9 55 56 8q4-4 8 0l8 8q4 4 0 8L25 71Z"
        fill={colors.primary}
        stroke={colors.ink}
        strokeWidth={3}
      />
      <Path d="M15 49 50 14 66 30 31 65Z" fill={colors.pink} stroke={colors.ink} strokeWidth={3} />
      <Path d="M21 43 37 59M44 20 60 36" stroke={colors.white} strokeWidth={3} />
    </Svg>
  );
}

/** A crayon that draws a flower again and again. Under Reduce Motion the flower stands finished. */
export function CrayonDrawing({ size }: { size: number }) {
  const progress = useSharedValue(0);
  const scale = size / EXTENT;
  const crayonSize = size * 0.42;

  useEffect(() => {
    progress.set(
      withRepeat(withTiming(1, { duration: LOOP_DURATION_MS, easing: Easing.linear }), -1),
    );
  }, [progress]);

  const outlineProps = useAnimatedProps(() => ({
    strokeDashoffset: interpolate(progress.get(), [0, OUTLINE_END], [FLOWER.length, 0], 'clamp'),
  }));
  const colorStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [OUTLINE_END, COLOR_END], [0, 1], 'clamp'),
  }));
  const crayonStyle = useAnimatedStyle(() => {
    const distance = interpolate(progress.get(), [0, OUTLINE_END], [0, FLOWER.length], 'clamp');
    const x = interpolate(distance, FLOWER.distances, FLOWER.xValues) * scale;
    const y = interpolate(distance, FLOWER.distances, FLOWER.yValues) * scale;
    return { transform: [{ translateX: x }, { translateY: y - crayonSize }] };
  });

  const svgProps = { width: size, height: size, viewBox: `0 0 ${EXTENT} ${EXTENT}` };
  return (
    <View
      aria-hidden
      className="-rotate-3 rounded-card bg-white"
      style={{ width: size, height: size, boxShadow: shadows.panel }}
    >
      <Animated.View style={[{ position: 'absolute' }, colorStyle]}>
        <Svg {...svgProps}>
          <Path d={FLOWER.pathData} fill={colors.pink} />
          <Circle cx={100} cy={100} r={31} fill={colors.yellow} />
        </Svg>
      </Animated.View>
      <View className="absolute">
        <Svg
          {...svgProps}
          fill="none"
          stroke={colors.ink}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Circle cx={100} cy={100} r={31} />
          <Path d="M89 92v4M111 92v4M88 107q12 12 24 0" />
          <AnimatedPath
            d={FLOWER.pathData}
            strokeDasharray={[FLOWER.length, FLOWER.length]}
            animatedProps={outlineProps}
          />
        </Svg>
      </View>
      <Animated.View style={[{ position: 'absolute' }, crayonStyle]}>
        <Crayon size={crayonSize} />
      </Animated.View>
    </View>
  );
}
