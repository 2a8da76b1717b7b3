import { Stack, useLocalSearchParams } from 'expo-router';
import { useMemo, type PropsWithChildren } from 'react';

import { EmptyState } from '@/core/ui/EmptyState';
import { LoadingState } from '@/core/ui/LoadingState';
import { Panel } from '@/core/ui/Panel';
import { Screen } from '@/core/ui/Screen';
import { useChildren } from '@/features/children/queries';
import { MissingCreation } from '@/features/creations/MissingCreation';
import { usePageDocument } from '@/features/creations/pageQueries';
import { useCreation } from '@/features/creations/queries';
import type { Creation, CreationPage } from '@/features/creations/types';
import { useChildScreen } from '@/features/parent-gate/useChildScreen';

import { ColoringEditor } from './ColoringEditor';
import { useGatedExit } from './useGatedExit';
import { useOpenColoring } from './useOpenColoring';

/** A stroke that starts at the screen's edge must not become the iOS back swipe. */
const SCREEN_OPTIONS = { gestureEnabled: false };

function FallbackScreen({ children }: PropsWithChildren) {
  useGatedExit();
  return <Screen header={{ title: 'Coloring' }}>{children}</Screen>;
}

function PageColoring({ creation, page }: { creation: Creation; page: CreationPage }) {
  const pageId = useMemo(
    () => ({ creationId: creation.id, pageRef: page.pageRef }),
    [creation.id, page.pageRef],
  );
  const documentQuery = usePageDocument(creation.id, page);
  const { coloring, isError } = useOpenColoring(pageId);
  const childAge = useChildren().data?.find((child) => child.id === creation.childId)?.age;

  if (documentQuery.data && coloring) {
    return (
      <ColoringEditor
        pageId={pageId}
        page={documentQuery.data}
        initialColoring={coloring}
        childAge={childAge}
      />
    );
  }
  return (
    <FallbackScreen>
      <Panel>
        {documentQuery.isError ? (
          <EmptyState
            artwork="offline"
            title="Not on this device yet"
            message="This page will open as soon as it has downloaded."
          />
        ) : isError ? (
          <EmptyState
            artwork="error"
            title="This page won’t open"
            message="We couldn’t read its coloring. Go back and try again."
          />
        ) : (
          <LoadingState message="Getting the crayons out…" />
        )}
      </Panel>
    </FallbackScreen>
  );
}

export function ColoringScreen() {
  const { id, pageRef } = useLocalSearchParams<{ id: string; pageRef?: string }>();
  const { creation, isLoading } = useCreation(id);
  const page = creation?.pages.find((item) => pageRef === undefined || item.pageRef === pageRef);
  useChildScreen();

  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {creation && page ? (
        <PageColoring key={`${id}/${page.pageRef}`} creation={creation} page={page} />
      ) : (
        <FallbackScreen>
          <MissingCreation isLoading={isLoading} />
        </FallbackScreen>
      )}
    </>
  );
}
