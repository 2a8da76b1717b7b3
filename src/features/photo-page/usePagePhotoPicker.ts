import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import type { PhotoOrigin } from '@/core/services/photos';
import { useServices } from '@/core/services/services';
import { useStoredValue } from '@/core/storage/storedValues';
import { usePhotoPicker } from '@/features/photos/usePhotoPicker';

import { usePhotoDraft } from './usePhotoDraft';

const flagSchema = z.boolean();

/** Still true at start-up when Android destroyed the app while the camera or the library was open. */
export const useIsPickerOpen = () => useStoredValue('isPagePhotoPickerOpen', flagSchema);

/** Picks the photo of a page and opens the crop step. On mount, it resumes an interrupted pick. */
export function usePagePhotoPicker() {
  const { photoPicker } = useServices();
  const { startDraft } = usePhotoDraft();
  const [isPickerOpen, setIsPickerOpen] = useIsPickerOpen();
  const picker = usePhotoPicker(async (photo) => {
    await startDraft(photo);
    router.navigate('/photo-page/crop');
  });

  const resumePick = useEffectEvent(async () => {
    if (!isPickerOpen) return;
    setIsPickerOpen(undefined);
    const photo = await photoPicker.getPendingPhoto();
    if (photo) await picker.acceptPhoto(photo);
  });
  useEffect(() => void resumePick(), []);

  async function pickPhoto(origin: PhotoOrigin) {
    setIsPickerOpen(true);
    await picker.pickPhoto(origin);
    setIsPickerOpen(undefined);
  }

  return { ...picker, pickPhoto };
}
