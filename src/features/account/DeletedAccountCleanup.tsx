import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@/core/api/errors';
import { useApi } from '@/core/api/useApi';
import { createQueryKey } from '@/core/query/queryKeys';
import { useServices } from '@/core/services/services';
import { recordAccountDeletion, useSessionStore } from '@/core/session/sessionStore';
import { eraseAccountData, listStoredAccountIds } from '@/core/storage/accountFiles';

/**
 * Erases what this device holds of an account that was deleted elsewhere. A rejected token does not
 * say whether its account is gone, so this asks about every stored account that has no session.
 */
export function DeletedAccountCleanup() {
  const api = useApi();
  const services = useServices();
  const signedInId = useSessionStore((state) => state.session?.accountId);

  useQuery({
    queryKey: createQueryKey('deletedAccountCleanup', signedInId),
    staleTime: 0,
    async queryFn() {
      const accountIds = listStoredAccountIds(services.fileStore).filter((id) => id !== signedInId);
      for (const id of accountIds) {
        const request = api.GET('/accounts/{id}/status', { params: { path: { id } } });
        if ((await unwrapResponse(request)).exists) continue;
        await eraseAccountData(services, id);
        await recordAccountDeletion(id);
      }
      return accountIds.length;
    },
  });
  return null;
}
