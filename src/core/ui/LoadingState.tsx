import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Artwork } from './Artwork';
import { Text } from './Text';

export function LoadingState({ message = 'One moment…' }: { message?: string }) {
  const offset = useSharedValue(0);
  useEffect(() => {
    offset.set(withRepeat(withTiming(-10, { duration: 500 }), -1, true));
  }, [offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <View accessible role="progressbar" aria-label={message} className="items-center gap-2 py-8">
      <Animated.View style={animatedStyle}>
        <Artwork name="mascot" width={110} height={96} />
      </Animated.View>
      <Text variant="heading" color="label" className="text-center">
        {message}
      </Text>
    </View>
  );
}
