import { useCallback, useState } from 'react';

import type { PhotoEditor, PhotoOrigin, PickedPhoto, Size } from '@/core/services/photos';
import { useServices } from '@/core/services/services';
import { requireParentInChildMode } from '@/features/parent-gate/gateStore';

import { isFileTooLarge, isImageTooSmall, type PhotoProblem } from './photoLimits';

export interface ValidPhoto {
  uri: string;
  size: Size;
}

async function validatePhoto(
  photoEditor: PhotoEditor,
  photo: PickedPhoto,
): Promise<ValidPhoto | PhotoProblem> {
  if (isFileTooLarge(photo)) return 'tooLarge';
  const size = await photoEditor.measurePhoto(photo.uri);
  return isImageTooSmall(size) ? 'tooSmall' : { uri: photo.uri, size };
}

/** Opens the camera or the library, and passes a photo within the limits to `onPhoto`. */
export function usePhotoPicker(onPhoto: (photo: ValidPhoto) => Promise<void>) {
  const { photoPicker, photoEditor } = useServices();
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const [busyOrigin, setBusyOrigin] = useState<PhotoOrigin | null>(null);

  const acceptPhoto = useCallback(
    async (photo: PickedPhoto) => {
      try {
        const result = await validatePhoto(photoEditor, photo);
        if (typeof result === 'string') setProblem(result);
        else await onPhoto(result);
      } catch {
        setProblem('unreadable');
      }
    },
    [photoEditor, onPhoto],
  );

  async function pickPhoto(origin: PhotoOrigin): Promise<void> {
    if (busyOrigin || !(await requireParentInChildMode())) return;
    setProblem(null);
    setBusyOrigin(origin);
    try {
      const result = await photoPicker.pickPhoto(origin);
      if (result.status === 'denied') setProblem('cameraDenied');
      if (result.status === 'picked') await acceptPhoto(result.photo);
    } catch {
      setProblem('unreadable');
    } finally {
      setBusyOrigin(null);
    }
  }

  return { pickPhoto, acceptPhoto, problem, busyOrigin };
}
