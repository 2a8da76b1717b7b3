import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '../connectivity/connectivityStore';
import { Notice } from './Notice';

/** Renders only while the server is unreachable. */
export function OfflineBanner({
  message = 'You can still color and print. Making new things needs a connection.',
}: {
  message?: string;
}) {
  return useIsOnline() ? null : <Notice icon={WifiOff} title="You’re offline" message={message} />;
}
