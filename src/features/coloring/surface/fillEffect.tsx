import { Circle, Group, Path, type SkImage } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { Point } from '@/core/geometry';

import { PAPER_COLOR } from '../operations';
import type { PageGeometry } from '../rendering/geometry';
import { toViewPoint, type Viewport } from './viewport';

const SPREAD_DURATION_MS = 280;
const SPARKLE_DURATION_MS = 550;
const STAR_COUNT = 7;
/** View points from the touch to where the stars end. */
const STAR_DISTANCE = 58;
const STAR_PATH = 'M0 -11Q2 -2 11 0Q2 2 0 11Q-2 2 -11 0Q-2 -2 0 -11Z';

export type FillOrigin = { point: Point; regionIndex: number; color: string };
type FillEffect = ReturnType<typeof useFillEffect>;

/**
 * Spreads a fill's color from the touch. Meanwhile `heldImage` keeps the paper as it was, although
 * `image` already has the fill. Under Reduce Motion both animations jump to their ends.
 */
export function useFillEffect(
  image: SharedValue<SkImage | null>,
  heldImage: SharedValue<SkImage | null>,
) {
  const origin = useSharedValue<FillOrigin>({
    point: { x: 0, y: 0 },
    regionIndex: 0,
    color: PAPER_COLOR,
  });
  const spreadProgress = useSharedValue(1);
  const sparkleProgress = useSharedValue(1);

  const startFill = useCallback(
    (nextOrigin: FillOrigin) => {
      'worklet';
      origin.set(nextOrigin);
      heldImage.set(image.get());
      spreadProgress.set(0);
      spreadProgress.set(
        withTiming(1, { duration: SPREAD_DURATION_MS, easing: Easing.linear }, (isFinished) => {
          'worklet';
          if (isFinished) heldImage.set(null);
        }),
      );
      sparkleProgress.set(0);
      sparkleProgress.set(
        withTiming(1, { duration: SPARKLE_DURATION_MS, easing: Easing.out(Easing.quad) }),
      );
    },
    [origin, image, heldImage, spreadProgress, sparkleProgress],
  );

  return { origin, spreadProgress, sparkleProgress, startFill };
}

/** Drawn in page units, under the line art. */
export function FillSpread({ effect, geometry }: { effect: FillEffect; geometry: PageGeometry }) {
  const { origin, spreadProgress } = effect;
  const center = useDerivedValue(() => origin.get().point);
  const color = useDerivedValue(() => origin.get().color);
  const clipPath = useDerivedValue(
    () => geometry.regions[origin.get().regionIndex]?.path ?? geometry.lineArt,
  );
  const radius = useDerivedValue(() => {
    const { point, regionIndex } = origin.get();
    const bounds = geometry.regions[regionIndex]?.bounds;
    if (!bounds || spreadProgress.get() === 1) return 0;
    const reachX = Math.max(point.x - bounds.x, bounds.x + bounds.width - point.x);
    const reachY = Math.max(point.y - bounds.y, bounds.y + bounds.height - point.y);
    return Math.hypot(reachX, reachY) * spreadProgress.get();
  });
  return (
    <Group clip={clipPath}>
      <Circle c={center} r={radius} color={color} />
    </Group>
  );
}

type SparkleProps = { effect: FillEffect; viewport: SharedValue<Viewport> };

function Star({ index, effect, viewport }: SparkleProps & { index: number }) {
  const { origin, sparkleProgress } = effect;
  const color = useDerivedValue(() => origin.get().color);
  const transform = useDerivedValue(() => {
    const progress = sparkleProgress.get();
    const { x, y } = toViewPoint(viewport.get(), origin.get().point);
    const angle = (2 * Math.PI * index) / STAR_COUNT;
    const size = index % 2 === 0 ? 1 : 0.7;
    const distance = STAR_DISTANCE * size * progress;
    return [
      { translateX: x + distance * Math.cos(angle) },
      { translateY: y + distance * Math.sin(angle) },
      { rotate: progress },
      { scale: 4 * size * progress * (1 - progress) },
    ];
  });
  return (
    <Group transform={transform}>
      <Path path={STAR_PATH} color={color} style="stroke" strokeWidth={4} strokeJoin="round" />
      <Path path={STAR_PATH} color={PAPER_COLOR} />
    </Group>
  );
}

/** Drawn in view points, so that the stars keep their size at any zoom. */
export function FillSparkles(props: SparkleProps) {
  return Array.from({ length: STAR_COUNT }, (_, index) => (
    <Star key={index} index={index} {...props} />
  ));
}
