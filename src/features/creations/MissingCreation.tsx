import { useIsOnline } from '@/core/connectivity/connectivityStore';
import { Button } from '@/core/ui/Button';
import { EmptyState } from '@/core/ui/EmptyState';
import { navigateBack } from '@/core/ui/Header';
import { LoadingState } from '@/core/ui/LoadingState';
import { Panel } from '@/core/ui/Panel';

/** Shown in place of a creation that is loading, was deleted, or has not reached the device. */
export function MissingCreation({ isLoading }: { isLoading: boolean }) {
  const isOnline = useIsOnline();
  const content = isOnline
    ? ({
        artwork: 'emptyPages',
        title: 'This one is gone',
        message: 'It was deleted, maybe on another device.',
      } as const)
    : ({
        artwork: 'offline',
        title: 'Not on this device yet',
        message: 'It will appear when you’re connected again.',
      } as const);
  return (
    <Panel>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState {...content}>
          <Button label="Go back" onPress={navigateBack} />
        </EmptyState>
      )}
    </Panel>
  );
}
