import * as fc from 'fast-check';

import { getCenteredCrop, moveCrop, resizeCrop, roundCrop, zoomCrop } from './cropGeometry';
import { getUploadSize, isImageTooSmall } from './photoLimits';

const photo = { width: 4000, height: 3000 };
const side = fc.integer({ min: 256, max: 12_000 });
const delta = fc.integer({ min: -9000, max: 9000 });
const gesture = fc.oneof(
  fc.tuple(delta, delta).map(
    ([x, y]) =>
      (crop, size) =>
        moveCrop(crop, x, y, size),
  ),
  fc
    .double({ min: 0.1, max: 10, noNaN: true })
    .map((factor) => (crop, size) => zoomCrop(crop, factor, size)),
  fc.tuple(fc.record({ isLeft: fc.boolean(), isTop: fc.boolean() }), delta, delta).map(
    ([corner, x, y]) =>
      (crop, size) =>
        resizeCrop(crop, corner, x, y, size),
  ),
);

function checkAfterGestures(assertCrop) {
  const property = fc.property(
    fc.record({ width: side, height: side }),
    fc.array(gesture),
    (size, gestures) => {
      const crop = gestures.reduce((current, apply) => apply(current, size), getCenteredCrop(size));
      assertCrop(roundCrop(crop, size), size);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
}

test('any gestures keep the crop inside the photo', () => {
  checkAfterGestures((crop, size) => {
    expect(Math.min(crop.x, crop.y)).toBeGreaterThanOrEqual(0);
    expect(crop.x + crop.width).toBeLessThanOrEqual(size.width);
    expect(crop.y + crop.height).toBeLessThanOrEqual(size.height);
  });
});

test('any gestures give an upload that the server accepts', () => {
  checkAfterGestures((crop) => expect(isImageTooSmall(getUploadSize(crop))).toBe(false));
});

test('dragging a corner leaves the opposite corner fixed', () => {
  const crop = resizeCrop(getCenteredCrop(photo), { isLeft: true, isTop: true }, 1000, 500, photo);
  expect(crop).toEqual({ x: 1000, y: 500, width: 3000, height: 2500 });
});

test('zooming in keeps the center', () => {
  expect(zoomCrop(getCenteredCrop(photo), 2, photo)).toEqual({
    x: 1000,
    y: 750,
    width: 2000,
    height: 1500,
  });
});

test('an upload is resized to a longest side of 1536 px', () => {
  expect(getUploadSize(photo)).toEqual({ width: 1536, height: 1152 });
});

test('a small photo is not enlarged', () => {
  expect(getUploadSize({ width: 300, height: 400 })).toEqual({ width: 300, height: 400 });
});
