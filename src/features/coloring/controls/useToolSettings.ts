import { useMemo, useState } from 'react';

import type { Tool } from '../operations';
import { DEFAULT_COLOR } from '../palette';

/** `width` is in page units, and `dotSize` in the points of its button. */
export const BRUSH_SIZES = [
  { name: 'Thin', width: 9, dotSize: 8 },
  { name: 'Medium', width: 28, dotSize: 16 },
  { name: 'Thick', width: 68, dotSize: 26 },
] as const;

export type BrushSize = (typeof BRUSH_SIZES)[number];
export type ToolSettings = ReturnType<typeof useToolSettings>;

/** Staying inside the lines starts on up to this age. */
const MAX_ASSISTED_AGE = 4;

export function useToolSettings(childAge: number | undefined) {
  const [paintKind, setPaintKind] = useState<'fill' | 'brush'>('fill');
  const [isErasing, setIsErasing] = useState(false);
  const [color, setColor] = useState(DEFAULT_COLOR);
  const [size, setSize] = useState<BrushSize>(BRUSH_SIZES[1]);
  const [insideLinesChoice, setInsideLinesChoice] = useState<boolean>();
  const staysInsideLines =
    insideLinesChoice ?? (childAge !== undefined && childAge <= MAX_ASSISTED_AGE);

  return useMemo(() => {
    function getTool(): Tool {
      if (isErasing) return { kind: 'erase', width: size.width };
      if (paintKind === 'fill') return { kind: 'fill', color };
      return { kind: 'brush', color, width: size.width, staysInsideLines };
    }

    function selectKind(kind: Tool['kind']) {
      setIsErasing(kind === 'erase');
      if (kind !== 'erase') setPaintKind(kind);
    }

    // Each control also selects a tool that it affects, so no tap appears to do nothing.
    return {
      tool: getTool(),
      color,
      size,
      staysInsideLines,
      selectKind,
      selectColor(nextColor: string) {
        setColor(nextColor);
        setIsErasing(false);
      },
      selectSize(nextSize: BrushSize) {
        setSize(nextSize);
        if (!isErasing) setPaintKind('brush');
      },
      toggleInsideLines() {
        setInsideLinesChoice(!staysInsideLines);
        selectKind('brush');
      },
    };
  }, [isErasing, paintKind, color, size, staysInsideLines]);
}
