import { useFocusEffect } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useCallback, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Grid } from '@/core/ui/Grid';
import { Panel } from '@/core/ui/Panel';
import { Screen } from '@/core/ui/Screen';
import { Text } from '@/core/ui/Text';
import { colors, getTintClass, useLayout } from '@/core/ui/theme';

import { DIFFICULTIES, type Difficulty } from './lesson';
import { LessonCard } from './LessonCard';
import { LESSONS } from './lessonCatalog';
import { isLessonFinished } from './practiceFiles';
import { usePracticeFiles } from './usePracticeFiles';

const DIFFICULTY_LABELS: Record<Difficulty, string> = { 1: 'Easy', 2: 'Medium', 3: 'Tricky' };

function useFinishedLessonIds(): string[] {
  const { files } = usePracticeFiles();
  const [lessonIds, setLessonIds] = useState<string[]>([]);
  useFocusEffect(
    useCallback(() => {
      setLessonIds(LESSONS.map((lesson) => lesson.id).filter((id) => isLessonFinished(files, id)));
    }, [files]),
  );
  return lessonIds;
}

interface DifficultyTabProps {
  difficulty: Difficulty;
  isSelected: boolean;
  onPress: () => void;
}

function DifficultyTab({ difficulty, isSelected, onPress }: DifficultyTabProps) {
  const stateClasses = isSelected
    ? 'border-selected-border bg-selected-fill'
    : 'border-divider bg-white';
  return (
    <Pressable
      role="tab"
      aria-label={DIFFICULTY_LABELS[difficulty]}
      aria-selected={isSelected}
      onPress={onPress}
      className={`flex-1 items-center rounded-card border-card pb-1 pt-1.5 active:opacity-75 ${stateClasses}`}
    >
      <View className="flex-row">
        {DIFFICULTIES.slice(0, difficulty).map((starNumber) => (
          <Star key={starNumber} size={20} color={colors.orange} fill={colors.yellow} />
        ))}
      </View>
      <Text variant="label" color={isSelected ? 'accent' : 'label'} maxFontSizeMultiplier={1.4}>
        {DIFFICULTY_LABELS[difficulty]}
      </Text>
    </Pressable>
  );
}

export function LessonListScreen() {
  const { isTablet } = useLayout();
  const finishedIds = useFinishedLessonIds();
  const [selectedDifficulty, setSelectedDifficulty] = useState<Difficulty>(1);
  const subtitle =
    finishedIds.length > 0
      ? `${finishedIds.length} of ${LESSONS.length} drawn`
      : 'Draw one line at a time';

  return (
    <Screen header={{ title: 'Sketch', subtitle }}>
      <Panel>
        <View role="tablist" className="flex-row gap-2">
          {DIFFICULTIES.map((difficulty) => (
            <DifficultyTab
              key={difficulty}
              difficulty={difficulty}
              isSelected={difficulty === selectedDifficulty}
              onPress={() => setSelectedDifficulty(difficulty)}
            />
          ))}
        </View>
        <Grid columnCount={isTablet ? 3 : 2}>
          {LESSONS.filter((lesson) => lesson.difficulty === selectedDifficulty).map(
            (lesson, index) => (
              <LessonCard
                key={lesson.id}
                lesson={lesson}
                tintClass={getTintClass(index)}
                isFinished={finishedIds.includes(lesson.id)}
              />
            ),
          )}
        </Grid>
      </Panel>
    </Screen>
  );
}
