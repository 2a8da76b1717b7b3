import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../fileStore';

/** Marks a complete file that is about to replace the file of the same name without the suffix. */
const REPLACEMENT_SUFFIX = '.replacement';

export function createDeviceFileStore(root: Directory): FileStore {
  // A move that overwrites is a delete followed by a rename. If the process ended between the two,
  // the replacement still exists, and opening the path completes the move.
  function openFile(path: string): File {
    const replacement = new File(root, path + REPLACEMENT_SUFFIX);
    if (replacement.exists) replacement.moveSync(new File(root, path), { overwrite: true });
    return new File(root, path);
  }

  async function replaceFile(path: string, writeContent: (file: File) => unknown): Promise<void> {
    const temporaryFile = new File(Paths.cache, randomUUID());
    await writeContent(temporaryFile);
    const replacement = new File(root, path + REPLACEMENT_SUFFIX);
    replacement.parentDirectory.create({ intermediates: true, idempotent: true });
    temporaryFile.moveSync(replacement, { overwrite: true });
    openFile(path);
  }

  return {
    hasFile: (path) => openFile(path).exists,
    listNames(directoryPath) {
      const directory = new Directory(root, directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return [...new Set(entries.map((entry) => entry.name.replace(REPLACEMENT_SUFFIX, '')))];
    },
    getUri: (path) => openFile(path).uri,
    getBlob: (path) => openFile(path),
    async readText(path) {
      const file = openFile(path);
      return file.exists ? file.text() : null;
    },
    readBase64: (path) => openFile(path).base64(),
    writeFile: (path, content) => replaceFile(path, (file) => file.write(content)),
    importFile: (sourceUri, path) => replaceFile(path, (file) => new File(sourceUri).copy(file)),
    downloadFile: (url, path, headers) =>
      replaceFile(path, (file) => File.downloadFileAsync(url, file, { headers })),
    async deletePath(path) {
      const { isDirectory } = Paths.info(Paths.join(root, path));
      const entry = isDirectory ? new Directory(root, path) : openFile(path);
      if (entry.exists) entry.delete();
    },
    openDirectory: (directoryPath) => createDeviceFileStore(new Directory(root, directoryPath)),
  };
}
