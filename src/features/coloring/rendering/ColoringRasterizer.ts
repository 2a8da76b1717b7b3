import { ClipOp, Skia, type SkImage, type SkSurface } from '@shopify/react-native-skia';

import { MAX_UNDO_STEPS } from '../history';
import { PAPER_COLOR, type Operation } from '../operations';
import { createPaperSurface, drawOperations } from './drawing';
import { getOperationBounds, type PageGeometry } from './geometry';

/** 1500x2100 pixels (12.6 MB) for a portrait page. Line art stays vector, so it zooms sharply. */
const RASTER_PIXELS_PER_UNIT = 1.5;
/** An undo redraws fewer operations than this. */
const CHECKPOINT_INTERVAL = 25;
/** The UI thread can still be drawing the image before the current one. */
const RETAINED_RESULT_COUNT = 3;
const ANTIALIASING_PIXELS = 2;

type Snapshot = { operations: readonly Operation[]; image: SkImage };

/** Lists grow only by appending, so an identical last element implies an identical prefix. */
function isPrefix(prefix: readonly Operation[], operations: readonly Operation[]): boolean {
  return prefix.length === 0 || operations[prefix.length - 1] === prefix.at(-1);
}

/**
 * Caches finished operations as pixels. A new operation is drawn onto the previous result, and an
 * undo restarts from a checkpoint, so neither cost depends on the length of the list.
 */
export class ColoringRasterizer {
  private readonly geometry: PageGeometry;
  private readonly surface: SkSurface;
  private drawnOperations: readonly Operation[] = [];
  private checkpoints: Snapshot[] = [];
  private results: SkImage[] = [];

  constructor(geometry: PageGeometry) {
    this.geometry = geometry;
    this.surface = createPaperSurface(geometry, RASTER_PIXELS_PER_UNIT);
  }

  /** Returns the paper with `operations` on it. The rasterizer owns the image. */
  render(operations: readonly Operation[]): SkImage {
    const canvas = this.surface.getCanvas();
    canvas.save();
    const undoneOperation = this.drawnOperations[operations.length];
    const isSingleUndo =
      this.drawnOperations.length === operations.length + 1 &&
      isPrefix(operations, this.drawnOperations);
    if (undoneOperation && isSingleUndo) this.clipToOperation(undoneOperation);
    if (!isPrefix(this.drawnOperations, operations)) this.restoreCheckpoint(operations);
    canvas.scale(RASTER_PIXELS_PER_UNIT, RASTER_PIXELS_PER_UNIT);
    drawOperations(canvas, this.geometry, operations.slice(this.drawnOperations.length));
    canvas.restore();
    this.drawnOperations = operations;
    this.updateCheckpoints();

    const image = this.surface.makeImageSnapshot();
    this.results.push(image);
    if (this.results.length > RETAINED_RESULT_COUNT) this.results.shift()?.dispose();
    return image;
  }

  dispose(): void {
    this.checkpoints.forEach((checkpoint) => checkpoint.image.dispose());
    this.results.forEach((image) => image.dispose());
    this.surface.dispose();
  }

  /** Limits a redraw to the pixels that `operation` can have touched. */
  private clipToOperation(operation: Operation): void {
    const { x, y, width, height } = getOperationBounds(this.geometry, operation);
    const pixelBounds = Skia.XYWHRect(
      x * RASTER_PIXELS_PER_UNIT - ANTIALIASING_PIXELS,
      y * RASTER_PIXELS_PER_UNIT - ANTIALIASING_PIXELS,
      width * RASTER_PIXELS_PER_UNIT + 2 * ANTIALIASING_PIXELS,
      height * RASTER_PIXELS_PER_UNIT + 2 * ANTIALIASING_PIXELS,
    );
    this.surface.getCanvas().clipRect(pixelBounds, ClipOp.Intersect, false);
  }

  private restoreCheckpoint(operations: readonly Operation[]): void {
    let checkpoint = this.checkpoints.at(-1);
    while (checkpoint && !isPrefix(checkpoint.operations, operations)) {
      this.checkpoints.pop()?.image.dispose();
      checkpoint = this.checkpoints.at(-1);
    }
    const canvas = this.surface.getCanvas();
    if (checkpoint) canvas.drawImage(checkpoint.image, 0, 0);
    else canvas.clear(Skia.Color(PAPER_COLOR));
    this.drawnOperations = checkpoint?.operations ?? [];
  }

  private updateCheckpoints(): void {
    const operations = this.drawnOperations;
    const latest = this.checkpoints.at(-1);
    if (latest && operations.length < latest.operations.length + CHECKPOINT_INTERVAL) return;
    this.checkpoints.push({ operations, image: this.surface.makeImageSnapshot() });
    if (this.checkpoints.length > MAX_UNDO_STEPS / CHECKPOINT_INTERVAL + 1) {
      this.checkpoints.shift()?.image.dispose();
    }
  }
}
