import { Image } from 'expo-image';

import { artworkSources, type ArtworkName } from './artworkSources';

interface ArtworkProps {
  name: ArtworkName;
  /** The width defaults to the container's. */
  width?: number;
  height: number;
}

/** A decorative picture from assets/artwork. */
export function Artwork({ name, width, height }: ArtworkProps) {
  return (
    <Image
      source={artworkSources[name]}
      contentFit="contain"
      accessible={false}
      alt=""
      style={{ width: width ?? '100%', height }}
    />
  );
}
