import { router } from 'expo-router';
import { z } from 'zod';

import { useStoredValue } from '@/core/storage/storedValues';
import { usePhotoPicker } from '@/features/photos/usePhotoPicker';

import { usePhotoDraft } from './usePhotoDraft';

const flagSchema = z.boolean();

/** Still true at start-up when Android destroyed the app while the camera or the library was open. */
export const useIsPickerOpen = () => useStoredValue('isPagePhotoPickerOpen', flagSchema);

/** Picks the photo of a page and opens the crop step. */
export function usePagePhotoPicker() {
  const { startDraft } = usePhotoDraft();
  const [isOpen = false, onOpenChange] = useIsPickerOpen();
  return usePhotoPicker({ isOpen, onOpenChange }, async (photo) => {
    await startDraft(photo);
    router.navigate('/photo-page/crop');
  });
}
