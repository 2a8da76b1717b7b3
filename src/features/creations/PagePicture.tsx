import { Image } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '@/core/ui/Text';
import { colors, MOTION_DURATION_MS } from '@/core/ui/theme';

import { usePageImage } from './pageQueries';
import type { Creation, CreationPage } from './types';

interface PagePictureProps {
  creation: Creation;
  page: CreationPage;
  /** Omitted when a surrounding control has the label. */
  accessibilityLabel?: string;
  isColored?: boolean;
  size?: 'thumbnail' | 'full';
}

/** A page with its coloring, fitted into its parent. */
export function PagePicture({
  creation,
  page,
  accessibilityLabel,
  isColored = true,
  size = 'full',
}: PagePictureProps) {
  const { data: uri, isError } = usePageImage(creation.id, page, { size, isColored });

  if (uri) {
    return (
      <Image
        testID="page-picture"
        source={{ uri }}
        contentFit="contain"
        // A disk cache would keep the child's pictures after sign-out.
        cachePolicy="none"
        transition={size === 'full' ? MOTION_DURATION_MS : 0}
        accessible={accessibilityLabel !== undefined}
        alt={accessibilityLabel ?? ''}
        style={{ width: '100%', height: '100%' }}
      />
    );
  }
  return (
    <View className="size-full items-center justify-center gap-1 p-3">
      {isError ? (
        <>
          <CloudDownload size={size === 'full' ? 48 : 30} color={colors.muted} />
          <Text
            variant={size === 'full' ? 'small' : 'caption'}
            color="muted"
            className="text-center"
          >
            {size === 'full'
              ? 'This page isn’t on this device yet. It will appear when you’re connected.'
              : 'Not downloaded yet'}
          </Text>
        </>
      ) : (
        <ActivityIndicator color={colors.pink} />
      )}
    </View>
  );
}
