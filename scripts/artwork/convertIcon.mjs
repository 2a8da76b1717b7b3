// Converts a flat-color icon to line art. Stroking the icon's own paths would blot its small parts,
// so the icon is rasterized, simplified by color, and traced.

import { Resvg } from '@resvg/resvg-js';

import { createMask, findComponents, inpaintMask, SIZE, TRANSPARENT } from './raster.mjs';
import { formatChains, traceCenterLines, traceColorBoundaries, traceOutlines } from './trace.mjs';

/** Lengths are pixels of the SIZE by SIZE raster. */
const PADDING = 16;
const STROKE_WIDTH = 9;
const SPECK = { maxRadius: 1.6, maxArea: 24 };
/** Small dark shapes, such as pupils, stay solid. */
const INK = { maxLightness: 32, maxArea: 3200, maxRadius: 27 };
const GLOSS = { maxRadius: 18, maxColorDifference: 42 };
const RESVG_CRISP_EDGES = 1;

/** Replaces each gradient by its middle color, and removes translucent shading. */
function flattenShading(body) {
  const gradientPattern = /<(linear|radial)Gradient[^>]*?id="([^"]+)"[^>]*>(.*?)<\/\1Gradient>/gs;
  const colors = new Map();
  for (const [, , id, stops] of body.matchAll(gradientPattern)) {
    const stopColors = [...stops.matchAll(/stop-color="([^"]+)"/g)].map((match) => match[1]);
    colors.set(id, stops.includes('stop-opacity') ? 'none' : stopColors[stopColors.length >> 1]);
  }
  return body
    .replace(
      /(fill|stroke)="url\(#([^)]+)\)"/g,
      (_, attribute, id) => `${attribute}="${colors.get(id) ?? '#888'}"`,
    )
    .replace(/<(path|circle|ellipse|rect)[^>]* opacity="\.[0-4]\d*"[^>]*\/>/g, '');
}

function rasterizeIcon({ body, width, height }) {
  const scale = (SIZE - 2 * PADDING) / Math.max(width, height);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
    <g transform="translate(${PADDING} ${PADDING}) scale(${scale})">${flattenShading(body)}</g></svg>`;
  const options = { shapeRendering: RESVG_CRISP_EDGES, font: { loadSystemFonts: false } };
  const { pixels } = new Resvg(svg, options).render();
  const isInside = (coordinate) => coordinate > 2 && coordinate < SIZE - 3;
  return new Int32Array(SIZE * SIZE).map((_, index) =>
    pixels[index * 4 + 3] >= 128 && isInside(index % SIZE) && isInside(index / SIZE)
      ? pixels.readUIntLE(index * 4, 3)
      : TRANSPARENT,
  );
}

/** The CIE76 difference of two components' colors. */
function getColorDifference(first, second) {
  if (first.color === TRANSPARENT || second.color === TRANSPARENT) return Infinity;
  return Math.hypot(...first.lab.map((value, channel) => value - second.lab[channel]));
}

function removeSpecks(colors) {
  const isSpeck = ({ radius, area }) => radius < SPECK.maxRadius || area < SPECK.maxArea;
  inpaintMask(colors, createMask(findComponents(colors), isSpeck));
}

/** Gives each component the color of a larger neighbor within `mergeThreshold`. */
function mergeSimilarColors(colors, mergeThreshold) {
  const { labels, components } = findComponents(colors);
  for (const component of components.toSorted((first, second) => second.area - first.area)) {
    const [closest] = [...component.neighbors.keys()]
      .filter((neighbor) => neighbor.area > component.area)
      .sort((a, b) => getColorDifference(component, a) - getColorDifference(component, b));
    if (closest && getColorDifference(component, closest) < mergeThreshold) {
      component.color = closest.color;
    }
  }
  labels.forEach((label, index) => (colors[index] = components[label].color));
}

/** The neighbor that shares the longest boundary with `component`. */
function getMainNeighbor(component) {
  return [...component.neighbors].sort((first, second) => second[1] - first[1])[0][0];
}

/** Decides how a component is drawn: as an outlined 'area', solid 'ink', a 'line', or 'omitted'. */
function classifyComponent(component, background) {
  const { area, radius, neighbors, perimeter } = component;
  if (component.color === TRANSPARENT) return radius < STROKE_WIDTH * 0.4 ? 'omitted' : 'area';

  const mainNeighbor = getMainNeighbor(component);
  const colorDifference = getColorDifference(component, mainNeighbor);
  const elongation = area / (4 * radius * radius);
  const exteriorRatio = (neighbors.get(background) ?? 0) / perimeter;
  const isDark = component.lab[0] < INK.maxLightness;
  const isDarker = mainNeighbor.color === TRANSPARENT || component.lab[0] < mainNeighbor.lab[0];
  const isThin = radius < STROKE_WIDTH * (elongation > 2.5 && isDarker ? 1 : 0.8);

  const isSmall = area < INK.maxArea && radius < INK.maxRadius;
  if (isDark && isSmall && exteriorRatio < 0.3 && (!isThin || elongation < 2.5)) return 'ink';
  if (!isThin) {
    const isFaint = radius < GLOSS.maxRadius && colorDifference < GLOSS.maxColorDifference;
    return neighbors.size === 1 && !isDarker && elongation > 1.4 && isFaint ? 'omitted' : 'area';
  }
  if (exteriorRatio > 0.6) return elongation > 1.5 && radius < STROKE_WIDTH * 0.6 ? 'line' : 'area';
  if (elongation > 1.8) {
    const isEnclosed = neighbors.get(mainNeighbor) / perimeter > 0.7;
    return isDarker && exteriorRatio < 0.15 && (isEnclosed || isDark) ? 'line' : 'omitted';
  }
  const isDot = isDarker && colorDifference > 30 && exteriorRatio === 0 && neighbors.size < 3;
  return isDot ? 'ink' : 'omitted';
}

function classifyComponents([background, ...components]) {
  const kinds = new Map([[background, 'area']]);
  for (const component of components) {
    kinds.set(component, classifyComponent(component, background));
  }
  // The highlight of an eye is a hole in the ink, without an outline of its own.
  for (const component of components) {
    const isHighlight = component.lab[0] > 70 && component.radius < STROKE_WIDTH * 1.3;
    const mainNeighbor = getMainNeighbor(component);
    if (isHighlight && kinds.get(mainNeighbor) === 'ink' && component.area < mainNeighbor.area) {
      kinds.set(component, 'omitted');
    }
  }
  return kinds;
}

/**
 * Returns SVG path data for the silhouette, the inner lines and the solid ink of `icon`, and the
 * length of the inner lines in pixels. Colors closer than `mergeThreshold` get no line between them.
 */
export function convertIcon(icon, mergeThreshold) {
  const colors = rasterizeIcon(icon);
  removeSpecks(colors);
  mergeSimilarColors(colors, mergeThreshold);

  const labeling = findComponents(colors);
  const kinds = classifyComponents(labeling.components);
  const inkMask = createMask(labeling, (component) => kinds.get(component) === 'ink');
  const lineMask = createMask(labeling, (component) => kinds.get(component) === 'line');
  inpaintMask(
    colors,
    createMask(labeling, (component) => kinds.get(component) !== 'area'),
  );

  const boundaries = traceColorBoundaries(colors);
  const centerLines = traceCenterLines(lineMask);
  return {
    silhouette: formatChains(traceOutlines(colors.map((color) => color !== TRANSPARENT)), 12),
    lines: formatChains(boundaries, 20) + formatChains(centerLines, 24),
    ink: formatChains(traceOutlines(inkMask), 6),
    lineLength: [...boundaries, ...centerLines].reduce((sum, chain) => sum + chain.length, 0),
  };
}
