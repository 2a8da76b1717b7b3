import { Skia } from '@shopify/react-native-skia';
import { useCallback, useEffect, useMemo } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import type { Point } from '@/core/geometry';

/** In page units. */
const SAMPLE_SPACING = 4;
const UNITS_PER_SECOND = 800;
const MIN_DURATION_MS = 900;
const MAX_DURATION_MS = 3200;
const START_DELAY_MS = 250;

/** Returns points at equal distances along all subpaths of `pathData`. */
export function samplePath(pathData: string): Point[] {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (!path) return [];
  const points: Point[] = [];
  const contours = Skia.ContourMeasureIter(path, false, 1);
  let distance = 0;
  for (let contour = contours.next(); contour; contour = contours.next()) {
    for (; distance <= contour.length(); distance += SAMPLE_SPACING) {
      const [{ x, y }] = contour.getPosTan(distance);
      points.push({ x, y });
    }
    distance -= contour.length();
  }
  return points;
}

/** Moves a pencil along `pathData` on mount. Under Reduce Motion the stroke is complete at once. */
export function useStrokeAnimation(pathData: string) {
  const points = useMemo(() => samplePath(pathData), [pathData]);
  const progress = useSharedValue(0);

  const replayStroke = useCallback(() => {
    const naturalDuration = (1000 * points.length * SAMPLE_SPACING) / UNITS_PER_SECOND;
    const duration = Math.min(Math.max(naturalDuration, MIN_DURATION_MS), MAX_DURATION_MS);
    progress.set(0);
    progress.set(
      withDelay(START_DELAY_MS, withTiming(1, { duration, easing: Easing.inOut(Easing.sin) })),
    );
  }, [points, progress]);
  useEffect(replayStroke, [replayStroke]);

  const pencilTransform = useDerivedValue(() => {
    const point = points[Math.round(progress.get() * (points.length - 1))];
    return [{ translateX: point?.x ?? 0 }, { translateY: point?.y ?? 0 }];
  });
  const pencilOpacity = useDerivedValue(() => (progress.get() < 1 ? 1 : 0));
  const fillOpacity = useDerivedValue(() => Math.max(0, 4 * progress.get() - 3));

  return { progress, pencilTransform, pencilOpacity, fillOpacity, replayStroke };
}

export type StrokeAnimation = ReturnType<typeof useStrokeAnimation>;
