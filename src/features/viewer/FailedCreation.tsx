import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';

import { useIsOnline } from '@/core/connectivity/connectivityStore';
import { Button } from '@/core/ui/Button';
import { Text } from '@/core/ui/Text';
import { getCreationNoun } from '@/features/creations/creationText';
import type { Creation } from '@/features/creations/types';
import { getCreditKind, useRetry } from '@/features/creations/useRetry';

import { GenerationFailure } from './GenerationFailure';

export function FailedCreation({ creation }: { creation: Creation }) {
  const isOnline = useIsOnline();
  const { retry, isRetrying } = useRetry(creation);
  const refundMessage = creation.creditRefunded ? ' Your credit is back in your balance.' : '';
  return (
    <GenerationFailure
      title="Our crayon snapped"
      message={`We couldn’t finish this ${getCreationNoun(creation)}.${refundMessage}`}
    >
      <View className="gap-1">
        <Button
          label="Retry"
          icon={RotateCw}
          isLoading={isRetrying}
          isDisabled={!isOnline}
          onPress={retry}
        />
        <Text variant="caption" color="muted" className="text-center">
          {creation.isRetryFree
            ? 'This try is free.'
            : `Another try uses 1 ${getCreditKind(creation)} credit.`}
        </Text>
      </View>
    </GenerationFailure>
  );
}
