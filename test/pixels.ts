import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

function readBytes(image: SkImage, x: number, y: number, width: number, height: number) {
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const bytes = image.readPixels(Math.round(x), Math.round(y), { width, height, ...format });
  if (!bytes) throw new Error(`Failed to read ${width}x${height} pixels at ${x}, ${y}`);
  return Buffer.from(bytes as Uint8Array);
}

/** Returns the pixel's color as `#RRGGBB`. */
export function readPixelColor(image: SkImage, x: number, y: number): string {
  return `#${readBytes(image, x, y, 1, 1).toString('hex', 0, 3).toUpperCase()}`;
}

export function readAllPixels(image: SkImage): Buffer {
  return readBytes(image, 0, 0, image.width(), image.height());
}

export function decodeDataUri(dataUri: string): SkImage {
  const base64 = dataUri.slice(dataUri.indexOf(',') + 1);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  if (!image) throw new Error('dataUri holds no decodable image');
  return image;
}
