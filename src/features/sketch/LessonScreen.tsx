import { useQuery } from '@tanstack/react-query';
import { router, Stack, useLocalSearchParams } from 'expo-router';

import { createQueryKey } from '@/core/query/queryKeys';
import type { FileStore } from '@/core/services/fileStore';
import { Button } from '@/core/ui/Button';
import { LoadingState } from '@/core/ui/LoadingState';
import { MessageScreen } from '@/core/ui/MessageScreen';
import { Screen } from '@/core/ui/Screen';
import { useChildren } from '@/features/children/queries';
import { useChildScreen } from '@/features/parent-gate/useChildScreen';

import { DrawingStep } from './DrawingStep';
import { FinalStep } from './FinalStep';
import type { Lesson } from './lesson';
import { findLesson } from './lessonCatalog';
import { readPractice, type Practice } from './practiceFiles';
import { usePractice } from './usePractice';
import { usePracticeFiles } from './usePracticeFiles';

/** A stroke that starts at the screen's edge must not become the iOS back swipe. */
const SCREEN_OPTIONS = { gestureEnabled: false };

interface LessonPlayerProps {
  lesson: Lesson;
  files: FileStore;
  initialPractice: Practice;
}

function LessonPlayer({ lesson, files, initialPractice }: LessonPlayerProps) {
  const practice = usePractice(files, lesson, initialPractice);
  const stroke = lesson.strokes[practice.stepIndex];
  return stroke ? (
    <DrawingStep lesson={lesson} stroke={stroke} practice={practice} />
  ) : (
    <FinalStep lesson={lesson} practice={practice} />
  );
}

function SavedLesson({ lesson }: { lesson: Lesson }) {
  const { ownerId, files } = usePracticeFiles();
  const { isLoading, failureCount } = useChildren();
  const isLoadingChildren = isLoading && failureCount === 0;
  const { data: initialPractice } = useQuery({
    queryKey: createQueryKey('practice', ownerId, lesson.id),
    queryFn: () => readPractice(files, lesson.id),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  // While the children first load, the owner of the practice is not known yet.
  if (!initialPractice || isLoadingChildren) {
    return (
      <Screen header={{ title: lesson.title }}>
        <LoadingState message="Sharpening the pencils…" />
      </Screen>
    );
  }
  return (
    <LessonPlayer
      key={`${ownerId}/${lesson.id}`}
      lesson={lesson}
      files={files}
      initialPractice={initialPractice}
    />
  );
}

export function LessonScreen() {
  const lesson = findLesson(useLocalSearchParams<{ id: string }>().id);
  useChildScreen();
  if (!lesson) {
    return (
      <MessageScreen
        artwork="error"
        title="We can’t find that lesson"
        message="There are lots of other things to draw."
      >
        <Button label="See all lessons" onPress={() => router.replace('/sketch')} />
      </MessageScreen>
    );
  }
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <SavedLesson lesson={lesson} />
    </>
  );
}
