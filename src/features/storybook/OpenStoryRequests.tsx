import { router } from 'expo-router';
import { View } from 'react-native';

import { Artwork } from '@/core/ui/Artwork';
import { ListItem } from '@/core/ui/ListItem';
import { isInProgress } from '@/features/creations/creationText';

import { BookCover } from './outlines/BookCover';
import { useOpenStoryRequests, useThemes, type StoryRequest } from './queries';

const PICTURE_SIZE = { width: 72, height: 56 };

function CoverFan({ request }: { request: StoryRequest }) {
  return (
    <View className="items-center justify-center" style={PICTURE_SIZE}>
      {request.outlines.map((_, index) => (
        <View
          key={index}
          className="absolute"
          style={{
            transform: [{ translateX: (index - 1) * 14 }, { rotate: `${(index - 1) * 10}deg` }],
          }}
        >
          <BookCover requestId={request.id} outlineIndex={index} width={42} />
        </View>
      ))}
    </View>
  );
}

function describeStatus(request: StoryRequest): string {
  if (isInProgress(request)) return 'Writing your stories…';
  return request.status === 'failed' ? 'A story needs another try' : 'Three stories are waiting';
}

function OpenRequestCard({ request }: { request: StoryRequest }) {
  const theme = useThemes().data?.find(({ id }) => id === request.themeId);
  const picture =
    request.status === 'ready' ? (
      <CoverFan request={request} />
    ) : (
      <Artwork name={request.status === 'failed' ? 'error' : 'tileStorybook'} {...PICTURE_SIZE} />
    );
  return (
    <ListItem
      label={describeStatus(request)}
      description={request.prompt ?? theme?.title}
      picture={picture}
      onPress={() => router.navigate({ pathname: '/stories/[id]', params: { id: request.id } })}
    />
  );
}

/** A card for each request whose outline has not been chosen. Renders nothing without one. */
export function OpenStoryRequests({ childId }: { childId?: string }) {
  const requests = useOpenStoryRequests(childId);
  if (requests.length === 0) return null;
  return (
    <View className="gap-2">
      {requests.map((request) => (
        <OpenRequestCard key={request.id} request={request} />
      ))}
    </View>
  );
}
