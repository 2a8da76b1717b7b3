import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Artwork } from '@/core/ui/Artwork';
import { Button } from '@/core/ui/Button';
import { navigateBack } from '@/core/ui/Header';
import { IconButton } from '@/core/ui/IconButton';
import { Panel } from '@/core/ui/Panel';
import { Screen } from '@/core/ui/Screen';
import { Text } from '@/core/ui/Text';
import { useLayout } from '@/core/ui/theme';
import { useSelectedChild } from '@/features/children/useSelectedChild';
import { DrawingPicture } from '@/features/coloring/DrawingPicture';

import { LESSON_PAGE, type Lesson } from './lesson';
import { findNextLesson } from './lessonCatalog';
import { LessonPicture } from './LessonPicture';
import { getLessonHref } from './routes';
import type { PracticeState } from './usePractice';

interface FramedPictureProps extends PropsWithChildren {
  caption: string;
  borderClass: string;
}

function FramedPicture({ caption, borderClass, children }: FramedPictureProps) {
  return (
    <View accessible role="img" aria-label={caption} className="max-w-[420px] flex-1 gap-1.5">
      <View
        className={`aspect-square overflow-hidden rounded-card border-card bg-white p-1 ${borderClass}`}
      >
        {children}
      </View>
      <Text variant="label" color="label" numberOfLines={3} className="text-center">
        {caption}
      </Text>
    </View>
  );
}

/** The finished drawing, beside the child's if they drew on the screen rather than on paper. */
export function FinalStep({ lesson, practice }: { lesson: Lesson; practice: PracticeState }) {
  const { height, isTablet } = useLayout();
  const { child } = useSelectedChild();
  const { operations } = practice.history;
  const nextLesson = findNextLesson(lesson);

  return (
    <Screen
      header={{
        title: lesson.title,
        onBack: null,
        action: (
          <IconButton icon={X} accessibilityLabel="Leave the lesson" onPress={navigateBack} />
        ),
      }}
      footer={
        <View className="flex-row gap-2">
          <Button
            label="Back"
            variant="outline"
            icon={ArrowLeft}
            onPress={practice.showPreviousStep}
          />
          <Button
            label={nextLesson ? 'Next lesson' : 'All lessons'}
            icon={ArrowRight}
            className="flex-1"
            onPress={() =>
              nextLesson ? router.replace(getLessonHref(nextLesson.id)) : navigateBack()
            }
          />
        </View>
      }
    >
      <Panel className="my-auto">
        <View className="gap-1">
          {height >= 700 && <Artwork name="celebration" height={isTablet ? 200 : 120} />}
          <Text variant="display" role="heading" className="text-center">
            You did it!
          </Text>
        </View>
        <View className="flex-row justify-center gap-2.5">
          <FramedPicture caption="The finished picture" borderClass="border-divider">
            <LessonPicture lesson={lesson} />
          </FramedPicture>
          {operations.length > 0 && (
            <FramedPicture
              caption={child ? `By ${child.name}` : 'By you'}
              borderClass="border-selected-border"
            >
              <DrawingPicture page={LESSON_PAGE} operations={operations} />
            </FramedPicture>
          )}
        </View>
        <Button
          label="Draw it again"
          variant="secondary"
          icon={RotateCcw}
          className="self-center"
          onPress={practice.restartLesson}
        />
      </Panel>
    </Screen>
  );
}
