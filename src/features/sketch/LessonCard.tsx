import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { Text } from '@/core/ui/Text';
import { colors } from '@/core/ui/theme';

import type { Lesson } from './lesson';
import { LessonPicture } from './LessonPicture';
import { getLessonHref } from './routes';

interface LessonCardProps {
  lesson: Lesson;
  tintClass: string;
  isFinished: boolean;
}

export function LessonCard({ lesson, tintClass, isFinished }: LessonCardProps) {
  return (
    <Pressable
      role="button"
      aria-label={isFinished ? `${lesson.title}, finished` : lesson.title}
      onPress={() => router.navigate(getLessonHref(lesson.id))}
      className="grow rounded-card border-card border-divider bg-white p-1 active:opacity-75"
    >
      <View className={`aspect-square rounded-tool p-1.5 ${tintClass}`}>
        <LessonPicture lesson={lesson} />
      </View>
      <View className="py-1.5">
        <Text variant="label" className="text-center">
          {lesson.title}
        </Text>
        <Text variant="caption" color="muted" className="text-center">
          {lesson.strokes.length} steps
        </Text>
      </View>
      {isFinished && (
        <View className="absolute right-2 top-2 size-8 items-center justify-center rounded-full border-control border-white bg-success">
          <Check size={17} strokeWidth={4} color={colors.white} />
        </View>
      )}
    </Pressable>
  );
}
