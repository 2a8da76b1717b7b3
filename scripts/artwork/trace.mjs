// Turns pixel boundaries and skeletons into SVG path data. A chain is an array of pixel indices;
// it is closed when its first and last index are equal.

import fitCurve from 'fit-curve';

import {
  listMaskPixels,
  NEIGHBOR_OFFSETS,
  RING_OFFSETS,
  SIZE,
  thinMask,
  TRANSPARENT,
} from './raster.mjs';

/** In pixels. Shorter branches of a skeleton are artifacts of thinning. */
const MIN_SPUR_LENGTH = 12;
/** In square pixels. */
const MAX_SQUARED_FIT_ERROR = 0.8;

function addEdge(graph, from, to) {
  graph.set(from, [...(graph.get(from) ?? []), to]);
}

/** Splits an undirected graph into chains that end at its junctions and end points. */
function extractChains(graph) {
  const degrees = new Map([...graph].map(([vertex, neighbors]) => [vertex, neighbors.length]));
  const endpoints = [...graph.keys()].filter((vertex) => degrees.get(vertex) !== 2);
  const chains = [];
  for (const start of [...endpoints, ...graph.keys()]) {
    while (graph.get(start).length > 0) {
      const chain = [start];
      let vertex = start;
      do {
        const next = graph.get(vertex).pop();
        graph.get(next).splice(graph.get(next).indexOf(vertex), 1);
        chain.push(next);
        vertex = next;
      } while (degrees.get(vertex) === 2 && graph.get(vertex).length > 0);
      const isSpur = (degrees.get(start) === 1) !== (degrees.get(vertex) === 1);
      chains.push({ chain, isSpur });
    }
  }
  return chains;
}

/** Traces each boundary between two opaque colors once. */
export function traceColorBoundaries(colors) {
  const graph = new Map();
  for (let index = SIZE; index < colors.length; index++) {
    if (colors[index] === TRANSPARENT) continue;
    for (const [neighbor, end] of [
      [index - SIZE, index + 1],
      [index - 1, index + SIZE],
    ]) {
      if (colors[neighbor] !== colors[index] && colors[neighbor] !== TRANSPARENT) {
        addEdge(graph, index, end);
        addEdge(graph, end, index);
      }
    }
  }
  return extractChains(graph).map(({ chain }) => chain);
}

/** Traces the center lines of the thin shapes in `mask`. */
export function traceCenterLines(mask) {
  thinMask(mask);
  const graph = new Map();
  for (const index of listMaskPixels(mask)) {
    const ring = RING_OFFSETS.map((offset) => mask[index + offset]);
    // A diagonal edge is redundant where an orthogonal neighbor already connects the two pixels.
    const offsets = RING_OFFSETS.filter(
      (_, position) =>
        ring[position] &&
        (position % 2 === 0 || (!ring[position - 1] && !ring[(position + 1) % 8])),
    );
    graph.set(
      index,
      offsets.map((offset) => index + offset),
    );
  }
  return extractChains(graph)
    .filter(({ chain, isSpur }) => !isSpur || chain.length >= MIN_SPUR_LENGTH)
    .map(({ chain }) => chain);
}

/** Traces the outlines of `mask` clockwise and its holes counterclockwise, for the nonzero rule. */
export function traceOutlines(mask) {
  const graph = new Map();
  for (const index of listMaskPixels(mask)) {
    const corners = [index + 1, index + SIZE + 1, index + SIZE, index];
    NEIGHBOR_OFFSETS.forEach((offset, side) => {
      if (!mask[index + offset]) addEdge(graph, corners[side], corners[(side + 1) % 4]);
    });
  }
  const chains = [];
  for (const [start, successors] of graph) {
    while (successors.length > 0) {
      const chain = [start];
      do chain.push(graph.get(chain.at(-1)).pop());
      while (chain.at(-1) !== start);
      chains.push(chain);
    }
  }
  return chains;
}

function smoothPoints(points, isClosed, iterationCount) {
  let smoothed = isClosed ? points.slice(0, -1) : points;
  const count = smoothed.length;
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    smoothed = smoothed.map((point, index, all) => {
      if (!isClosed && (index === 0 || index === count - 1)) return point;
      const [previous, next] = [all.at(index - 1), all[(index + 1) % count]];
      return [(previous[0] + point[0] + next[0]) / 3, (previous[1] + point[1] + next[1]) / 3];
    });
  }
  return isClosed ? [...smoothed, smoothed[0]] : smoothed;
}

/** Smooths each chain with `iterationCount` passes of a box filter and fits cubic curves to it. */
export function formatChains(chains, iterationCount) {
  const formatPoint = (point) => point.map((value) => Number(value.toFixed(1))).join(' ');
  const formatChain = (chain) => {
    const isClosed = chain[0] === chain.at(-1);
    const points = chain.map((index) => [index % SIZE, Math.floor(index / SIZE)]);
    const samples = smoothPoints(points, isClosed, iterationCount).filter(
      (_, index) => index % 2 === 0 || index === points.length - 1,
    );
    const curves = fitCurve(samples, MAX_SQUARED_FIT_ERROR).map(
      (curve) => `C${curve.slice(1).map(formatPoint).join(' ')}`,
    );
    return `M${formatPoint(samples[0])}${curves.join('')}${isClosed ? 'Z' : ''}`;
  };
  return chains.map(formatChain).join('');
}
