import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Artwork } from './Artwork';
import type { ArtworkName } from './artworkSources';
import { useLayout } from './theme';
import { TitleBlock } from './TitleBlock';

interface EmptyStateProps extends PropsWithChildren {
  artwork: ArtworkName;
  title: string;
  message: string;
}

/** A picture, a title and one sentence. `children` are its buttons. */
export function EmptyState({ artwork, title, message, children }: EmptyStateProps) {
  const { isCompact } = useLayout();
  return (
    <View className="w-full max-w-[420px] gap-4 self-center py-2">
      <Artwork name={artwork} height={isCompact ? 110 : 150} />
      <TitleBlock title={title} message={message} />
      {children}
    </View>
  );
}
