import { ImageFormat, Skia } from '@shopify/react-native-skia';

const JPEG_QUALITY = 90;

export function encodeJpegOnWhite(imageBase64: string): Uint8Array {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(imageBase64));
  if (!image) throw new Error('imageBase64 is not a decodable image.');
  const surface = Skia.Surface.Make(image.width(), image.height());
  if (!surface) throw new Error(`Cannot allocate a ${image.width()}x${image.height()} surface.`);
  surface.getCanvas().clear(Skia.Color('white'));
  surface.getCanvas().drawImage(image, 0, 0);
  const jpegBytes = surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  image.dispose();
  surface.dispose();
  return jpegBytes;
}
