import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { requestConfirmation } from '@/core/ui/confirmation';
import { requireParent } from '@/features/parent-gate/gateStore';

function confirmUnsavedExit(): Promise<boolean> {
  return requestConfirmation({
    title: 'The coloring isn’t saved',
    message: 'Free up some space on this device and try again, or the latest changes will be lost.',
    confirmLabel: 'Leave anyway',
    cancelLabel: 'Stay',
    isDestructive: true,
  });
}

/** Sends every way out of the screen, system gestures included, through the parent gate. */
export function useGatedExit(saveChanges?: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(true, async ({ data }) => {
    const [isSaved = true, isParent] = await Promise.all([saveChanges?.(), requireParent()]);
    if (isParent && (isSaved || (await confirmUnsavedExit()))) navigation.dispatch(data.action);
  });
}
