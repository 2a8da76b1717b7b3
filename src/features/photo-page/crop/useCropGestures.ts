import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { Rectangle, Size } from '@/core/geometry';
import { MOTION_DURATION_MS } from '@/core/ui/theme';
import {
  fitViewport,
  moveCrop,
  resizeCrop,
  zoomCrop,
  type Corner,
} from '@/features/photos/cropGeometry';

/** Points between the crop frame and the edge of the view, which leave room for the handles. */
export const FRAME_MARGIN = 28;
const HANDLE_TOUCH_RADIUS = 44;

export interface CropState {
  crop: SharedValue<Rectangle>;
  /** The part of the photo that is fitted to the view. It lags `crop` while a corner is dragged. */
  viewport: SharedValue<Rectangle>;
}

/** A drag near a corner resizes the frame; any other drag, and a pinch, move the photo under it. */
export function useCropGestures({ crop, viewport }: CropState, photo: Size, view: Size) {
  const draggedCorner = useSharedValue<Corner | null>(null);

  const pan = Gesture.Pan()
    .minDistance(1)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      const { scale, offsetX, offsetY } = fitViewport(viewport.get(), view, FRAME_MARGIN);
      const { width, height } = crop.get();
      const fromCenterX = x - (offsetX + (crop.get().x + width / 2) * scale);
      const fromCenterY = y - (offsetY + (crop.get().y + height / 2) * scale);
      const cornerDistance = Math.hypot(
        Math.abs(fromCenterX) - (width * scale) / 2,
        Math.abs(fromCenterY) - (height * scale) / 2,
      );
      const corner = { isLeft: fromCenterX < 0, isTop: fromCenterY < 0 };
      draggedCorner.set(cornerDistance < HANDLE_TOUCH_RADIUS ? corner : null);
    })
    .onChange(({ changeX, changeY }) => {
      const { scale } = fitViewport(viewport.get(), view, FRAME_MARGIN);
      const corner = draggedCorner.get();
      if (corner) {
        crop.set(resizeCrop(crop.get(), corner, changeX / scale, changeY / scale, photo));
      } else {
        crop.set(moveCrop(crop.get(), -changeX / scale, -changeY / scale, photo));
        viewport.set(crop.get());
      }
    })
    .onEnd(() => viewport.set(withTiming({ ...crop.get() }, { duration: MOTION_DURATION_MS })));

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    draggedCorner.set(null);
    crop.set(zoomCrop(crop.get(), scaleChange, photo));
    viewport.set(crop.get());
  });

  return Gesture.Simultaneous(pan, pinch);
}
