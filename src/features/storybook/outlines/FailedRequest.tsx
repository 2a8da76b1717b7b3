import { describeError } from '@/core/api/errorMessages';
import { showToast } from '@/core/ui/toast';
import { useCreditCheck } from '@/features/billing/useCreditCheck';
import { GenerationFailure } from '@/features/viewer/GenerationFailure';

import { useRetryStory, type StoryRequest } from '../queries';

export function FailedRequest({ request }: { request: StoryRequest }) {
  const checkCredit = useCreditCheck('story');
  const retryMutation = useRetryStory();

  async function retryRequest() {
    if (!request.isRetryFree && !(await checkCredit())) return;
    retryMutation.mutate(request, { onError: (error) => showToast(describeError(error)) });
  }

  return (
    <GenerationFailure
      title="We lost the plot"
      message="We couldn’t finish your stories."
      job={request}
      creditKind="story"
      isRetrying={retryMutation.isPending}
      onRetry={() => void retryRequest()}
    />
  );
}
