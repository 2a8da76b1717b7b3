import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { ServerImage } from '@/core/ui/ServerImage';
import { Text } from '@/core/ui/Text';
import { getTintClass } from '@/core/ui/theme';

interface AvatarProps {
  name: string;
  size: number;
  photoId?: string | null;
  /** A photo that has not been uploaded yet. */
  localUri?: string;
}

/** The photo, over the name's initial. */
export function Avatar({ name, size, photoId, localUri }: AvatarProps) {
  const characters = [...name.trim()];
  const nameHash = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full ${getTintClass(nameHash)}`}
      style={{ width: size, height: size }}
    >
      <Text
        variant="title"
        color="label"
        allowFontScaling={false}
        style={{ fontSize: size * 0.46, lineHeight: size * 0.6 }}
      >
        {characters[0]?.toUpperCase()}
      </Text>
      {localUri ? (
        <Image source={localUri} alt="" style={StyleSheet.absoluteFill} />
      ) : photoId ? (
        <ServerImage
          path={`/photos/${photoId}`}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
