import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';

import { describeError } from '@/core/api/errorMessages';
import { useIsOnline } from '@/core/connectivity/connectivityStore';
import { Button } from '@/core/ui/Button';
import { Text } from '@/core/ui/Text';
import { showToast } from '@/core/ui/toast';
import { useCreditCheck } from '@/features/billing/useCreditCheck';
import { GenerationFailure } from '@/features/viewer/GenerationFailure';

import { useRetryStory, type StoryRequest } from '../queries';

export function FailedRequest({ request }: { request: StoryRequest }) {
  const isOnline = useIsOnline();
  const checkCredit = useCreditCheck('story');
  const retry = useRetryStory();
  const refundMessage = request.creditRefunded ? ' Your credit is back in your balance.' : '';

  async function retryRequest() {
    if (!request.isRetryFree && !(await checkCredit())) return;
    retry.mutate(request, { onError: (error) => showToast(describeError(error)) });
  }

  return (
    <GenerationFailure
      title="We lost the plot"
      message={`We couldn’t finish your stories.${refundMessage}`}
    >
      <View className="gap-1">
        <Button
          label="Retry"
          icon={RotateCw}
          isLoading={retry.isPending}
          isDisabled={!isOnline}
          onPress={() => void retryRequest()}
        />
        <Text variant="caption" color="muted" className="text-center">
          {request.isRetryFree ? 'This try is free.' : 'Another try uses 1 story credit.'}
        </Text>
      </View>
    </GenerationFailure>
  );
}
