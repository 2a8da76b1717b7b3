import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { describeError } from '../api/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { Panel } from './Panel';

interface QueryFallbackProps {
  query: { isPaused: boolean; isFetching: boolean; error: unknown; refetch: () => unknown };
  loadingMessage?: string;
}

function FallbackContent({ query, loadingMessage }: QueryFallbackProps) {
  if (query.isPaused) {
    return (
      <EmptyState
        artwork="offline"
        title="You’re offline"
        message="This will load as soon as you’re connected again."
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState artwork="error" title="That didn’t load" message={describeError(query.error)}>
        <Button label="Try again" icon={RotateCw} onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  return <LoadingState message={loadingMessage} />;
}

/** The loading, offline or error state of a query that has no data yet. */
export function QueryFallback(props: QueryFallbackProps) {
  return (
    <Panel>
      <FallbackContent {...props} />
    </Panel>
  );
}
