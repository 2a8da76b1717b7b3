import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { Operation } from '../operations';
import { ColoringRasterizer } from '../rendering/ColoringRasterizer';
import type { PageGeometry } from '../rendering/geometry';
import type { Stroke } from './touchReducer';

/**
 * Keeps `image` equal to the paper with `operations` on it. `finishedStroke` is cleared in the
 * frame in which the image takes it over. An animation may put `image` in `heldImage`, to keep
 * showing it through the next update.
 */
export function useCachedImage(geometry: PageGeometry, operations: readonly Operation[]) {
  const image = useSharedValue<SkImage | null>(null);
  const heldImage = useSharedValue<SkImage | null>(null);
  const finishedStroke = useSharedValue<Stroke | null>(null);
  const rasterizerRef = useRef<ColoringRasterizer | null>(null);

  useEffect(() => {
    const rasterizer = new ColoringRasterizer(geometry);
    const disposeRasterizer = () => rasterizer.dispose();
    rasterizerRef.current = rasterizer;
    // The UI thread lets go of the image before its memory is freed.
    return () =>
      scheduleOnUI(() => {
        image.set(null);
        heldImage.set(null);
        scheduleOnRN(disposeRasterizer);
      });
  }, [geometry, image, heldImage]);

  useEffect(() => {
    const renderedImage = rasterizerRef.current?.render(operations) ?? null;
    scheduleOnUI(() => {
      // The rasterizer frees older images, so only the preceding one may stay held.
      if (heldImage.get() !== image.get()) heldImage.set(null);
      image.set(renderedImage);
      finishedStroke.set(null);
    });
  }, [geometry, operations, image, heldImage, finishedStroke]);

  return { image, heldImage, finishedStroke };
}
