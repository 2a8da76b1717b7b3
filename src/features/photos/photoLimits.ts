import type { Size } from '@/core/geometry';
import type { PickedPhoto } from '@/core/services/photos';

export const MIN_PHOTO_SIDE = 256;
const MAX_PHOTO_BYTE_COUNT = 20 * 1024 * 1024;
const UPLOAD_LONGEST_SIDE = 1536;

/** Of a crop. Keeps the shorter side above MIN_PHOTO_SIDE after resizing. */
export const MAX_ASPECT_RATIO = 5;

export type PhotoProblem = 'tooLarge' | 'tooSmall' | 'unreadable' | 'cameraDenied';

export const PHOTO_PROBLEM_MESSAGES: Record<PhotoProblem, string> = {
  tooLarge: 'That photo is over 20 MB. Please choose a smaller one.',
  tooSmall: `That photo is too small to draw from. Please choose one that is at least ${MIN_PHOTO_SIDE} pixels on each side.`,
  unreadable: 'We couldn’t open that photo. Please choose another one.',
  cameraDenied:
    'Crayonberry isn’t allowed to use the camera. You can turn it on in your phone’s settings.',
};

export const isFileTooLarge = (photo: PickedPhoto) => (photo.byteCount ?? 0) > MAX_PHOTO_BYTE_COUNT;

export const isImageTooSmall = (size: Size) => Math.min(size.width, size.height) < MIN_PHOTO_SIDE;

/** Scales down to the upload's longest side, and never up. */
export function getUploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, UPLOAD_LONGEST_SIDE / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
