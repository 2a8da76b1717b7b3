import { Stack } from 'expo-router';

import { AccountQueryProvider } from '@/core/query/AccountQueryProvider';
import { SessionContext, useSessionStore } from '@/core/session/sessionStore';
import { ConfirmationHost } from '@/core/ui/confirmation';
import { OverlayHost } from '@/core/ui/Overlay';
import { usePurchaseRecovery } from '@/features/billing/usePurchaseRecording';
import { CreationsProvider } from '@/features/creations/CreationsProvider';
import { ExportDialogHost } from '@/features/export/ExportDialogHost';
import { ParentGateHost } from '@/features/parent-gate/ParentGateHost';
import { usePracticeCleanup } from '@/features/sketch/usePracticeFiles';
import { useStoryDraftCleanup } from '@/features/storybook/useStoryDraft';

import { stackScreenOptions } from './stackScreenOptions';

function SignedInStack() {
  usePurchaseRecovery();
  usePracticeCleanup();
  useStoryDraftCleanup();
  return <Stack screenOptions={stackScreenOptions} />;
}

export function SignedInLayout() {
  const session = useSessionStore((state) => state.session);
  if (!session) return null;

  return (
    <SessionContext value={session} key={session.accountId}>
      <AccountQueryProvider>
        <CreationsProvider>
          <OverlayHost>
            <SignedInStack />
            <ConfirmationHost />
            <ExportDialogHost />
            <ParentGateHost />
          </OverlayHost>
        </CreationsProvider>
      </AccountQueryProvider>
    </SessionContext>
  );
}
