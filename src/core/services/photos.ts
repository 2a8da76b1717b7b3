import type { Rectangle, Size } from '../geometry';

export type PhotoOrigin = 'camera' | 'library';

export interface PickedPhoto {
  uri: string;
  byteCount: number | undefined;
}

export type PickResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  pickPhoto(origin: PhotoOrigin): Promise<PickResult>;
  /** The result of the pick during which Android destroyed the app. `cancelled` if there was none. */
  getPendingResult(): Promise<PickResult>;
}

/** Sizes and rectangles are in pixels of the upright photo, after its EXIF orientation. */
export interface PhotoEditor {
  measurePhoto(uri: string): Promise<Size>;
  /** Crops, resizes, composites on white and encodes. The result has no metadata. */
  renderJpeg(uri: string, crop: Rectangle, outputSize: Size): Promise<Uint8Array>;
}
