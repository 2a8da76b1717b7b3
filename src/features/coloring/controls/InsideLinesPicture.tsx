import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/core/ui/theme';

const INSIDE_SCRIBBLE_PATH = 'M8.5 15.5 15 8.5 10.5 21.5 21.5 10.5 16.5 23.5 23.5 16.5';
const OUTSIDE_SCRIBBLE_PATH = 'M2 15 14 2 4 27 28 3 17 30 30 17';

interface InsideLinesPictureProps {
  color: string;
  size: number;
  staysInsideLines: boolean;
}

/** Shows what the switch does: a scribble that stays in its circle, or one that spills over. */
export function InsideLinesPicture({ color, size, staysInsideLines }: InsideLinesPictureProps) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 32 32"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx={16} cy={16} r={11.5} fill={colors.white} />
      <Path
        d={staysInsideLines ? INSIDE_SCRIBBLE_PATH : OUTSIDE_SCRIBBLE_PATH}
        stroke={color}
        strokeWidth={3}
      />
      <Circle cx={16} cy={16} r={11.5} stroke={colors.ink} strokeWidth={2.4} />
    </Svg>
  );
}
