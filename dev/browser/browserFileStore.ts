import { del, entries, set } from 'idb-keyval';

import type { FileStore } from '@/core/services/fileStore';

import { createMemoryFileStore } from '../memoryFileStore';

/** Files in memory, loaded from and written to IndexedDB. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const objectUrls = new WeakMap<Uint8Array, string>();
  return createMemoryFileStore({
    files: new Map(await entries<string, Uint8Array<ArrayBuffer>>()),
    fetch: (input, init) => fetch(input, init),
    createUri(_path, content) {
      const objectUrl = objectUrls.get(content) ?? URL.createObjectURL(new Blob([content]));
      objectUrls.set(content, objectUrl);
      return objectUrl;
    },
    persistFile: (path, content) => (content ? set(path, content) : del(path)),
  });
}
