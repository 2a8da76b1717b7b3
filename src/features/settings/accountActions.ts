import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { describeError } from '@/core/api/errorMessages';
import { unwrapResponse } from '@/core/api/errors';
import { useApi } from '@/core/api/useApi';
import { useServices } from '@/core/services/services';
import { endSession, useSession } from '@/core/session/sessionStore';
import { eraseAccountData } from '@/core/storage/accountFiles';
import { clearStoredValues } from '@/core/storage/storedValues';
import { formatCount } from '@/core/text';
import { requestConfirmation } from '@/core/ui/confirmation';
import { showToast } from '@/core/ui/toast';
import { useSetAccount } from '@/features/account/queries';
import { childrenQueryKey } from '@/features/children/queries';
import { useDeviceCopies } from '@/features/creations/deviceCopies';
import { selectQueuedEntries } from '@/features/creations/storage/ColoringStore';
import { requireParent } from '@/features/parent-gate/gateStore';
import { useEraseDeletedContent } from '@/features/privacy/useEraseDeletedContent';

/** Ends the session and removes everything of the account from this device. */
function useClearDevice() {
  const services = useServices();
  const { accountId } = useSession();
  const { colorings, pageFiles, sync } = useDeviceCopies();
  return async () => {
    await sync.stop();
    await colorings.deleteCreations(pageFiles.listCreationIds());
    await endSession(services.tokenStore);
    await eraseAccountData(services, accountId);
  };
}

export function useSignOut() {
  const api = useApi();
  const clearDevice = useClearDevice();
  const { colorings } = useDeviceCopies();
  const unsyncedCount = useStore(colorings.index, (index) => selectQueuedEntries(index).length);
  const hasUnsyncedWork = unsyncedCount > 0;

  return useMutation({
    async mutationFn() {
      if (!(await requireParent())) return;
      const isConfirmed = await requestConfirmation({
        title: hasUnsyncedWork ? 'Some coloring isn’t backed up' : 'Sign out?',
        message: hasUnsyncedWork
          ? `Coloring on ${formatCount(unsyncedCount, 'page')} exists only on this device. Connect to the internet first, or it will be lost.`
          : 'Your pages and books stay in your account, and are removed from this device.',
        confirmLabel: hasUnsyncedWork ? 'Sign out anyway' : 'Sign out',
        isDestructive: hasUnsyncedWork,
      });
      if (!isConfirmed) return;
      // Offline, the token cannot be revoked. Its only copy is deleted, and the server expires it.
      await api.POST('/auth/sign-out').catch(() => {});
      await clearDevice();
    },
  });
}

export function useWithdrawConsent() {
  const api = useApi();
  const queryClient = useQueryClient();
  const setAccount = useSetAccount();
  const { accountId } = useSession();
  const eraseDeletedContent = useEraseDeletedContent();

  return useMutation({
    async mutationFn() {
      if (!(await requireParent())) return;
      const isConfirmed = await requestConfirmation({
        title: 'Withdraw your consent?',
        message:
          'We’ll erase every child’s profile, photos, pages, books and coloring. Your account and credits stay. This can’t be undone.',
        confirmLabel: 'Withdraw and erase',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await setAccount(await unwrapResponse(api.DELETE('/consent')));
      queryClient.setQueryData(childrenQueryKey, []);
      clearStoredValues(accountId);
      await eraseDeletedContent();
      showToast('Your children’s information was erased.');
    },
    onError: (error) => showToast(describeError(error)),
  });
}

export function useDeleteAccount() {
  const api = useApi();
  const clearDevice = useClearDevice();
  return useMutation({
    async mutationFn() {
      if (!(await requireParent())) return;
      await unwrapResponse(api.DELETE('/account'));
      await clearDevice();
      showToast('Your account was deleted.');
    },
  });
}
