import { Canvas, Group, Image, Path, RoundedRect, Skia } from '@shopify/react-native-skia';
import { selectionAsync } from 'expo-haptics';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useCallback, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/core/geometry';
import { IconButton } from '@/core/ui/IconButton';
import { colors, MOTION_DURATION_MS } from '@/core/ui/theme';

import { getPaintColor, INK_COLOR, PAPER_COLOR, type Operation, type Tool } from '../operations';
import type { DrawablePage } from '../pageDocument';
import { createPageGeometry } from '../rendering/geometry';
import { FillSparkles, FillSpread, useFillEffect } from './fillEffect';
import { LiveStroke } from './LiveStroke';
import { useCachedImage } from './useCachedImage';
import { useSurfaceGesture } from './useSurfaceGesture';
import { createFitViewport, type SurfaceLayout } from './viewport';

/** In page units. */
const PAPER_CORNER_RADIUS = 28;
const PAPER_SHADOW_OFFSET = 9;

interface DrawingSurfaceProps extends PropsWithChildren {
  page: DrawablePage;
  operations: readonly Operation[];
  onOperation: (operation: Operation) => void;
  tool: Tool;
  accessibilityLabel: string;
  isZoomable?: boolean;
}

function useViewport(layout: SurfaceLayout) {
  const fitViewport = useMemo(() => createFitViewport(layout), [layout]);
  const viewport = useSharedValue(fitViewport);
  const [isZoomed, setIsZoomed] = useState(false);
  useEffect(() => viewport.set(fitViewport), [viewport, fitViewport]);
  useAnimatedReaction(
    () => viewport.get().scale > fitViewport.scale * 1.01,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsZoomed, current);
    },
  );
  const resetZoom = () => viewport.set(withTiming(fitViewport, { duration: MOTION_DURATION_MS }));
  return { viewport, isZoomed, resetZoom };
}

function MeasuredSurface(props: DrawingSurfaceProps & { viewSize: Size }) {
  const { page, operations, onOperation, tool, viewSize, isZoomable = true } = props;
  const { width, height } = page;
  const geometry = useMemo(() => createPageGeometry(page), [page]);
  const layout = useMemo(
    () => ({ viewSize, pageSize: { width, height } }),
    [viewSize, width, height],
  );
  const { viewport, isZoomed, resetZoom } = useViewport(layout);
  const { image, heldImage, finishedStroke } = useCachedImage(geometry, operations);
  const visibleImage = useDerivedValue(() => heldImage.get() ?? image.get());
  const fillEffect = useFillEffect(image, heldImage);

  const handleOperation = useCallback(
    (operation: Operation) => {
      onOperation(operation);
      if (operation.kind === 'fill') void selectionAsync();
    },
    [onOperation],
  );
  const { gesture, activeStroke } = useSurfaceGesture({
    tool,
    geometry,
    layout,
    isZoomable,
    viewport,
    finishedStroke,
    onFill: fillEffect.startFill,
    onOperation: handleOperation,
  });

  const transform = useDerivedValue(() => {
    const { x, y, scale } = viewport.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });
  const paperRect = Skia.XYWHRect(0, 0, width, height);
  const paper = Skia.RRectXY(paperRect, PAPER_CORNER_RADIUS, PAPER_CORNER_RADIUS);
  const brush = tool.kind !== 'fill' && { geometry, color: getPaintColor(tool), width: tool.width };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={props.accessibilityLabel}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <Canvas colorSpace="srgb" style={{ flex: 1 }}>
            <Group transform={transform}>
              <Group transform={[{ translateY: PAPER_SHADOW_OFFSET }]}>
                <RoundedRect rect={paper} color={colors.ink} opacity={0.14} />
              </Group>
              <RoundedRect rect={paper} color={PAPER_COLOR} />
              <Group clip={paper}>
                <Image image={visibleImage} rect={paperRect} fit="fill" />
                <FillSpread effect={fillEffect} geometry={geometry} />
                {brush && <LiveStroke stroke={finishedStroke} {...brush} />}
                {brush && <LiveStroke stroke={activeStroke} {...brush} />}
                <Path path={geometry.lineArt} color={INK_COLOR} />
                {props.children}
              </Group>
            </Group>
            <FillSparkles effect={fillEffect} viewport={viewport} />
          </Canvas>
        </View>
      </GestureDetector>
      {isZoomed && (
        <View className="absolute bottom-3 right-3">
          <IconButton icon={ZoomOut} accessibilityLabel="Show the whole page" onPress={resetZoom} />
        </View>
      )}
    </>
  );
}

/**
 * Paper that a finger draws on, centered in its parent. `children` are Skia nodes in page units,
 * drawn above the strokes.
 */
export function DrawingSurface(props: DrawingSurfaceProps) {
  const [viewSize, setViewSize] = useState<Size>();
  return (
    <View
      testID="drawing-surface"
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) {
          setViewSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      {viewSize && <MeasuredSurface {...props} viewSize={viewSize} />}
    </View>
  );
}
