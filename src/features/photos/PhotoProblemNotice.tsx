import CameraOff from 'lucide-react-native/icons/camera-off';

import { useServices } from '@/core/services/services';
import { Button } from '@/core/ui/Button';
import { Notice } from '@/core/ui/Notice';
import { requireParent } from '@/features/parent-gate/gateStore';

import { PHOTO_PROBLEM_MESSAGES, type PhotoProblem } from './photoLimits';

export function PhotoProblemNotice({ problem }: { problem: PhotoProblem | null }) {
  const { links } = useServices();
  async function openSettings() {
    if (await requireParent()) await links.openAppSettings();
  }

  if (!problem) return null;
  const message = PHOTO_PROBLEM_MESSAGES[problem];
  if (problem !== 'cameraDenied') return <Notice variant="error" message={message} />;
  return (
    <Notice icon={CameraOff} title="The camera is turned off" message={message}>
      <Button label="Open settings" variant="outline" onPress={() => void openSettings()} />
    </Notice>
  );
}
