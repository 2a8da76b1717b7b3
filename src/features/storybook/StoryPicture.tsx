import { Image } from 'expo-image';
import { View } from 'react-native';

import { getTintClass } from '@/core/ui/theme';

import { storyPictureSources, type StoryPictureName } from './storyPictureSources';

export function isStoryPictureName(name: string): name is StoryPictureName {
  return Object.hasOwn(storyPictureSources, name);
}

interface StoryPictureProps {
  name: StoryPictureName;
  size: number;
  /** The picture's index among its neighbors, which selects the tint behind it. */
  tintIndex: number;
}

/** A decorative color picture on a tinted disc. */
export function StoryPicture({ name, size, tintIndex }: StoryPictureProps) {
  return (
    <View
      className={`items-center justify-center rounded-full ${getTintClass(tintIndex)}`}
      style={{ width: size, height: size }}
    >
      <Image
        source={storyPictureSources[name]}
        contentFit="contain"
        accessible={false}
        alt=""
        style={{ width: size * 0.7, height: size * 0.7 }}
      />
    </View>
  );
}
