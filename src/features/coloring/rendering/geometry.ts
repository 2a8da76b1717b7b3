import { FillType, Skia, type SkPath, type SkRect } from '@shopify/react-native-skia';

import type { Point, Size } from '@/core/geometry';

import type { Operation } from '../operations';
import type { DrawablePage } from '../pageDocument';

type Region = { path: SkPath; bounds: SkRect };

/** A page's paths, parsed once. */
export type PageGeometry = Size & { lineArt: SkPath; regions: Region[] };

/** A near miss is resolved by sampling this many concentric rings, with this many points each. */
const SNAP_RING_COUNT = 12;
const SNAP_DIRECTION_COUNT = 16;

function parseEvenOddPath(pathData: string): SkPath {
  const parsedPath = Skia.Path.MakeFromSVGString(pathData || 'M0 0');
  if (!parsedPath) throw new Error(`Invalid SVG path data: ${pathData.slice(0, 40)}`);
  const builder = Skia.PathBuilder.MakeFromPath(parsedPath);
  const path = builder.setFillType(FillType.EvenOdd).build();
  builder.dispose();
  parsedPath.dispose();
  return path;
}

export function createPageGeometry(page: DrawablePage): PageGeometry {
  const regions = (page.regions ?? []).map((region) => {
    const path = parseEvenOddPath(region.path);
    // Plain numbers keep the hit test's inner loop free of native calls.
    const { x, y, width, height } = path.getBounds();
    return { path, bounds: { x, y, width, height } };
  });
  const lineArt = parseEvenOddPath(page.lineArt ?? '');
  return { width: page.width, height: page.height, lineArt, regions };
}

export function disposePageGeometry(geometry: PageGeometry): void {
  geometry.lineArt.dispose();
  geometry.regions.forEach((region) => region.path.dispose());
}

export function getOperationBounds({ regions }: PageGeometry, operation: Operation): SkRect {
  if (operation.kind === 'fill') {
    return regions[operation.region]?.bounds ?? { x: 0, y: 0, width: 0, height: 0 };
  }
  const xValues = operation.points.filter((_, index) => index % 2 === 0);
  const yValues = operation.points.filter((_, index) => index % 2 === 1);
  const radius = operation.width / 2;
  const x = Math.min(...xValues) - radius;
  const y = Math.min(...yValues) - radius;
  return {
    x,
    y,
    width: Math.max(...xValues) + radius - x,
    height: Math.max(...yValues) + radius - y,
  };
}

function findContainingRegion(regions: Region[], x: number, y: number): number {
  'worklet';
  return regions.findIndex(
    ({ bounds, path }) =>
      x >= bounds.x &&
      x <= bounds.x + bounds.width &&
      y >= bounds.y &&
      y <= bounds.y + bounds.height &&
      path.contains(x, y),
  );
}

/**
 * Returns the index of the region at `point`, else of the closest one within `snapRadius` page
 * units, else null.
 */
export function findRegionIndex(
  { regions }: PageGeometry,
  point: Point,
  snapRadius: number,
): number | null {
  'worklet';
  const exactIndex = findContainingRegion(regions, point.x, point.y);
  if (exactIndex >= 0) return exactIndex;
  for (let ring = 1; ring <= SNAP_RING_COUNT; ring++) {
    const radius = (snapRadius * ring) / SNAP_RING_COUNT;
    for (let direction = 0; direction < SNAP_DIRECTION_COUNT; direction++) {
      const angle = (2 * Math.PI * direction) / SNAP_DIRECTION_COUNT;
      const x = point.x + radius * Math.cos(angle);
      const y = point.y + radius * Math.sin(angle);
      const index = findContainingRegion(regions, x, y);
      if (index >= 0) return index;
    }
  }
  return null;
}
