import { Group, Path, Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { buildStrokePathData } from '../operations';
import type { PageGeometry } from '../rendering/geometry';
import type { Stroke } from './touchReducer';

type Props = {
  stroke: DerivedValue<Stroke | null>;
  geometry: PageGeometry;
  color: string;
  width: number;
};

/** A stroke that the cached image does not hold yet. It redraws without a React render. */
export function LiveStroke({ stroke, geometry, color, width }: Props) {
  const paperPath = useMemo(
    () => Skia.Path.Rect(Skia.XYWHRect(0, 0, geometry.width, geometry.height)),
    [geometry],
  );
  const pathData = useDerivedValue(() => buildStrokePathData(stroke.get()?.points ?? []));
  const clipPath = useDerivedValue(
    () => geometry.regions[stroke.get()?.regionIndex ?? -1]?.path ?? paperPath,
  );

  return (
    <Group clip={clipPath}>
      <Path
        path={pathData}
        color={color}
        style="stroke"
        strokeWidth={width}
        strokeCap="round"
        strokeJoin="round"
      />
    </Group>
  );
}
