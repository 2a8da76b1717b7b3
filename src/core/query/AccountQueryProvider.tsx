import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type PropsWithChildren } from 'react';

import type { FileStore } from '../services/fileStore';
import { useSession, useSessionStore } from '../session/sessionStore';
import { useAccountFiles } from '../storage/accountFiles';
import { createQueryClient } from './createQueryClient';

/** Change this when the shape of a persisted response changes. */
const CACHE_VERSION = '1';

// A file, because Android's AsyncStorage cannot read a value over 2 MB.
function createFilePersister(files: FileStore, accountId: string) {
  return createAsyncStoragePersister({
    key: 'queryCache.json',
    storage: {
      getItem: (path) => files.readText(path),
      async setItem(path, json) {
        // A throttled write can run after sign-out has deleted the account's directory.
        const isSignedIn = useSessionStore.getState().session?.accountId === accountId;
        if (isSignedIn) await files.writeFile(path, json);
      },
      removeItem: (path) => files.deletePath(path),
    },
  });
}

function AfterRestore({ children }: PropsWithChildren) {
  return useIsRestoring() ? null : children;
}

/** The signed-in account's query cache, restored from the device before `children` render. */
export function AccountQueryProvider({ children }: PropsWithChildren) {
  const files = useAccountFiles();
  const { accountId } = useSession();
  const [client] = useState(createQueryClient);
  const [persister] = useState(() => createFilePersister(files, accountId));

  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={{
        persister,
        buster: CACHE_VERSION,
        maxAge: Infinity,
        dehydrateOptions: {
          // A query whose refresh failed still holds the data that offline use needs.
          shouldDehydrateQuery: (query) =>
            query.meta?.isPersisted === true && query.state.data !== undefined,
        },
      }}
      onSuccess={() => void client.invalidateQueries()}
    >
      <AfterRestore>{children}</AfterRestore>
    </PersistQueryClientProvider>
  );
}
