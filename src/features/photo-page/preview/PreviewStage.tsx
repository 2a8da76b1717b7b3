import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { describeError } from '@/core/api/errorMessages';
import type { Schemas } from '@/core/api/types';
import { useIsOnline } from '@/core/connectivity/connectivityStore';
import type { Size } from '@/core/geometry';
import { Artwork } from '@/core/ui/Artwork';
import { Button } from '@/core/ui/Button';
import { Dialog } from '@/core/ui/Dialog';
import { IconButton } from '@/core/ui/IconButton';
import { LoadingState } from '@/core/ui/LoadingState';
import { Text } from '@/core/ui/Text';
import { colors, MOTION_DURATION_MS, shadows, useLayout } from '@/core/ui/theme';

interface PreviewStageProps {
  photoUri: string;
  photoSize: Size;
  height: number;
  preview: Schemas['PhotoPreview'] | undefined;
  isUpdating: boolean;
  error: unknown;
  onRetry: () => void;
  onShuffle: () => void;
}

function PreviewFallback({ error, onRetry }: Pick<PreviewStageProps, 'error' | 'onRetry'>) {
  const isOnline = useIsOnline();
  if (isOnline && !error) return <LoadingState message="Drawing your page…" />;
  return (
    <View className="gap-2 p-3">
      <Artwork name={isOnline ? 'error' : 'offline'} height={80} />
      <Text variant="caption" color="label" role="alert" className="text-center">
        {isOnline
          ? describeError(error)
          : 'Your photo is saved. The preview will appear when you’re back online.'}
      </Text>
      {isOnline && (
        <Button label="Try again" icon={RotateCw} variant="secondary" onPress={onRetry} />
      )}
    </View>
  );
}

function PagePreview({
  preview,
  isUpdating,
}: {
  preview: Schemas['PhotoPreview'];
  isUpdating: boolean;
}) {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const aspectRatio = preview.width / preview.height;
  const imageProps = {
    source: preview.imageUri,
    contentFit: 'contain',
    cachePolicy: 'none',
  } as const;
  return (
    <Pressable
      role="button"
      aria-label="Enlarge the preview"
      aria-busy={isUpdating}
      onPress={() => setIsEnlarged(true)}
      className="flex-1 p-1.5 active:opacity-75"
    >
      <Image
        {...imageProps}
        accessible
        accessibilityLabel="Preview of the coloring page"
        transition={MOTION_DURATION_MS}
        style={{ flex: 1, opacity: isUpdating ? 0.35 : 1 }}
      />
      {isUpdating && (
        <View className="absolute inset-0 items-center justify-center">
          <ActivityIndicator size="large" color={colors.primary} />
        </View>
      )}
      {isEnlarged && (
        <Dialog
          title="Preview"
          message="Your finished page has no watermark."
          onClose={() => setIsEnlarged(false)}
        >
          <Image
            {...imageProps}
            accessible
            accessibilityLabel="Enlarged preview"
            style={{ width: '100%', aspectRatio, borderRadius: 14 }}
          />
        </Dialog>
      )}
    </Pressable>
  );
}

/** The photo beside the page that it becomes. */
export function PreviewStage({
  photoUri,
  photoSize,
  height,
  preview,
  isUpdating,
  error,
  onRetry,
  onShuffle,
}: PreviewStageProps) {
  const { isTablet, isCompact } = useLayout();
  const photoWidth = isTablet ? 200 : isCompact ? 64 : 80;
  const photoAspectRatio = Math.max(0.7, Math.min(photoSize.width / photoSize.height, 1.4));

  return (
    <View className="flex-row gap-2.5" style={{ minHeight: height }}>
      <View className="items-center justify-between gap-3 py-2" style={{ width: photoWidth }}>
        <View
          className="w-full -rotate-3 rounded-lg bg-white p-1"
          style={{ boxShadow: shadows.panel }}
        >
          <Image
            source={photoUri}
            accessible
            accessibilityLabel="Your photo"
            cachePolicy="none"
            style={{ width: '100%', aspectRatio: photoAspectRatio, borderRadius: 5 }}
          />
        </View>
        {preview && (
          <View className="items-center gap-0.5">
            <IconButton
              icon={Shuffle}
              accessibilityLabel="Shuffle the look"
              color="accent"
              onPress={onShuffle}
            />
            <Text variant="caption" color="label" aria-hidden maxFontSizeMultiplier={1.2}>
              Shuffle
            </Text>
          </View>
        )}
      </View>
      <View
        className="flex-1 justify-center rounded-card bg-white"
        style={{ boxShadow: shadows.panel }}
      >
        {preview ? (
          <PagePreview preview={preview} isUpdating={isUpdating} />
        ) : (
          <PreviewFallback error={error} onRetry={onRetry} />
        )}
      </View>
    </View>
  );
}
