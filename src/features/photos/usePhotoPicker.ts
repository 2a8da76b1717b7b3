import { useEffect, useEffectEvent, useState } from 'react';

import type { Size } from '@/core/geometry';
import type { PhotoEditor, PhotoOrigin, PickedPhoto, PickResult } from '@/core/services/photos';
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

/**
 * Android may destroy the app while the camera or the library is open, so the screen stores whether
 * its picker is open, with whatever else it needs after a restart.
 */
export interface StoredPickerState {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

/**
 * Opens the camera or the library, and passes a photo within the limits to `onPhoto`. If `isOpen` is
 * true on mount, it resumes the interrupted pick.
 */
export function usePhotoPicker(
  { isOpen, onOpenChange }: StoredPickerState,
  onPhoto: (photo: ValidPhoto) => Promise<void>,
) {
  const { photoPicker, photoEditor } = useServices();
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const [busyOrigin, setBusyOrigin] = useState<PhotoOrigin | null>(null);

  async function acceptResult(result: PickResult): Promise<void> {
    if (result.status === 'denied') setProblem('cameraDenied');
    if (result.status !== 'picked') return;
    const photo = await validatePhoto(photoEditor, result.photo);
    if (typeof photo === 'string') setProblem(photo);
    else await onPhoto(photo);
  }

  const completePick = (pick: Promise<PickResult>) =>
    pick
      .finally(() => onOpenChange(false))
      .then(acceptResult)
      .catch(() => setProblem('unreadable'));

  async function pickPhoto(origin: PhotoOrigin): Promise<void> {
    if (busyOrigin || !(await requireParentInChildMode())) return;
    setProblem(null);
    setBusyOrigin(origin);
    onOpenChange(true);
    await completePick(photoPicker.pickPhoto(origin));
    setBusyOrigin(null);
  }

  const resumePick = useEffectEvent(() => {
    if (isOpen) void completePick(photoPicker.getPendingResult());
  });
  useEffect(() => resumePick(), []);

  return { pickPhoto, problem, busyOrigin };
}
