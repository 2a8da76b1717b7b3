import { Group, Path } from '@shopify/react-native-skia';

import { colors } from '@/core/ui/theme';

import type { LessonStroke } from './lesson';
import type { StrokeAnimation } from './useStrokeAnimation';

/** A pencil with its tip at the origin, in page units. */
const PENCIL_PARTS = [
  { path: 'M0 0L20 -62L62 -20Z', color: colors['orange-tint'] },
  { path: 'M0 0L8 -25L25 -8Z', color: colors.primary },
  { path: 'M20 -62L110 -152L152 -110L62 -20Z', color: colors.yellow },
  {
    path: 'M110 -152L128 -170Q140 -180 152 -168L168 -152Q180 -140 170 -128L152 -110Z',
    color: colors.pink,
  },
];
const PENCIL_LINE_WIDTH = 6;
const LINE_PROPS = { style: 'stroke', strokeCap: 'round', strokeJoin: 'round' } as const;

/** `example` is the small picture to copy; `guide` lies over the child's drawing, for tracing. */
const VARIANTS = {
  example: {
    earlierOpacity: 1,
    earlierWidth: 16,
    currentOpacity: 1,
    currentWidth: 26,
    blendMode: 'srcOver',
  },
  guide: {
    earlierOpacity: 0.14,
    earlierWidth: 12,
    currentOpacity: 0.4,
    currentWidth: 26,
    blendMode: 'multiply',
  },
} as const;

interface StepStrokesProps {
  earlierStrokes: readonly LessonStroke[];
  currentStroke: LessonStroke;
  animation: StrokeAnimation;
  variant: keyof typeof VARIANTS;
}

/** Skia nodes in page units: the strokes so far, and the new one as a pencil draws it. */
export function StepStrokes({
  earlierStrokes,
  currentStroke,
  animation,
  variant,
}: StepStrokesProps) {
  const { earlierOpacity, earlierWidth, currentOpacity, currentWidth, blendMode } =
    VARIANTS[variant];
  return (
    <>
      <Group color={colors.ink} opacity={earlierOpacity} blendMode={blendMode}>
        {earlierStrokes.map(({ path, isFilled }, index) =>
          isFilled ? (
            <Path key={index} path={path} fillType="evenOdd" />
          ) : (
            <Path key={index} path={path} strokeWidth={earlierWidth} {...LINE_PROPS} />
          ),
        )}
      </Group>
      <Group color={colors.primary} opacity={currentOpacity} blendMode={blendMode}>
        {currentStroke.isFilled && (
          <Path path={currentStroke.path} fillType="evenOdd" opacity={animation.fillOpacity} />
        )}
        <Path
          path={currentStroke.path}
          end={animation.progress}
          strokeWidth={currentStroke.isFilled ? currentWidth / 4 : currentWidth}
          {...LINE_PROPS}
        />
      </Group>
      <Group transform={animation.pencilTransform} opacity={animation.pencilOpacity}>
        {PENCIL_PARTS.map(({ path, color }) => (
          <Group key={path}>
            <Path path={path} color={color} />
            <Path path={path} color={colors.ink} strokeWidth={PENCIL_LINE_WIDTH} {...LINE_PROPS} />
          </Group>
        ))}
      </Group>
    </>
  );
}
