import type { Point } from '@/core/geometry';

import type { Operation, Tool } from '../operations';
import { findRegionIndex, type PageGeometry } from '../rendering/geometry';
import { createViewport, toPagePoint, type SurfaceLayout, type Viewport } from './viewport';

/** View points within which a touch snaps to a region. */
const SNAP_DISTANCE = 22;
/** View points that a finger travels before its stroke gains a point. */
const MIN_POINT_DISTANCE = 1.5;
/** A longer stroke continues as a new one, which bounds the cost of a frame. */
export const MAX_STROKE_POINT_COUNT = 1000;
/** When a second finger lands, a shorter stroke was the start of a pinch and is discarded. */
const MIN_DELIBERATE_POINT_COUNT = 20;
/** Page units that a point may lie outside the paper: more than the widest brush's radius. */
const OVERSHOOT = 50;

export type Stroke = { points: number[]; regionIndex: number | null };

type Pinch = { pagePoint: Point; scalePerDistance: number };

export type TouchState =
  | { mode: 'idle' }
  | { mode: 'drawing'; stroke: Stroke }
  /** Lasts until every finger lifts. `pinch` is null while one finger remains. */
  | { mode: 'zooming'; pinch: Pinch | null };

export type TouchContext = {
  tool: Tool;
  geometry: PageGeometry;
  layout: SurfaceLayout;
  viewport: Viewport;
  isZoomable: boolean;
};

export type TouchResult = { state: TouchState; finishedStroke?: Stroke; viewport?: Viewport };

function toStrokeCoordinate(value: number, pageLength: number): number {
  'worklet';
  return Math.round(Math.min(pageLength + OVERSHOOT, Math.max(-OVERSHOOT, value)) * 10) / 10;
}

function toStrokePoint({ viewport, geometry }: TouchContext, touch: Point): Point {
  'worklet';
  const { x, y } = toPagePoint(viewport, touch);
  return { x: toStrokeCoordinate(x, geometry.width), y: toStrokeCoordinate(y, geometry.height) };
}

function startStroke(context: TouchContext, touch: Point): TouchResult {
  'worklet';
  const { tool, geometry, viewport } = context;
  const needsRegion = tool.kind === 'fill' || (tool.kind === 'brush' && tool.staysInsideLines);
  const regionIndex = needsRegion
    ? findRegionIndex(geometry, toPagePoint(viewport, touch), SNAP_DISTANCE / viewport.scale)
    : null;
  // Staying inside the lines has no meaning for a touch that starts away from every region.
  if (needsRegion && regionIndex === null) return { state: { mode: 'idle' } };
  const { x, y } = toStrokePoint(context, touch);
  return { state: { mode: 'drawing', stroke: { points: [x, y], regionIndex } } };
}

function extendStroke(context: TouchContext, stroke: Stroke, touch: Point): TouchResult {
  'worklet';
  const { x, y } = toStrokePoint(context, touch);
  const { points, regionIndex } = stroke;
  const distance = Math.hypot(x - points[points.length - 2]!, y - points[points.length - 1]!);
  if (context.tool.kind === 'fill' || distance * context.viewport.scale < MIN_POINT_DISTANCE) {
    return { state: { mode: 'drawing', stroke } };
  }
  const extendedStroke = { points: [...points, x, y], regionIndex };
  if (extendedStroke.points.length < 2 * MAX_STROKE_POINT_COUNT) {
    return { state: { mode: 'drawing', stroke: extendedStroke } };
  }
  return {
    state: { mode: 'drawing', stroke: { points: [x, y], regionIndex } },
    finishedStroke: extendedStroke,
  };
}

function trackPinch(
  context: TouchContext,
  state: TouchState,
  first: Point,
  second: Point,
): TouchResult {
  'worklet';
  const { layout, viewport, isZoomable } = context;
  const center = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
  const distance = Math.max(1, Math.hypot(first.x - second.x, first.y - second.y));
  if (state.mode === 'zooming' && state.pinch) {
    if (!isZoomable) return { state };
    const scale = state.pinch.scalePerDistance * distance;
    return { state, viewport: createViewport(layout, scale, state.pinch.pagePoint, center) };
  }
  const pinch = {
    pagePoint: toPagePoint(viewport, center),
    scalePerDistance: viewport.scale / distance,
  };
  const isDeliberateStroke =
    state.mode === 'drawing' && state.stroke.points.length >= 2 * MIN_DELIBERATE_POINT_COUNT;
  return {
    state: { mode: 'zooming', pinch },
    finishedStroke: isDeliberateStroke ? state.stroke : undefined,
  };
}

/** Advances `state`, given the view positions of all the fingers that are now down. */
export function reduceTouches(
  context: TouchContext,
  state: TouchState,
  touches: readonly Point[],
): TouchResult {
  'worklet';
  const [first, second] = touches;
  if (first && second) return trackPinch(context, state, first, second);
  if (!first) {
    const finishedStroke = state.mode === 'drawing' ? state.stroke : undefined;
    return { state: { mode: 'idle' }, finishedStroke };
  }
  if (state.mode === 'zooming') return { state: { mode: 'zooming', pinch: null } };
  if (state.mode === 'drawing') return extendStroke(context, state.stroke, first);
  return startStroke(context, first);
}

export function createOperation(tool: Tool, { points, regionIndex }: Stroke): Operation | null {
  'worklet';
  if (tool.kind === 'erase') return { kind: 'erase', width: tool.width, points };
  if (tool.kind === 'fill') {
    return regionIndex === null ? null : { kind: 'fill', region: regionIndex, color: tool.color };
  }
  const { color, width } = tool;
  return { kind: 'brush', color, width, points, clipRegion: regionIndex ?? undefined };
}
