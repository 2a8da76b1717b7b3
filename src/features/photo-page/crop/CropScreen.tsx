import { useMutation } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Maximize from 'lucide-react-native/icons/maximize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Rectangle, Size } from '@/core/geometry';
import { Button } from '@/core/ui/Button';
import { IconButton } from '@/core/ui/IconButton';
import { Screen } from '@/core/ui/Screen';
import { getCenteredCrop, roundCrop, zoomCrop } from '@/features/photos/cropGeometry';
import { PhotoProblemNotice } from '@/features/photos/PhotoProblemNotice';

import { usePhotoDraft, type PhotoDraft } from '../usePhotoDraft';
import { WithPhotoDraft } from '../WithPhotoDraft';
import { CropView } from './CropView';

const ZOOM_STEP = 1.3;

function CropEditor({ draft }: { draft: PhotoDraft }) {
  const { getFileUri, saveCrop } = usePhotoDraft();
  const [view, setView] = useState<Size | null>(null);
  const crop = useSharedValue(draft.crop);
  const viewport = useSharedValue(draft.crop);
  const saveMutation = useMutation({
    mutationFn: () => saveCrop(draft, roundCrop(crop.get(), draft.size)),
    onSuccess: () => router.navigate('/photo-page/preview'),
  });

  function setCrop(nextCrop: Rectangle) {
    crop.set(nextCrop);
    viewport.set(nextCrop);
  }
  const applyZoom = (factor: number) => setCrop(zoomCrop(crop.get(), factor, draft.size));

  return (
    <Screen
      header={{ title: 'Crop your photo', subtitle: 'Pinch, drag or pull a corner' }}
      isScrollable={false}
      footer={
        <Button
          label="See the page"
          icon={ArrowRight}
          isLoading={saveMutation.isPending}
          onPress={() => saveMutation.mutate()}
        />
      }
    >
      {/* The swipe-back gesture would take over a drag of the left corners. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <View className="flex-1 overflow-hidden rounded-panel border-rim border-white bg-ink">
        <View
          testID="crop-view"
          className="flex-1"
          onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}
        >
          {view && view.width > 0 && (
            <CropView
              uri={getFileUri(draft.sourcePath)}
              photo={draft.size}
              view={{ width: view.width, height: view.height }}
              state={{ crop, viewport }}
            />
          )}
        </View>
      </View>
      <PhotoProblemNotice problem={saveMutation.isError ? 'unreadable' : null} />
      <View className="flex-row items-center justify-center gap-3">
        <IconButton
          icon={ZoomOut}
          accessibilityLabel="Zoom out"
          onPress={() => applyZoom(1 / ZOOM_STEP)}
        />
        <Button
          label="Whole photo"
          icon={Maximize}
          variant="outline"
          className="shrink"
          onPress={() => setCrop(getCenteredCrop(draft.size))}
        />
        <IconButton
          icon={ZoomIn}
          accessibilityLabel="Zoom in"
          onPress={() => applyZoom(ZOOM_STEP)}
        />
      </View>
    </Screen>
  );
}

export function CropScreen() {
  return (
    <WithPhotoDraft>
      {(draft) => <CropEditor key={draft.sourcePath} draft={draft} />}
    </WithPhotoDraft>
  );
}
