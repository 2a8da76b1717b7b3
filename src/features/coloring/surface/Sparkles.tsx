import { Group, Path } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { PAPER_COLOR } from '../operations';
import type { Point } from '../pageDocument';

const DURATION_MS = 550;
const STAR_COUNT = 7;
/** View points from the touch to where the stars end. */
const SPREAD = 58;
const STAR_PATH = 'M0 -11Q2 -2 11 0Q2 2 0 11Q-2 2 -11 0Q-2 -2 0 -11Z';

type Burst = Point & { color: string };
type SparkleValues = { burst: SharedValue<Burst>; progress: SharedValue<number> };

/** Under Reduce Motion `withTiming` jumps to its end, where the stars have no size. */
export function useSparkles() {
  const burst = useSharedValue<Burst>({ x: 0, y: 0, color: PAPER_COLOR });
  const progress = useSharedValue(1);
  const startBurst = useCallback(
    (viewPoint: Point, color: string) => {
      burst.set({ ...viewPoint, color });
      progress.set(0);
      progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
    },
    [burst, progress],
  );
  return { burst, progress, startBurst };
}

function Star({ index, burst, progress }: SparkleValues & { index: number }) {
  const color = useDerivedValue(() => burst.get().color);
  const transform = useDerivedValue(() => {
    const angle = (2 * Math.PI * index) / STAR_COUNT;
    const reach = index % 2 === 0 ? 1 : 0.7;
    const distance = SPREAD * reach * progress.get();
    return [
      { translateX: burst.get().x + distance * Math.cos(angle) },
      { translateY: burst.get().y + distance * Math.sin(angle) },
      { rotate: progress.get() },
      { scale: 4 * reach * progress.get() * (1 - progress.get()) },
    ];
  });
  return (
    <Group transform={transform}>
      <Path path={STAR_PATH} color={color} style="stroke" strokeWidth={4} strokeJoin="round" />
      <Path path={STAR_PATH} color={PAPER_COLOR} />
    </Group>
  );
}

/** The stars that fly out of a fill. */
export function Sparkles(values: SparkleValues) {
  return Array.from({ length: STAR_COUNT }, (_, index) => (
    <Star key={index} index={index} {...values} />
  ));
}
