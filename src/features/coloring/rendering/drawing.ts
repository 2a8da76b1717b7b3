import {
  ClipOp,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkSurface,
} from '@shopify/react-native-skia';

import type { Size } from '@/core/geometry';

import {
  buildStrokePathData,
  FILL_OUTLINE_WIDTH,
  getPaintColor,
  getRegionIndex,
  INK_COLOR,
  PAPER_COLOR,
  type Operation,
} from '../operations';
import type { DrawablePage } from '../pageDocument';
import { createPageGeometry, disposePageGeometry, type PageGeometry } from './geometry';

/** Returns blank paper on the CPU, with `pixelsPerUnit` pixels for each page unit. */
export function createPaperSurface(pageSize: Size, pixelsPerUnit: number): SkSurface {
  const width = Math.round(pageSize.width * pixelsPerUnit);
  const height = Math.round(pageSize.height * pixelsPerUnit);
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Failed to allocate a surface of ${width}x${height} pixels`);
  surface.getCanvas().clear(Skia.Color(PAPER_COLOR));
  return surface;
}

export function drawOperations(
  canvas: SkCanvas,
  geometry: PageGeometry,
  operations: readonly Operation[],
): void {
  const paint = Skia.Paint();
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  for (const operation of operations) {
    paint.setColor(Skia.Color(getPaintColor(operation)));
    const region = geometry.regions[getRegionIndex(operation) ?? -1];
    if (operation.kind === 'fill') {
      if (!region) continue;
      paint.setStrokeWidth(FILL_OUTLINE_WIDTH);
      for (const style of [PaintStyle.Fill, PaintStyle.Stroke]) {
        paint.setStyle(style);
        canvas.drawPath(region.path, paint);
      }
      continue;
    }
    const path = Skia.Path.MakeFromSVGString(buildStrokePathData(operation.points));
    if (!path) continue;
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(operation.width);
    canvas.save();
    if (region) canvas.clipPath(region.path, ClipOp.Intersect, true);
    canvas.drawPath(path, paint);
    canvas.restore();
    path.dispose();
  }
  paint.dispose();
}

/** Returns a PNG data URI of the colored page, whose longer side has `longSidePixels` pixels. */
export function renderPageDataUri(
  page: DrawablePage,
  operations: readonly Operation[],
  longSidePixels: number,
): string {
  const geometry = createPageGeometry(page);
  const pixelsPerUnit = longSidePixels / Math.max(page.width, page.height);
  const surface = createPaperSurface(page, pixelsPerUnit);
  const canvas = surface.getCanvas();
  const inkPaint = Skia.Paint();
  inkPaint.setColor(Skia.Color(INK_COLOR));
  canvas.scale(pixelsPerUnit, pixelsPerUnit);
  drawOperations(canvas, geometry, operations);
  canvas.drawPath(geometry.lineArt, inkPaint);
  const image = surface.makeImageSnapshot();
  const dataUri = `data:image/png;base64,${image.encodeToBase64()}`;
  [image, inkPaint, surface].forEach((resource) => resource.dispose());
  disposePageGeometry(geometry);
  return dataUri;
}
