import type { Rectangle, Size } from '@/core/geometry';

import { MAX_ASPECT_RATIO, MIN_PHOTO_SIDE } from './photoLimits';

// Every rectangle is in pixels of the upright photo. The gestures call these on the UI thread.

export interface Corner {
  isLeft: boolean;
  isTop: boolean;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** The largest centered crop whose longer side is at most `maxAspectRatio` times the shorter. */
export function getCenteredCrop(photo: Size, maxAspectRatio = MAX_ASPECT_RATIO): Rectangle {
  const width = Math.min(photo.width, photo.height * maxAspectRatio);
  const height = Math.min(photo.height, photo.width * maxAspectRatio);
  return { x: (photo.width - width) / 2, y: (photo.height - height) / 2, width, height };
}

export function moveCrop(crop: Rectangle, deltaX: number, deltaY: number, photo: Size): Rectangle {
  'worklet';
  return {
    x: clampValue(crop.x + deltaX, 0, photo.width - crop.width),
    y: clampValue(crop.y + deltaY, 0, photo.height - crop.height),
    width: crop.width,
    height: crop.height,
  };
}

/** Shrinks the crop about its center for a `zoomFactor` above 1, and grows it below 1. */
export function zoomCrop(crop: Rectangle, zoomFactor: number, photo: Size): Rectangle {
  'worklet';
  const scale = clampValue(
    1 / zoomFactor,
    MIN_PHOTO_SIDE / Math.min(crop.width, crop.height),
    Math.min(photo.width / crop.width, photo.height / crop.height),
  );
  const resized = { x: crop.x, y: crop.y, width: crop.width * scale, height: crop.height * scale };
  return moveCrop(
    resized,
    (crop.width - resized.width) / 2,
    (crop.height - resized.height) / 2,
    photo,
  );
}

/** Moves one corner while the opposite one stays fixed. */
export function resizeCrop(
  crop: Rectangle,
  { isLeft, isTop }: Corner,
  deltaX: number,
  deltaY: number,
  photo: Size,
): Rectangle {
  'worklet';
  const right = crop.x + crop.width;
  const bottom = crop.y + crop.height;
  const width = clampValue(
    crop.width + (isLeft ? -deltaX : deltaX),
    Math.max(MIN_PHOTO_SIDE, crop.height / MAX_ASPECT_RATIO),
    Math.min(isLeft ? right : photo.width - crop.x, crop.height * MAX_ASPECT_RATIO),
  );
  const height = clampValue(
    crop.height + (isTop ? -deltaY : deltaY),
    Math.max(MIN_PHOTO_SIDE, width / MAX_ASPECT_RATIO),
    Math.min(isTop ? bottom : photo.height - crop.y, width * MAX_ASPECT_RATIO),
  );
  return { x: isLeft ? right - width : crop.x, y: isTop ? bottom - height : crop.y, width, height };
}

/** Whole pixels inside the photo, as the native crop requires. */
export function roundCrop(crop: Rectangle, photo: Size): Rectangle {
  const [x, y] = [Math.round(crop.x), Math.round(crop.y)];
  return moveCrop(
    { x, y, width: Math.round(crop.width), height: Math.round(crop.height) },
    0,
    0,
    photo,
  );
}

/** The transform from photo pixels to view points that centers `viewport` in `view`. */
export function fitViewport(viewport: Rectangle, view: Size, margin: number) {
  'worklet';
  const scale = Math.min(
    (view.width - 2 * margin) / viewport.width,
    (view.height - 2 * margin) / viewport.height,
  );
  return {
    scale,
    offsetX: view.width / 2 - (viewport.x + viewport.width / 2) * scale,
    offsetY: view.height / 2 - (viewport.y + viewport.height / 2) * scale,
  };
}
