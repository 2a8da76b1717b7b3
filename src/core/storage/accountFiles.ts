import { useMemo } from 'react';

import type { FileStore } from '../services/fileStore';
import { useServices, type Services } from '../services/services';
import { useSession } from '../session/sessionStore';
import { clearStoredValues } from './storedValues';

const ACCOUNTS_DIRECTORY = 'accounts';

const getAccountDirectoryPath = (accountId: string) => `${ACCOUNTS_DIRECTORY}/${accountId}`;

export const listStoredAccountIds = (fileStore: FileStore) =>
  fileStore.listNames(ACCOUNTS_DIRECTORY);

/** Removes the account's files and stored values from this device, and every cached picture. */
export async function eraseAccountData(services: Services, accountId: string): Promise<void> {
  clearStoredValues(accountId);
  await services.clearCaches();
  await services.fileStore.deletePath(getAccountDirectoryPath(accountId));
}

/** The signed-in account's files. Signing out deletes them; an expired session does not. */
export function useAccountFiles(): FileStore {
  const { fileStore } = useServices();
  const { accountId } = useSession();
  return useMemo(
    () => fileStore.openDirectory(getAccountDirectoryPath(accountId)),
    [fileStore, accountId],
  );
}
