import type { FileStore } from '@/core/services/fileStore';

export interface MemoryFileSystem {
  /** Content by full path. */
  files: Map<string, Uint8Array<ArrayBuffer>>;
  fetch: typeof fetch;
  createUri: (path: string, content: Uint8Array<ArrayBuffer>) => string;
  /** Called after each change; `content` is undefined for a deletion. */
  persistFile?: (path: string, content: Uint8Array | undefined) => Promise<void>;
}

/** The file store of the browser preview and of unit tests. */
export function createMemoryFileStore(system: MemoryFileSystem, rootPath = ''): FileStore {
  const { files } = system;

  function getContent(path: string) {
    const content = files.get(rootPath + path);
    if (!content) throw new Error(`No file exists at path ${rootPath + path}.`);
    return content;
  }

  async function writeFile(path: string, content: string | Uint8Array) {
    const bytes = new Uint8Array(
      typeof content === 'string' ? new TextEncoder().encode(content) : content,
    );
    files.set(rootPath + path, bytes);
    await system.persistFile?.(rootPath + path, bytes);
  }

  async function downloadFile(url: string, path: string, headers?: Record<string, string>) {
    const response = await system.fetch(url, { headers });
    if (!response.ok) throw new Error(`Download of ${url} failed with status ${response.status}.`);
    await writeFile(path, new Uint8Array(await response.arrayBuffer()));
  }

  const listDescendants = (prefix: string) =>
    [...files.keys()].filter((key) => key.startsWith(prefix));

  return {
    hasFile: (path) => files.has(rootPath + path),
    listNames(directoryPath) {
      const prefix = `${rootPath}${directoryPath}/`;
      const names = listDescendants(prefix).map((key) =>
        key.slice(prefix.length).replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },
    getUri: (path) =>
      system.createUri(rootPath + path, files.get(rootPath + path) ?? new Uint8Array()),
    getBlob: (path) => new Blob([getContent(path)]),
    readText: async (path) =>
      files.has(rootPath + path) ? new TextDecoder().decode(getContent(path)) : null,
    readBase64: async (path) =>
      btoa(Array.from(getContent(path), (byte) => String.fromCharCode(byte)).join('')),
    writeFile,
    importFile: (sourceUri, path) => downloadFile(sourceUri, path),
    downloadFile,
    async deletePath(path) {
      const keys = [rootPath + path, ...listDescendants(`${rootPath}${path}/`)];
      keys.forEach((key) => files.delete(key));
      await Promise.all(keys.map((key) => system.persistFile?.(key, undefined)));
    },
    openDirectory: (directoryPath) => createMemoryFileStore(system, `${rootPath}${directoryPath}/`),
  };
}
