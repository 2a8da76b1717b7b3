import { useServices } from '@/core/services/services';
import { showToast } from '@/core/ui/toast';

import { requireParent } from './gateStore';

/** Every link out of the app goes through the gate. */
export function useOpenExternalUrl() {
  const { links } = useServices();
  return async (url: string) => {
    if (!(await requireParent())) return;
    await links.openUrl(url).catch(() => showToast('No app on this device can open that.'));
  };
}
