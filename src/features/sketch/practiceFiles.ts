import { z } from 'zod';

import type { FileStore } from '@/core/services/fileStore';
import { coloringStateSchema, type Operation } from '@/features/coloring/operations';

/** Holds one directory per child, with one file per started lesson. Practice is never uploaded. */
export const PRACTICE_DIRECTORY = 'sketches';
/** Takes the place of a child's id while the account has no child. */
export const GUEST_ID = 'guest';

const practiceSchema = coloringStateSchema.extend({ stepIndex: z.int().nonnegative() });

/** A `stepIndex` equal to the lesson's stroke count is the final step. */
export interface Practice {
  stepIndex: number;
  operations: readonly Operation[];
}

const getPracticePath = (lessonId: string) => `${lessonId}.json`;
const getFinishedMarkerPath = (lessonId: string) => `${lessonId}.finished`;

/** Resolves to the first step on blank paper when the lesson has no readable practice. */
export async function readPractice(files: FileStore, lessonId: string): Promise<Practice> {
  try {
    const text = await files.readText(getPracticePath(lessonId));
    return practiceSchema.parse(JSON.parse(text ?? ''));
  } catch {
    return { stepIndex: 0, operations: [] };
  }
}

export function writePractice(
  files: FileStore,
  lessonId: string,
  practice: Practice,
): Promise<void> {
  return files.writeFile(getPracticePath(lessonId), JSON.stringify({ version: 1, ...practice }));
}

export function markLessonFinished(files: FileStore, lessonId: string): Promise<void> {
  return files.writeFile(getFinishedMarkerPath(lessonId), '');
}

export function isLessonFinished(files: FileStore, lessonId: string): boolean {
  return files.hasFile(getFinishedMarkerPath(lessonId));
}
