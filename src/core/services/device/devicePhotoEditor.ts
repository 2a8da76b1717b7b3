import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PhotoEditor } from '../photos';
import { encodeJpegOnWhite } from './encodeJpegOnWhite';

export const devicePhotoEditor: PhotoEditor = {
  async measurePhoto(uri) {
    const image = await ImageManipulator.manipulate(uri).renderAsync();
    const size = { width: image.width, height: image.height };
    image.release();
    return size;
  },

  async renderJpeg(uri, crop, outputSize) {
    const image = await ImageManipulator.manipulate(uri)
      .crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height })
      .resize(outputSize)
      .renderAsync();
    // The manipulator's own JPEG encoder turns transparent pixels black.
    const { base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
    image.release();
    if (!base64) throw new Error('ImageRef.saveAsync returned no base64 data.');
    return encodeJpegOnWhite(base64);
  },
};
