import { useEffect, useRef, useState } from 'react';

import type { FileStore } from '@/core/services/fileStore';
import { showToast } from '@/core/ui/toast';
import { useDrawingHistory } from '@/features/coloring/useDrawingHistory';

import type { Lesson } from './lesson';
import { markLessonFinished, writePractice, type Practice } from './practiceFiles';

/** The current step and the child's drawing. Every change is saved to `files`. */
export function usePractice(files: FileStore, lesson: Lesson, initialPractice: Practice) {
  const finalStepIndex = lesson.strokes.length;
  const [stepIndex, setStepIndex] = useState(Math.min(initialPractice.stepIndex, finalStepIndex));
  const history = useDrawingHistory(initialPractice.operations);
  const { operations } = history;

  // Writes are chained, so that an earlier one cannot overwrite a later one.
  const lastWriteRef = useRef(Promise.resolve());
  useEffect(() => {
    async function savePractice() {
      try {
        await writePractice(files, lesson.id, { stepIndex, operations });
        if (stepIndex === finalStepIndex) await markLessonFinished(files, lesson.id);
      } catch {
        showToast('We couldn’t save the drawing. Is this device’s storage full?');
      }
    }
    lastWriteRef.current = lastWriteRef.current.then(savePractice);
  }, [files, lesson.id, finalStepIndex, stepIndex, operations]);

  return {
    stepIndex,
    history,
    showPreviousStep: () => setStepIndex((index) => Math.max(index - 1, 0)),
    showNextStep: () => setStepIndex((index) => Math.min(index + 1, finalStepIndex)),
    /** Undo brings the drawing back. */
    restartLesson() {
      history.replace([]);
      setStepIndex(0);
    },
  };
}

export type PracticeState = ReturnType<typeof usePractice>;
