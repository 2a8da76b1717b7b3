import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/core/ui/Button';
import { navigateBack } from '@/core/ui/Header';
import { IconButton } from '@/core/ui/IconButton';
import { Landscape } from '@/core/ui/Landscape';
import { StepProgress } from '@/core/ui/StepProgress';
import { Text } from '@/core/ui/Text';
import { shadows, useLayout } from '@/core/ui/theme';
import { DrawingSurface } from '@/features/coloring/surface/DrawingSurface';

import { LESSON_PAGE, type Lesson, type LessonStroke } from './lesson';
import { DEFAULT_TOOL, PracticeTools } from './PracticeTools';
import { StepCard } from './StepCard';
import { StepStrokes } from './StepStrokes';
import type { PracticeState } from './usePractice';
import { useStrokeAnimation } from './useStrokeAnimation';

interface DrawingStepProps {
  lesson: Lesson;
  stroke: LessonStroke;
  practice: PracticeState;
}

export function DrawingStep({ lesson, stroke, practice }: DrawingStepProps) {
  const insets = useSafeAreaInsets();
  const { gutter, isTablet } = useLayout();
  const [tool, setTool] = useState(DEFAULT_TOOL);
  const [isGuideVisible, setIsGuideVisible] = useState(true);
  const animation = useStrokeAnimation(stroke.path);

  const { stepIndex, history } = practice;
  const stepCount = lesson.strokes.length;
  const isLastStroke = stepIndex === stepCount - 1;
  const strokeProps = {
    earlierStrokes: lesson.strokes.slice(0, stepIndex),
    currentStroke: stroke,
    animation,
  };

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <Landscape />
      <View className="gap-1.5 pt-1.5" style={{ paddingHorizontal: gutter }}>
        <View className="flex-row items-center gap-2">
          <IconButton icon={X} accessibilityLabel="Leave the lesson" onPress={navigateBack} />
          <View className="flex-1 px-1.5">
            <Text
              variant="label"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="-mb-1 text-center"
            >
              {lesson.title} · {stepIndex + 1} of {stepCount}
            </Text>
            <StepProgress step={stepIndex + 1} stepCount={stepCount} />
          </View>
          <IconButton
            icon={isGuideVisible ? Eye : EyeOff}
            color={isGuideVisible ? 'accent' : 'label'}
            accessibilityLabel={
              isGuideVisible ? 'Hide the tracing guide' : 'Show the tracing guide'
            }
            onPress={() => setIsGuideVisible(!isGuideVisible)}
          />
        </View>
        <StepCard hint={stroke.hint} onReplay={animation.replayStroke}>
          <StepStrokes variant="example" {...strokeProps} />
        </StepCard>
      </View>

      <DrawingSurface
        page={LESSON_PAGE}
        operations={history.operations}
        onOperation={history.append}
        tool={tool}
        isZoomable={false}
        accessibilityLabel="Practice area"
      >
        {isGuideVisible && <StepStrokes variant="guide" {...strokeProps} />}
      </DrawingSurface>

      <View
        className={`rounded-t-[28px] border-t-4 border-white bg-rail ${isTablet ? 'gap-3 pt-3' : 'gap-1.5 pt-1.5'}`}
        style={{
          paddingHorizontal: gutter,
          paddingBottom: Math.max(insets.bottom, isTablet ? 16 : 8),
          boxShadow: shadows.panel,
        }}
      >
        <PracticeTools tool={tool} onSelectTool={setTool} history={history} />
        <View className="w-full max-w-[520px] flex-row gap-2 self-center">
          <Button
            label="Back"
            variant="outline"
            icon={ArrowLeft}
            isDisabled={stepIndex === 0}
            onPress={practice.showPreviousStep}
          />
          <Button
            label={isLastStroke ? 'Finish' : 'Next'}
            icon={isLastStroke ? PartyPopper : ArrowRight}
            className="flex-1"
            onPress={practice.showNextStep}
          />
        </View>
      </View>
    </View>
  );
}
