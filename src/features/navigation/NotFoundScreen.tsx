import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';

import { Button } from '@/core/ui/Button';
import { MessageScreen } from '@/core/ui/MessageScreen';

export function NotFoundScreen() {
  return (
    <MessageScreen
      artwork="error"
      title="We can’t find that"
      message="The link may be old, or what it led to was deleted."
    >
      <Button label="Go to Home" icon={House} onPress={() => router.replace('/')} />
    </MessageScreen>
  );
}
