// Operations on square images of SIZE by SIZE pixels, stored as flat row-major arrays.

export const SIZE = 512;
export const NEIGHBOR_OFFSETS = [1, SIZE, -1, -SIZE];
/** The value of a pixel outside the icon. Every other value is 0xBBGGRR. */
export const TRANSPARENT = -1;

/** Converts a 0xBBGGRR sRGB color to CIELAB. */
function convertToLab(color) {
  const [red, green, blue] = [0, 8, 16].map((shift) => {
    const value = ((color >> shift) & 255) / 255;
    return value > 0.04045 ? ((value + 0.055) / 1.055) ** 2.4 : value / 12.92;
  });
  const [x, y, z] = [
    (0.4124 * red + 0.3576 * green + 0.1805 * blue) / 0.9505,
    0.2126 * red + 0.7152 * green + 0.0722 * blue,
    (0.0193 * red + 0.1192 * green + 0.9505 * blue) / 1.089,
  ].map((value) => (value > 0.008856 ? Math.cbrt(value) : 7.787 * value + 16 / 116));
  return [116 * y - 16, 500 * (x - y), 200 * (y - z)];
}

/** Returns each pixel's chamfer distance to the boundary of its component. */
function computeBoundaryDistances(labels) {
  const distances = new Float32Array(labels.length);
  const end = labels.length - SIZE - 1;
  const relaxDistance = (index, step) =>
    Math.min(
      distances[index + step] + 1,
      distances[index + step * SIZE] + 1,
      distances[index + step * SIZE - 1] + Math.SQRT2,
      distances[index + step * SIZE + 1] + Math.SQRT2,
    );
  for (let index = SIZE + 1; index < end; index++) {
    const label = labels[index];
    const isInterior =
      labels[index - 1] === label &&
      labels[index + 1] === label &&
      labels[index - SIZE] === label &&
      labels[index + SIZE] === label;
    distances[index] = isInterior ? relaxDistance(index, -1) : 0.5;
  }
  for (let index = end - 1; index > SIZE; index--) {
    distances[index] = Math.min(distances[index], relaxDistance(index, 1));
  }
  return distances;
}

/**
 * Labels the 4-connected areas of equal color. Component 0 is the background. A component's
 * `radius` is that of its largest inscribed circle; `neighbors` maps components to shared lengths.
 */
export function findComponents(colors) {
  const labels = new Int32Array(colors.length).fill(-1);
  const components = [];
  for (let start = 0; start < labels.length; start++) {
    if (labels[start] >= 0) continue;
    const color = colors[start];
    const stack = [start];
    let area = 0;
    labels[start] = components.length;
    while (stack.length > 0) {
      const index = stack.pop();
      area++;
      for (let direction = 0; direction < 4; direction++) {
        const neighbor = index + NEIGHBOR_OFFSETS[direction];
        if (neighbor < 0 || neighbor >= labels.length) continue;
        if (labels[neighbor] < 0 && colors[neighbor] === color) {
          labels[neighbor] = components.length;
          stack.push(neighbor);
        }
      }
    }
    const lab = convertToLab(color);
    components.push({ color, lab, area, radius: 0, perimeter: 0, neighbors: new Map() });
  }

  const addEdge = (component, neighbor) => {
    component.neighbors.set(neighbor, (component.neighbors.get(neighbor) ?? 0) + 1);
    component.perimeter++;
  };
  const distances = computeBoundaryDistances(labels);
  for (let index = 0; index < labels.length - SIZE; index++) {
    const component = components[labels[index]];
    component.radius = Math.max(component.radius, distances[index]);
    for (let direction = 0; direction < 2; direction++) {
      const neighbor = components[labels[index + NEIGHBOR_OFFSETS[direction]]];
      if (neighbor !== component) {
        addEdge(component, neighbor);
        addEdge(neighbor, component);
      }
    }
  }
  return { labels, components };
}

/** Returns a mask of the pixels whose component satisfies `isSelected`. */
export function createMask({ labels, components }, isSelected) {
  const flags = components.map((component) => (isSelected(component) ? 1 : 0));
  return new Uint8Array(labels.length).map((_, index) => flags[labels[index]]);
}

export function listMaskPixels(mask) {
  const pixels = [];
  for (let index = 0; index < mask.length; index++) if (mask[index]) pixels.push(index);
  return pixels;
}

/** Replaces the masked pixels of `colors` by the nearest unmasked color. Clears `mask`. */
export function inpaintMask(colors, mask) {
  let pending = listMaskPixels(mask);
  while (pending.length > 0) {
    const updates = [];
    for (const index of pending) {
      const candidates = NEIGHBOR_OFFSETS.filter((offset) => !mask[index + offset]);
      if (candidates.length > 0) {
        updates.push([index, Math.max(...candidates.map((offset) => colors[index + offset]))]);
      }
    }
    for (const [index, color] of updates) {
      colors[index] = color;
      mask[index] = 0;
    }
    pending = pending.filter((index) => mask[index]);
  }
}

/** The eight neighbors of a pixel, clockwise from the one above. */
export const RING_OFFSETS = [-SIZE, 1 - SIZE, 1, SIZE + 1, SIZE, SIZE - 1, -1, -SIZE - 1];

/** Thins `mask` in place to lines of one pixel (Zhang and Suen, 1984). */
export function thinMask(mask) {
  const isRemovable = (index, isFirstPass) => {
    const ring = RING_OFFSETS.map((offset) => mask[index + offset]);
    const [up, , right, , down, , left] = ring;
    const neighborCount = ring.reduce((sum, value) => sum + value);
    const runCount = ring.filter((value, position) => !value && ring[(position + 1) % 8]).length;
    const isProtected = isFirstPass ? right && down && (up || left) : up && left && (right || down);
    return neighborCount >= 3 && neighborCount <= 6 && runCount === 1 && !isProtected;
  };
  let pixels = listMaskPixels(mask);
  let previousCount;
  do {
    previousCount = pixels.length;
    for (const isFirstPass of [true, false]) {
      for (const index of pixels.filter((pixel) => isRemovable(pixel, isFirstPass)))
        mask[index] = 0;
      pixels = pixels.filter((index) => mask[index]);
    }
  } while (pixels.length < previousCount);
}
