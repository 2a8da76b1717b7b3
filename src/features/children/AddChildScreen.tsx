import { useState } from 'react';

import { QueryFallback } from '@/core/ui/QueryFallback';
import { Screen } from '@/core/ui/Screen';
import { useAccount } from '@/features/account/queries';
import { useGateStore } from '@/features/parent-gate/gateStore';
import { ParentOnly } from '@/features/parent-gate/ParentOnly';
import { ConsentScreen } from '@/features/privacy/ConsentScreen';

import { ChildEditor } from './form/ChildEditor';
import { useChildren } from './queries';

function ConsentThenEditor() {
  const accountQuery = useAccount();
  if (!accountQuery.data) {
    return (
      <Screen header={{ title: 'Add a child' }}>
        <QueryFallback query={accountQuery} />
      </Screen>
    );
  }
  return accountQuery.data.consent ? <ChildEditor /> : <ConsentScreen />;
}

export function AddChildScreen() {
  const { data: children } = useChildren();
  const isChildModeActive = useGateStore((state) => state.isChildModeActive);
  // The first profile follows sign-in, which only a parent can complete. After a lesson, which
  // needs no profile, a child may be holding the device and must not be able to give consent.
  const [isGateSkipped] = useState(children?.length === 0 && !isChildModeActive);
  if (isGateSkipped) return <ConsentThenEditor />;
  return (
    <ParentOnly>
      <ConsentThenEditor />
    </ParentOnly>
  );
}
