import type { ErrorBoundaryProps } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { Button } from '@/core/ui/Button';
import { MessageScreen } from '@/core/ui/MessageScreen';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <MessageScreen
      artwork="error"
      title="Oops, we colored outside the lines"
      message="Something went wrong on our side. Your saved pages and stories are still here."
    >
      <Button label="Try again" icon={RotateCw} onPress={() => void retry()} />
    </MessageScreen>
  );
}
