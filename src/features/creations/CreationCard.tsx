import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useIsOnline } from '@/core/connectivity/connectivityStore';
import { formatCount } from '@/core/text';
import { Artwork } from '@/core/ui/Artwork';
import { Button } from '@/core/ui/Button';
import { Text } from '@/core/ui/Text';
import { colors, shadows } from '@/core/ui/theme';
import { useChildren } from '@/features/children/queries';

import { isInProgress } from './creationText';
import { PagePicture } from './PagePicture';
import { getCreationHref } from './routes';
import type { Creation } from './types';
import { useRetry } from './useRetry';

const PICTURE_ASPECT_RATIO = 4 / 5;
const dateFormat = new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric' });

interface CreationCardProps {
  creation: Creation;
  /** Names the child, if the account has several. */
  showsChild?: boolean;
  /** Defaults to opening the creation. */
  onPress?: () => void;
  onLongPress?: () => void;
  /** Defined only while the user is selecting. */
  isSelected?: boolean;
}

function describeStatus(creation: Creation, childName: string | undefined): string {
  if (isInProgress(creation)) return 'Drawing…';
  if (creation.status === 'failed') return 'Didn’t finish';
  const date = dateFormat.format(new Date(creation.createdAt));
  return childName ? `${date} · ${childName}` : date;
}

function CardPicture({ creation }: { creation: Creation }) {
  const [page] = creation.pages;
  if (creation.status === 'failed') {
    return (
      <View className="flex-1 justify-center bg-rail px-4 pb-14">
        <Artwork name="error" height={80} />
      </View>
    );
  }
  if (isInProgress(creation) || !page) {
    return (
      <View className="flex-1 justify-center gap-2 bg-orange-tint px-4">
        <Artwork name="mascot" height={80} />
        <ActivityIndicator color={colors.accent} />
      </View>
    );
  }
  if (creation.type !== 'storyBook') {
    return <PagePicture creation={creation} page={page} size="thumbnail" />;
  }
  return (
    <View className="flex-1 justify-center gap-1.5 border-l-8 border-violet bg-violet-tint px-1.5">
      <View className="aspect-square overflow-hidden rounded-lg bg-white">
        <PagePicture creation={creation} page={page} size="thumbnail" />
      </View>
      <View className="flex-row items-center justify-center gap-1">
        <BookOpen size={16} strokeWidth={2.5} color={colors.ink} />
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {formatCount(creation.pages.length, 'page')}
        </Text>
      </View>
    </View>
  );
}

/** A sibling of the card's button, laid over its picture, because buttons cannot nest. */
function RetryOverlay({ creation }: { creation: Creation }) {
  const { retryCreation, isRetrying } = useRetry(creation);
  const isOnline = useIsOnline();
  return (
    <View
      className="absolute inset-x-0 top-0 justify-end px-3 pb-3.5"
      style={{ aspectRatio: PICTURE_ASPECT_RATIO, pointerEvents: 'box-none' }}
    >
      <Button
        label="Retry"
        variant="secondary"
        icon={RotateCw}
        isLoading={isRetrying}
        isDisabled={!isOnline}
        onPress={retryCreation}
        className="!px-1"
      />
    </View>
  );
}

/** A creation's thumbnail, title and state. It takes the width of its parent. */
export function CreationCard({
  creation,
  showsChild = false,
  onPress = () => router.navigate(getCreationHref(creation)),
  onLongPress,
  isSelected,
}: CreationCardProps) {
  const { title } = creation;
  const { data: children = [] } = useChildren();
  const child =
    showsChild && children.length > 1
      ? children.find(({ id }) => id === creation.childId)
      : undefined;
  const status = describeStatus(creation, child?.name);
  const isSelecting = isSelected !== undefined;
  const stateClasses = isSelected
    ? 'border-selected-border bg-selected-fill'
    : 'border-white bg-white';

  return (
    <View className="grow">
      <Pressable
        testID="creation-card"
        role={isSelecting ? 'checkbox' : 'button'}
        aria-label={`${title}, ${status}`}
        aria-checked={isSelected}
        onPress={onPress}
        onLongPress={onLongPress}
        className={`grow rounded-card border-card p-1 active:opacity-75 ${stateClasses}`}
        style={{ boxShadow: isSelected ? shadows.selected : shadows.panel }}
      >
        <View
          className="overflow-hidden rounded-tool bg-white"
          style={{ aspectRatio: PICTURE_ASPECT_RATIO }}
        >
          <CardPicture creation={creation} />
        </View>
        <View className="px-1.5 pb-0.5 pt-1.5">
          <Text variant="label" numberOfLines={2} className="leading-[18px]">
            {title}
          </Text>
          <Text
            variant="caption"
            color={creation.status === 'failed' ? 'error' : 'muted'}
            numberOfLines={1}
          >
            {status}
          </Text>
        </View>
        {isSelecting && (
          <View
            className={`absolute right-2 top-2 size-8 items-center justify-center rounded-full border-control ${isSelected ? 'border-white bg-primary' : 'border-input-border bg-white'}`}
          >
            {isSelected && <Check size={18} strokeWidth={4} color={colors.white} />}
          </View>
        )}
      </Pressable>
      {creation.status === 'failed' && !isSelecting && <RetryOverlay creation={creation} />}
    </View>
  );
}
