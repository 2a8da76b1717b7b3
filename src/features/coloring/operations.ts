import { z } from 'zod';

const colorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);
const regionIndexSchema = z.int().nonnegative();
/** Alternating x and y values in page units. One point is a dot. */
const pointsSchema = z.array(z.number()).min(2);

const operationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('fill'), region: regionIndexSchema, color: colorSchema }),
  z.object({
    kind: z.literal('brush'),
    color: colorSchema,
    width: z.number().positive(),
    points: pointsSchema,
    clipRegion: regionIndexSchema.optional(),
  }),
  z.object({ kind: z.literal('erase'), width: z.number().positive(), points: pointsSchema }),
]);

export const coloringStateSchema = z.object({
  version: z.literal(1),
  operations: z.array(operationSchema),
});

export type Operation = z.infer<typeof operationSchema>;

export type Tool =
  | { kind: 'fill'; color: string }
  | { kind: 'brush'; color: string; width: number; staysInsideLines?: boolean }
  | { kind: 'erase'; width: number };

export const PAPER_COLOR = '#FFFFFF';
export const INK_COLOR = '#000000';

/**
 * In page units. A fill is also outlined in its color, because two regions that meet in a gap of
 * the line art would otherwise leave a light seam between them.
 */
export const FILL_OUTLINE_WIDTH = 1;

/** The eraser paints with the paper's color. Line art is drawn last, so it is never erased. */
export function getPaintColor(source: Operation | Tool): string {
  return source.kind === 'erase' ? PAPER_COLOR : source.color;
}

/** The region that `operation` fills or stays inside, if any. */
export function getRegionIndex(operation: Operation): number | undefined {
  if (operation.kind === 'erase') return undefined;
  return operation.kind === 'fill' ? operation.region : operation.clipRegion;
}

/** Returns SVG path data that curves through the midpoints between consecutive `points`. */
export function buildStrokePathData(points: readonly number[]): string {
  'worklet';
  if (points.length === 0) return 'M0 0';
  let pathData = `M${points[0]} ${points[1]}`;
  for (let index = 2; index + 3 < points.length; index += 2) {
    const x = points[index]!;
    const y = points[index + 1]!;
    const midpointX = Math.round((x + points[index + 2]!) * 50) / 100;
    const midpointY = Math.round((y + points[index + 3]!) * 50) / 100;
    pathData += `Q${x} ${y} ${midpointX} ${midpointY}`;
  }
  // A single point gives a segment of zero length, which round caps draw as a dot.
  return `${pathData}L${points[points.length - 2]} ${points[points.length - 1]}`;
}
