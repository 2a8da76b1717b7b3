import type { Point, Size } from '@/core/geometry';

/** Maps page units to view points: `view = page * scale + (x, y)`. */
export type Viewport = { scale: number; x: number; y: number };

export type SurfaceLayout = { viewSize: Size; pageSize: Size };

export const MAX_ZOOM = 5;
/** View points around the unzoomed paper, for its shadow. */
const PAPER_MARGIN = 6;

function getFitScale({ viewSize, pageSize }: SurfaceLayout): number {
  'worklet';
  return Math.min(
    (viewSize.width - 2 * PAPER_MARGIN) / pageSize.width,
    (viewSize.height - 2 * PAPER_MARGIN) / pageSize.height,
  );
}

/** Centers paper that is smaller than the view, and keeps larger paper covering it. */
function clampOffset(offset: number, viewLength: number, paperLength: number): number {
  'worklet';
  const freeLength = viewLength - paperLength;
  if (freeLength >= 2 * PAPER_MARGIN) return freeLength / 2;
  return Math.min(PAPER_MARGIN, Math.max(freeLength - PAPER_MARGIN, offset));
}

/** Returns the allowed viewport nearest to one that shows `pagePoint` at `viewPoint`. */
export function createViewport(
  layout: SurfaceLayout,
  requestedScale: number,
  pagePoint: Point,
  viewPoint: Point,
): Viewport {
  'worklet';
  const { viewSize, pageSize } = layout;
  const fitScale = getFitScale(layout);
  const scale = Math.min(fitScale * MAX_ZOOM, Math.max(fitScale, requestedScale));
  return {
    scale,
    x: clampOffset(viewPoint.x - pagePoint.x * scale, viewSize.width, pageSize.width * scale),
    y: clampOffset(viewPoint.y - pagePoint.y * scale, viewSize.height, pageSize.height * scale),
  };
}

export function createFitViewport(layout: SurfaceLayout): Viewport {
  'worklet';
  return createViewport(layout, 0, { x: 0, y: 0 }, { x: 0, y: 0 });
}

export function toPagePoint(viewport: Viewport, viewPoint: Point): Point {
  'worklet';
  return {
    x: (viewPoint.x - viewport.x) / viewport.scale,
    y: (viewPoint.y - viewport.y) / viewport.scale,
  };
}

export function toViewPoint(viewport: Viewport, pagePoint: Point): Point {
  'worklet';
  return {
    x: pagePoint.x * viewport.scale + viewport.x,
    y: pagePoint.y * viewport.scale + viewport.y,
  };
}
