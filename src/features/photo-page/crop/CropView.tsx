import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '@/core/geometry';
import { colors } from '@/core/ui/theme';
import { fitViewport } from '@/features/photos/cropGeometry';

import { FRAME_MARGIN, useCropGestures, type CropState } from './useCropGestures';

/** The photo's layout size in points. A transform scales it, so zooming decodes nothing again. */
const IMAGE_LONGEST_SIDE = 800;

const HANDLE_CLASSES = [
  '-left-3 -top-3',
  '-right-3 -top-3',
  '-bottom-3 -left-3',
  '-bottom-3 -right-3',
];

interface CropViewProps {
  uri: string;
  photo: Size;
  view: Size;
  state: CropState;
}

export function CropView({ uri, photo, view, state }: CropViewProps) {
  const { crop, viewport } = state;
  const gesture = useCropGestures(state, photo, view);
  const layoutScale = IMAGE_LONGEST_SIDE / Math.max(photo.width, photo.height);
  const imageSize = { width: photo.width * layoutScale, height: photo.height * layoutScale };

  const imageStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = fitViewport(viewport.get(), view, FRAME_MARGIN);
    return {
      transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale: scale / layoutScale }],
    };
  });
  const frameStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = fitViewport(viewport.get(), view, FRAME_MARGIN);
    const { x, y, width, height } = crop.get();
    return {
      left: offsetX + x * scale,
      top: offsetY + y * scale,
      width: width * scale,
      height: height * scale,
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.image, imageSize, imageStyle]}>
          <Image
            source={uri}
            accessible
            accessibilityLabel="Your photo"
            cachePolicy="none"
            style={imageSize}
          />
        </Animated.View>
        <Animated.View testID="crop-frame" style={[styles.frame, frameStyle]}>
          {/* Without overflow-hidden, iOS draws this border into a bitmap of about 200 MB. */}
          <View className="absolute -inset-[1200px] overflow-hidden border-[1200px] border-ink/60" />
          <View className="absolute inset-0 border-control border-white" />
          <View className="absolute inset-y-0 left-1/3 w-1/3 border-x border-white/40" />
          <View className="absolute inset-x-0 top-1/3 h-1/3 border-y border-white/40" />
          {HANDLE_CLASSES.map((position) => (
            <View
              key={position}
              className={`absolute size-7 rounded-full border-4 border-white bg-primary ${position}`}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  image: {
    position: 'absolute',
    transformOrigin: 'left top',
    backgroundColor: colors.white,
    pointerEvents: 'none',
  },
  frame: { position: 'absolute', pointerEvents: 'none' },
});
