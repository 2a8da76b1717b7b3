import type { ReactNode } from 'react';

import { QueryFallback } from '@/core/ui/QueryFallback';
import { Screen } from '@/core/ui/Screen';

import { AddChildPrompt } from './AddChildPrompt';
import { useChildren, type Child } from './queries';
import { useSelectedChild } from './useSelectedChild';

interface WithSelectedChildProps {
  /** The header's title while there is no child. */
  title: string;
  children: (child: Child) => ReactNode;
}

export function WithSelectedChild({ title, children }: WithSelectedChildProps) {
  const childrenQuery = useChildren();
  const { child } = useSelectedChild();
  if (child) return children(child);
  return (
    <Screen header={{ title }}>
      {childrenQuery.data ? <AddChildPrompt /> : <QueryFallback query={childrenQuery} />}
    </Screen>
  );
}
