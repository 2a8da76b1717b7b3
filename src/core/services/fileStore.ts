/**
 * Files on the device. Paths are relative to the store's root, because the absolute location
 * changes when the app is updated. Writes are atomic and create their parent directories.
 */
export interface FileStore {
  hasFile(path: string): boolean;
  /** The names of the files and directories in `directoryPath`; empty when it does not exist. */
  listNames(directoryPath: string): string[];
  /** A URI for displaying or sharing the file. Never store it. */
  getUri(path: string): string;
  /** The file as a multipart form value. */
  getBlob(path: string): Blob;
  /** Resolves to null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  readBase64(path: string): Promise<string>;
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Copies a file from outside the store, such as a picked photo. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Rejects, and leaves no file, unless the response is complete and successful. */
  downloadFile(url: string, path: string, headers: Record<string, string>): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** A store whose root is `directoryPath`. */
  openDirectory(directoryPath: string): FileStore;
}
