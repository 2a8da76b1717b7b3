import { useMemo } from 'react';

import type { FileStore } from '../services/fileStore';
import { useServices } from '../services/services';
import { useSession } from '../session/sessionStore';

export const getAccountDirectoryPath = (accountId: string) => `accounts/${accountId}`;

/** The signed-in account's files. Signing out deletes them; an expired session does not. */
export function useAccountFiles(): FileStore {
  const { fileStore } = useServices();
  const { accountId } = useSession();
  return useMemo(
    () => fileStore.openDirectory(getAccountDirectoryPath(accountId)),
    [fileStore, accountId],
  );
}
