import { useMemo } from 'react';
import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/core/geometry';

import type { Operation } from '../operations';
import type { FillOrigin } from './fillEffect';
import {
  createOperation,
  reduceTouches,
  type Stroke,
  type TouchContext,
  type TouchState,
} from './touchReducer';
import type { Viewport } from './viewport';

type Options = Omit<TouchContext, 'viewport'> & {
  viewport: SharedValue<Viewport>;
  /** Receives each finished stroke, which stays on screen until the cached image includes it. */
  finishedStroke: SharedValue<Stroke | null>;
  /** A worklet. */
  onFill: (origin: FillOrigin) => void;
  onOperation: (operation: Operation) => void;
};

/** `allTouches` of an "up" event still lists the lifted fingers on some platforms. */
function getRemainingTouches({ allTouches, changedTouches }: GestureTouchEvent) {
  'worklet';
  return allTouches.filter((touch) => !changedTouches.some(({ id }) => id === touch.id));
}

/** Tracks touches on the UI thread. React hears of a stroke once, when it ends. */
export function useSurfaceGesture(options: Options) {
  const { tool, geometry, layout, isZoomable, viewport, finishedStroke, onFill, onOperation } =
    options;
  const touchState = useSharedValue<TouchState>({ mode: 'idle' });
  const activeStroke = useDerivedValue(() => {
    const state = touchState.get();
    return state.mode === 'drawing' ? state.stroke : null;
  });

  const gesture = useMemo(() => {
    const handleTouches = (touches: readonly Point[]) => {
      'worklet';
      const context = { tool, geometry, layout, isZoomable, viewport: viewport.get() };
      const result = reduceTouches(context, touchState.get(), touches);
      touchState.set(result.state);
      if (result.viewport) viewport.set(result.viewport);
      if (!result.finishedStroke) return;
      const operation = createOperation(tool, result.finishedStroke);
      if (!operation) return;
      if (operation.kind === 'fill') {
        const [x = 0, y = 0] = result.finishedStroke.points;
        onFill({ point: { x, y }, regionIndex: operation.region, color: operation.color });
      } else {
        finishedStroke.set(result.finishedStroke);
      }
      scheduleOnRN(onOperation, operation);
    };

    return Gesture.Manual()
      .withTestId('drawing-gesture')
      .onTouchesDown((event, manager) => {
        manager.activate();
        handleTouches(event.allTouches);
      })
      .onTouchesMove((event) => handleTouches(event.allTouches))
      .onTouchesUp((event, manager) => {
        const remainingTouches = getRemainingTouches(event);
        handleTouches(remainingTouches);
        if (remainingTouches.length === 0) manager.end();
      })
      .onTouchesCancelled((_event, manager) => {
        // The system took the touch, as for an incoming call. The stroke so far is kept.
        handleTouches([]);
        manager.fail();
      });
  }, [
    tool,
    geometry,
    layout,
    isZoomable,
    viewport,
    touchState,
    finishedStroke,
    onFill,
    onOperation,
  ]);

  return { gesture, activeStroke };
}
