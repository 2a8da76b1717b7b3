import { Redirect, useLocalSearchParams } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { describeError } from '@/core/api/errorMessages';
import { hasErrorCode } from '@/core/api/errors';
import { requestConfirmation } from '@/core/ui/confirmation';
import { navigateBack } from '@/core/ui/Header';
import { IconButton } from '@/core/ui/IconButton';
import { OfflineBanner } from '@/core/ui/OfflineBanner';
import { QueryFallback } from '@/core/ui/QueryFallback';
import { Screen } from '@/core/ui/Screen';
import { showToast } from '@/core/ui/toast';
import { useChildren } from '@/features/children/queries';
import { MissingCreation } from '@/features/creations/MissingCreation';
import { requireParent } from '@/features/parent-gate/gateStore';
import { GenerationProgress } from '@/features/viewer/GenerationProgress';

import { useDeleteStoryRequest, useStoryRequest, type StoryRequest } from '../queries';
import { FailedRequest } from './FailedRequest';
import { OutlineChoice } from './OutlineChoice';

const TITLE = 'Storybook';

function DiscardButton({ request }: { request: StoryRequest }) {
  const deletion = useDeleteStoryRequest(request.id);

  async function discardRequest() {
    const isConfirmed =
      (await requireParent()) &&
      (await requestConfirmation({
        title: 'Discard this idea?',
        message:
          request.status === 'ready'
            ? 'Its three stories will be gone, and the credit they used won’t come back.'
            : 'It won’t cost you a credit.',
        confirmLabel: 'Discard it',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    deletion.mutate(undefined, {
      onSuccess: navigateBack,
      onError: (error) => showToast(describeError(error)),
    });
  }

  return (
    <IconButton
      icon={Trash2}
      accessibilityLabel="Discard"
      isDisabled={deletion.isPending}
      onPress={() => void discardRequest()}
    />
  );
}

function RequestDetails({ request }: { request: StoryRequest }) {
  const child = useChildren().data?.find(({ id }) => id === request.childId);
  const header = {
    title: TITLE,
    subtitle: child && `For ${child.name}`,
    action: <DiscardButton request={request} />,
  };

  if (request.creationId) {
    return <Redirect href={{ pathname: '/creations/[id]', params: { id: request.creationId } }} />;
  }
  if (request.status === 'ready') {
    return <OutlineChoice request={request} header={{ ...header, title: 'Pick a story' }} />;
  }
  if (request.status === 'failed') {
    return (
      <Screen header={header}>
        <OfflineBanner message="Trying again needs a connection." />
        <FailedRequest request={request} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <OfflineBanner message="We’ll keep writing, and show the stories when you’re back." />
      <GenerationProgress
        title="Dreaming up three stories…"
        message="You don’t have to wait here. They’ll be on Home when they’re ready."
      />
    </Screen>
  );
}

/** Follows a story request from its progress to the choice of an outline. */
export function StoryRequestScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStoryRequest(id);
  const isDeleted = hasErrorCode(query.error, 'notFound');
  if (query.data && !isDeleted) return <RequestDetails request={query.data} />;
  return (
    <Screen header={{ title: TITLE }}>
      {isDeleted ? <MissingCreation isLoading={false} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
