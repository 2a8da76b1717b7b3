import { getCreationNoun } from '@/features/creations/creationText';
import type { Creation } from '@/features/creations/types';
import { getCreditKind, useRetry } from '@/features/creations/useRetry';

import { GenerationFailure } from './GenerationFailure';

export function FailedCreation({ creation }: { creation: Creation }) {
  const { retryCreation, isRetrying } = useRetry(creation);
  return (
    <GenerationFailure
      title="Our crayon snapped"
      message={`We couldn’t finish this ${getCreationNoun(creation)}.`}
      job={creation}
      creditKind={getCreditKind(creation)}
      isRetrying={isRetrying}
      onRetry={retryCreation}
    />
  );
}
