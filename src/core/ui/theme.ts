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
  };
}
