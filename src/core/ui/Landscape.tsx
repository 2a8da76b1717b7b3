import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { artworkSources } from './artworkSources';

/** The illustrated backdrop. It fills its parent. */
export function Landscape() {
  return (
    <Image
      source={artworkSources.landscape}
      contentFit="cover"
      contentPosition="bottom"
      accessible={false}
      alt=""
      style={StyleSheet.absoluteFill}
    />
  );
}
