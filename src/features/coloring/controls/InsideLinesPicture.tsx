import Svg, { Path } from 'react-native-svg';

import { colors } from '@/core/ui/theme';

const HEART_PATH = 'M16 26C8 21 5 17 5 13a6 6 0 0 1 11-3.4A6 6 0 0 1 27 13c0 4-3 8-11 13Z';
const SCRIBBLE_PATH = 'M3 14 13 3 5 24 23 4 13 29 30 11 23 28';

interface InsideLinesPictureProps {
  color: string;
  size: number;
  staysInsideLines: boolean;
}

/** Shows what the switch does: a neatly colored heart, or a scribble across its outline. */
export function InsideLinesPicture({ color, size, staysInsideLines }: InsideLinesPictureProps) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 32 32"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {!staysInsideLines && <Path d={SCRIBBLE_PATH} fill="none" stroke={color} strokeWidth={3} />}
      <Path
        d={HEART_PATH}
        fill={staysInsideLines ? color : 'none'}
        stroke={colors.ink}
        strokeWidth={2.2}
      />
    </Svg>
  );
}
