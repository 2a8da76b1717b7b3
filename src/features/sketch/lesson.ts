import { z } from 'zod';

/** Lesson paths and the practice area share these page units. */
export const LESSON_PAGE = { width: 1000, height: 1000 };
export const LESSON_LINE_WIDTH = 14;

export const DIFFICULTIES = [1, 2, 3] as const;

const strokeSchema = z.strictObject({
  hint: z.string().min(1),
  /** SVG path data. Subpaths are drawn in order. */
  path: z.string().min(1),
  /** A solid shape, such as an eye, filled with the even-odd rule. */
  isFilled: z.boolean().optional(),
});

export const lessonSchema = z.strictObject({
  id: z.string(),
  title: z.string(),
  difficulty: z.literal(DIFFICULTIES),
  /** One stroke per step. */
  strokes: z.array(strokeSchema).min(1),
  /** The colors of the finished picture, painted in order under the strokes. */
  fills: z.array(z.strictObject({ color: z.string().regex(/^#[0-9A-F]{6}$/), path: z.string() })),
});

export type Lesson = z.infer<typeof lessonSchema>;
export type LessonStroke = z.infer<typeof strokeSchema>;
export type Difficulty = Lesson['difficulty'];
