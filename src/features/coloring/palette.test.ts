import { getGroupSwatches, SWATCHES } from './palette';

test('has 35 swatches with distinct names and colors', () => {
  expect(SWATCHES).toHaveLength(35);
  expect(new Set(SWATCHES.map((swatch) => swatch.name)).size).toBe(35);
  expect(new Set(SWATCHES.map((swatch) => swatch.color)).size).toBe(35);
});

test('has 10 skin tones and 8 hair colors', () => {
  expect(getGroupSwatches('skin')).toHaveLength(10);
  expect(getGroupSwatches('hair')).toHaveLength(8);
});
