import { Redirect, useLocalSearchParams } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { IconButton } from '@/core/ui/IconButton';
import { OfflineBanner } from '@/core/ui/OfflineBanner';
import { Screen } from '@/core/ui/Screen';
import { useChildren } from '@/features/children/queries';
import { getCreationNoun } from '@/features/creations/creationText';
import { MissingCreation } from '@/features/creations/MissingCreation';
import { useCreation } from '@/features/creations/queries';
import { getCreationHref } from '@/features/creations/routes';
import type { Creation } from '@/features/creations/types';
import { useDeleteAndLeave } from '@/features/creations/useConfirmedDelete';

import { FailedCreation } from './FailedCreation';
import { GenerationProgress } from './GenerationProgress';
import { PageViewer } from './PageViewer';

function CreationDetails({ creation, onDelete }: { creation: Creation; onDelete: () => void }) {
  const child = useChildren().data?.find(({ id }) => id === creation.childId);
  const header = { title: creation.title, subtitle: child && `For ${child.name}` };
  const [page] = creation.pages;

  if (creation.status === 'ready' && creation.type === 'storyBook') {
    return <Redirect href={getCreationHref(creation)} />;
  }
  if (creation.status === 'ready' && page) {
    return <PageViewer creation={creation} page={page} header={header} onDelete={onDelete} />;
  }
  if (creation.status === 'failed') {
    const action = <IconButton icon={Trash2} accessibilityLabel="Delete" onPress={onDelete} />;
    return (
      <Screen header={{ ...header, action }}>
        <OfflineBanner message="Trying again needs a connection." />
        <FailedCreation creation={creation} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <OfflineBanner message="We’ll keep drawing, and show it when you’re back." />
      <GenerationProgress
        title={`Drawing your ${getCreationNoun(creation)}…`}
        message="You don’t have to wait here. It will be in the gallery when it’s ready."
      />
    </Screen>
  );
}

/** Follows a creation from its progress to its result. */
export function CreationScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { creation, isLoading } = useCreation(id);
  const { deleteAndLeave, isDeleting } = useDeleteAndLeave();

  if (creation) {
    return <CreationDetails creation={creation} onDelete={() => void deleteAndLeave(creation)} />;
  }
  return (
    <Screen header={{ title: 'Coloring page' }}>
      {!isDeleting && <MissingCreation isLoading={isLoading} />}
    </Screen>
  );
}
