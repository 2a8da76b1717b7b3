import { useWindowDimensions } from 'react-native';

import tokens from './tokens.json';

/** For props that take a value rather than a class name: icons, SVG, Skia and shadows. */
export const { colors, shadows, fontFamily } = tokens;

export type ColorName = keyof typeof colors;

export const MOTION_DURATION_MS = 220;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = width >= 700;
  const isCompact = width < 360;
  return {
    width,
    height,
    isTablet,
    isCompact,
    /** Rows of several text items stack when this is true. */
    hasLargeText: fontScale > 1.3,
    gutter: isTablet ? 32 : isCompact ? 12 : 16,
    panelPadding: isTablet ? 28 : isCompact ? 12 : 16,
  };
}

/** Seven entries, so that no column of a grid of two to six columns repeats one tint. */
const TINT_CLASSES = [
  'bg-sky-tint',
  'bg-yellow-tint',
  'bg-teal-tint',
  'bg-violet-tint',
  'bg-pink-tint',
  'bg-orange-tint',
  'bg-teal-tint',
] as const;

export function getTintClass(index: number): string {
  return TINT_CLASSES[index % TINT_CLASSES.length] ?? TINT_CLASSES[0];
}
