import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { describeError } from '@/core/api/errorMessages';
import { useIsOnline } from '@/core/connectivity/connectivityStore';
import { formatCount } from '@/core/text';
import { Button } from '@/core/ui/Button';
import type { HeaderProps } from '@/core/ui/Header';
import { OfflineBanner } from '@/core/ui/OfflineBanner';
import { Screen } from '@/core/ui/Screen';
import { StepProgress } from '@/core/ui/StepProgress';
import { Text } from '@/core/ui/Text';
import { colors, shadows, useLayout } from '@/core/ui/theme';
import { showToast } from '@/core/ui/toast';

import { useChooseOutline, type StoryRequest } from '../queries';
import { STEP_COUNT, STEPS } from '../steps';
import { BookCover } from './BookCover';

interface OutlineCardProps {
  requestId: string;
  outline: StoryRequest['outlines'][number];
  index: number;
  isSelected: boolean;
  onPress: () => void;
}

function OutlineCard({ requestId, outline, index, isSelected, onPress }: OutlineCardProps) {
  const { isTablet, isCompact, hasLargeText } = useLayout();
  const isStacked = hasLargeText && !isTablet;
  const stateClasses = isSelected
    ? 'border-selected-border bg-selected-fill'
    : 'border-white bg-panel';
  return (
    <Pressable
      role="radio"
      aria-label={`${outline.title}. ${outline.summary}`}
      aria-checked={isSelected}
      onPress={onPress}
      className={`items-center rounded-[26px] border-4 active:opacity-75 ${isTablet ? 'gap-6 p-5' : 'gap-3 p-2.5'} ${isStacked ? '' : 'flex-row'} ${stateClasses}`}
      style={{ boxShadow: isSelected ? shadows.selected : shadows.panel }}
    >
      <BookCover
        requestId={requestId}
        outlineIndex={index}
        width={isTablet ? 220 : isCompact ? 100 : 136}
      />
      <View className={isStacked ? 'gap-1 self-stretch' : 'flex-1 gap-1'}>
        <Text variant={isTablet ? 'title' : 'heading'} color={isSelected ? 'accent' : 'ink'}>
          {outline.title}
        </Text>
        <Text variant={isTablet ? 'body' : 'caption'} color="label">
          {outline.summary}
        </Text>
        <Text variant="caption" color="muted">
          {formatCount(outline.pageCount, 'page')}
        </Text>
      </View>
      {isSelected && (
        <View className="absolute -right-2 -top-2 size-8 items-center justify-center rounded-full border-card border-white bg-primary">
          <Check size={16} strokeWidth={4} color={colors.white} />
        </View>
      )}
    </Pressable>
  );
}

export function OutlineChoice({ request, header }: { request: StoryRequest; header: HeaderProps }) {
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const choice = useChooseOutline(request.id);
  const isOnline = useIsOnline();

  function chooseOutline() {
    if (selectedIndex === undefined) return;
    choice.mutate(selectedIndex, { onError: (error) => showToast(describeError(error)) });
  }

  const footer = (
    <>
      <Button
        label="Make this book"
        icon={BookOpen}
        isDisabled={selectedIndex === undefined || !isOnline}
        isLoading={choice.isPending}
        onPress={chooseOutline}
      />
      <Text variant="caption" color="muted" className="-my-1 text-center">
        Choosing is free, now or later
      </Text>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <StepProgress step={STEPS.outline} stepCount={STEP_COUNT} />
      <OfflineBanner message="These stories will wait for you. Choosing one needs a connection." />
      <View role="radiogroup" aria-label="Stories" className="gap-3">
        {request.outlines.map((outline, index) => (
          <OutlineCard
            key={index}
            requestId={request.id}
            outline={outline}
            index={index}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </View>
    </Screen>
  );
}
