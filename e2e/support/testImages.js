const IMAGE_WIDTH = 900;
const IMAGE_HEIGHT = 700;

/** Draws up to four quadrants, left to right and top to bottom. The others stay transparent. */
async function encodeQuadrants(page, fillStyles, mimeType) {
  const dataUrl = await page.evaluate(
    ({ fills, type, width, height }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      fills.forEach((fill, index) => {
        context.fillStyle = fill;
        context.fillRect(
          ((index % 2) * width) / 2,
          (Math.floor(index / 2) * height) / 2,
          width / 2,
          height / 2,
        );
      });
      return canvas.toDataURL(type);
    },
    { fills: fillStyles, type: mimeType, width: IMAGE_WIDTH, height: IMAGE_HEIGHT },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** A JPEG APP1 segment: big-endian EXIF whose only tag is 0x0112, the orientation. */
const createExifSegment = (orientation) =>
  Buffer.from(
    `ffe100224578696600004d4d002a000000080001011200030000000100${orientation.toString(16).padStart(2, '0')}000000000000`,
    'hex',
  );

async function createQuadrantJpeg(page, orientation) {
  const jpeg = await encodeQuadrants(page, ['#f00', '#0f0', '#00f', '#ff0'], 'image/jpeg');
  const buffer = Buffer.concat([
    jpeg.subarray(0, 2),
    createExifSegment(orientation),
    jpeg.subarray(2),
  ]);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

async function createTransparentPng(page) {
  return {
    name: 'drawing.png',
    mimeType: 'image/png',
    buffer: await encodeQuadrants(page, ['#000'], 'image/png'),
  };
}

const COLOR_NAMES = {
  '000': 'black',
  100: 'red',
  '010': 'green',
  '001': 'blue',
  110: 'yellow',
  111: 'white',
};

/** The color at the center of each quadrant of an <img>. */
async function readQuadrantColors(imageLocator) {
  const channelBits = await imageLocator.evaluate(async (image) => {
    await image.decode();
    const context = new OffscreenCanvas(100, 100).getContext('2d');
    context.drawImage(image, 0, 0, 100, 100);
    return [
      [25, 25],
      [75, 25],
      [25, 75],
      [75, 75],
    ].map(([x, y]) =>
      context
        .getImageData(x, y, 1, 1)
        .data.slice(0, 3)
        .map((value) => value >> 7)
        .join(''),
    );
  });
  return channelBits.map((bits) => COLOR_NAMES[bits]);
}

module.exports = { createQuadrantJpeg, createTransparentPng, readQuadrantColors };
