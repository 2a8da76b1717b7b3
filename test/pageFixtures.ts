import type { Operation } from '@/features/coloring/operations';
import type { PageDocument } from '@/features/coloring/pageDocument';

const LINE_WIDTH = 10;
/** How far a region reaches under the line around it. */
const REGION_GROWTH = 2;

function buildRectanglePath(left: number, top: number, right: number, bottom: number): string {
  return `M${left} ${top}H${right}V${bottom}H${left}Z`;
}

/** Returns a page of equal cells between black lines. Regions are numbered row by row. */
export function createGridPage(
  columnCount: number,
  rowCount: number,
  { width, height } = { width: 1000, height: 1400 },
): PageDocument {
  const cellWidth = width / columnCount;
  const cellHeight = height / rowCount;
  const buildCellPaths = (inset: number) =>
    Array.from({ length: columnCount * rowCount }, (_, index) => {
      const left = (index % columnCount) * cellWidth;
      const top = Math.floor(index / columnCount) * cellHeight;
      const [right, bottom] = [left + cellWidth, top + cellHeight];
      return buildRectanglePath(left + inset, top + inset, right - inset, bottom - inset);
    });
  return {
    version: 1,
    width,
    height,
    lineArt: buildRectanglePath(0, 0, width, height) + buildCellPaths(LINE_WIDTH / 2).join(''),
    regions: buildCellPaths(LINE_WIDTH / 2 - REGION_GROWTH).map((path) => ({ path })),
  };
}

/** Returns a wavy stroke of `pointCount` points whose position and color depend on `seed`. */
export function createStroke(seed: number, pointCount = 40): Operation {
  const startX = 50 + ((seed * 137) % 600);
  const startY = 100 + ((seed * 311) % 1200);
  const points = Array.from({ length: pointCount }, (_, index) => [
    startX + Math.round((index * 3000) / pointCount) / 10,
    startY + Math.round(Math.sin(index / 4) * 400) / 10,
  ]).flat();
  const color = `#${((seed * 2654435761) % 0x1000000).toString(16).padStart(6, '0')}`;
  return { kind: 'brush', color, width: 24, points };
}
