import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PhotoEditor } from '../photos';
import { encodeJpegOnWhite } from './encodeJpegOnWhite';

// A context and its image each hold a decoded bitmap, so both are released without waiting for GC.
export const devicePhotoEditor: PhotoEditor = {
  async measurePhoto(uri) {
    const context = ImageManipulator.manipulate(uri);
    const image = await context.renderAsync();
    const size = { width: image.width, height: image.height };
    context.release();
    image.release();
    return size;
  },

  async renderJpeg(uri, crop, outputSize) {
    const context = ImageManipulator.manipulate(uri)
      .crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height })
      .resize(outputSize);
    const image = await context.renderAsync();
    // The manipulator's own JPEG encoder turns transparent pixels black.
    const { base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
    context.release();
    image.release();
    if (!base64) throw new Error('ImageRef.saveAsync returned no base64 data.');
    return encodeJpegOnWhite(base64);
  },
};
