import { router, type Href } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { Pressable, View } from 'react-native';

import { Artwork } from '@/core/ui/Artwork';
import type { ArtworkName } from '@/core/ui/artworkSources';
import { Text } from '@/core/ui/Text';
import { colors, shadows, useLayout } from '@/core/ui/theme';

export interface TileProps {
  title: string;
  description: string;
  href: Href;
  artwork: ArtworkName;
  tintClass: string;
  /** The screen's main action: a larger picture and a button. */
  isFeatured?: boolean;
}

export function Tile({
  title,
  description,
  href,
  artwork,
  tintClass,
  isFeatured = false,
}: TileProps) {
  const { isTablet, isCompact } = useLayout();
  const baseHeight = isTablet ? 130 : isCompact ? 76 : 88;
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={description}
      onPress={() => router.navigate(href)}
      className="grow rounded-[28px] bg-white p-1.5 active:opacity-80"
      style={{ boxShadow: shadows.panel }}
    >
      <View className={`rounded-[22px] p-1.5 ${tintClass}`}>
        <Artwork name={artwork} height={isFeatured ? baseHeight * 1.6 : baseHeight} />
      </View>
      <View className="flex-row items-center gap-2 px-2.5 pb-1.5 pt-2">
        <View className="flex-1">
          <Text variant={isFeatured ? 'title' : 'heading'}>{title}</Text>
          <Text variant="caption" color="muted">
            {description}
          </Text>
        </View>
        {isFeatured && (
          <View className="size-[52px] items-center justify-center rounded-full border-b-4 border-primary-edge bg-primary">
            <Camera size={24} strokeWidth={2.5} color={colors.white} />
          </View>
        )}
      </View>
    </Pressable>
  );
}
