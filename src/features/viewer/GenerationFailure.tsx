import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';

import { useIsOnline } from '@/core/connectivity/connectivityStore';
import { Artwork } from '@/core/ui/Artwork';
import { Button } from '@/core/ui/Button';
import { Text } from '@/core/ui/Text';
import { useLayout } from '@/core/ui/theme';
import type { CreditKind } from '@/features/billing/credits';

import { SunsetFrame } from './SunsetFrame';

interface GenerationFailureProps {
  title: string;
  message: string;
  /** The failed creation or story request. */
  job: { creditRefunded: boolean; isRetryFree: boolean };
  creditKind: CreditKind;
  isRetrying: boolean;
  onRetry: () => void;
}

export function GenerationFailure({
  title,
  message,
  job,
  creditKind,
  isRetrying,
  onRetry,
}: GenerationFailureProps) {
  const isOnline = useIsOnline();
  const { height } = useLayout();
  const size = height * 0.26;
  const refundMessage = job.creditRefunded ? ' Your credit is back in your balance.' : '';
  const picture = (
    <View
      className="items-center justify-center rounded-full bg-panel"
      style={{ width: size, height: size }}
    >
      <Artwork name="error" width={size * 0.98} height={size * 0.8} />
    </View>
  );
  return (
    <SunsetFrame role="alert" picture={picture} title={title} message={message + refundMessage}>
      <View className="gap-1">
        <Button
          label="Retry"
          icon={RotateCw}
          isLoading={isRetrying}
          isDisabled={!isOnline}
          onPress={onRetry}
        />
        <Text variant="caption" color="muted" className="text-center">
          {job.isRetryFree ? 'This try is free.' : `Another try uses 1 ${creditKind} credit.`}
        </Text>
      </View>
    </SunsetFrame>
  );
}
