import { z } from 'zod';
import { createStore } from 'zustand';

import type { FileStore } from '@/core/services/fileStore';
import { coloringStateSchema, type Operation } from '@/features/coloring/operations';

import type { PageId } from '../types';
import { COLORING_INDEX_PATH, getCreationPath, getPageDataPath } from './paths';

const entrySchema = z.object({
  creationId: z.string(),
  pageRef: z.string(),
  /** Increases with every change of the device's copy. */
  revision: z.int(),
  /** The time of the last edit by the server's clock, in milliseconds since the epoch. */
  updatedAt: z.number(),
  /** `updatedAt` of the server's version that this copy continues. */
  baseUpdatedAt: z.number().nullable(),
  hasOperations: z.boolean(),
  isQueued: z.boolean(),
  /** `updatedAt` of the stored version that lost a conflict. */
  replacedUpdatedAt: z.number().nullable(),
});

const indexSchema = z.object({
  /** The server's clock minus the device's. */
  clockOffsetMs: z.number(),
  entries: z.record(z.string(), entrySchema),
});

export type ColoringEntry = z.infer<typeof entrySchema>;
export type ColoringIndex = z.infer<typeof indexSchema>;
export type Coloring = { operations: Operation[]; replacedOperations: Operation[] | null };
export type ServerVersion = Pick<ColoringEntry, 'updatedAt' | 'replacedUpdatedAt'>;
export type UploadResult = { updatedAt: number; isAccepted: boolean };

export const getPageKey = ({ creationId, pageRef }: PageId) => `${creationId}/${pageRef}`;

export function selectQueuedEntries(index: ColoringIndex): ColoringEntry[] {
  return Object.values(index.entries).filter((entry) => entry.isQueued);
}

/**
 * The account's colorings on the device: a file for each page, and an index that is also the upload
 * queue. Calls run one after another, so a read never sees half of a save.
 */
export class ColoringStore {
  readonly index = createStore<ColoringIndex>(() => ({ clockOffsetMs: 0, entries: {} }));
  private readonly files: FileStore;
  private readonly openPageKeys = new Set<string>();
  private lastTask: Promise<unknown>;

  constructor(files: FileStore) {
    this.files = files;
    // Without a readable index the colorings are downloaded again.
    this.lastTask = this.loadIndex().catch(() => {});
  }

  /** Resolves when the index is loaded and every earlier call has ended. */
  async waitUntilIdle(): Promise<void> {
    await this.lastTask;
  }

  getEntry(pageId: PageId): ColoringEntry | undefined {
    return this.index.getState().entries[getPageKey(pageId)];
  }

  readOperations(pageId: PageId): Promise<Operation[]> {
    return this.runExclusively(async () => (await this.readState(pageId, 'coloring')) ?? []);
  }

  /** Reads a page for editing. No download replaces it until `closePage`. */
  openPage(pageId: PageId): Promise<Coloring> {
    return this.runExclusively(async () => {
      this.openPageKeys.add(getPageKey(pageId));
      return {
        operations: (await this.readState(pageId, 'coloring')) ?? [],
        replacedOperations: await this.readState(pageId, 'replaced'),
      };
    });
  }

  async closePage(pageId: PageId): Promise<void> {
    await this.runExclusively(async () => this.openPageKeys.delete(getPageKey(pageId)));
  }

  /** Saves and queues an edit. `editedAt` is by the device's clock. */
  saveEdit(pageId: PageId, operations: readonly Operation[], editedAt: number): Promise<void> {
    return this.runExclusively(async () => {
      const {
        revision = 0,
        baseUpdatedAt = null,
        replacedUpdatedAt = null,
      } = this.getEntry(pageId) ?? {};
      const serverTime = editedAt + this.index.getState().clockOffsetMs;
      const index = this.buildIndexWithEntry({
        ...pageId,
        revision: revision + 1,
        updatedAt: Math.max(serverTime, (baseUpdatedAt ?? 0) + 1),
        baseUpdatedAt,
        hasOperations: operations.length > 0,
        isQueued: true,
        replacedUpdatedAt,
      });
      // The index goes first: a crash between the writes must not leave an edit out of the queue.
      await this.files.writeFile(COLORING_INDEX_PATH, JSON.stringify(index));
      await this.writeState(pageId, 'coloring', operations);
      this.index.setState(index);
    });
  }

  /**
   * Keeps `operations` as the page's recoverable version. Dropping the base makes the next upload a
   * conflict, so the server keeps its current version too.
   */
  saveReplacedVersion(pageId: PageId, operations: readonly Operation[]): Promise<void> {
    return this.runExclusively(async () => {
      await this.writeState(pageId, 'replaced', operations);
      const entry = this.getEntry(pageId);
      if (entry)
        await this.commitIndex(this.buildIndexWithEntry({ ...entry, baseUpdatedAt: null }));
    });
  }

  recordUpload(uploadedEntry: ColoringEntry, result: UploadResult): Promise<void> {
    return this.runExclusively(async () => {
      const entry = this.getEntry(uploadedEntry);
      if (!entry) return;
      await this.commitIndex(
        this.buildIndexWithEntry({
          ...entry,
          baseUpdatedAt: result.isAccepted ? result.updatedAt : entry.baseUpdatedAt,
          isQueued: entry.revision !== uploadedEntry.revision,
        }),
      );
    });
  }

  needsDownload(pageId: PageId, version: ServerVersion): boolean {
    const entry = this.getEntry(pageId);
    if (this.openPageKeys.has(getPageKey(pageId)) || entry?.isQueued) return false;
    if (version.updatedAt !== entry?.baseUpdatedAt)
      return version.updatedAt > (entry?.baseUpdatedAt ?? -1);
    return version.replacedUpdatedAt !== entry.replacedUpdatedAt;
  }

  /** Stores the server's version, unless the page has newer work on this device. */
  saveDownload(pageId: PageId, coloring: Coloring, version: ServerVersion): Promise<void> {
    return this.runExclusively(async () => {
      if (!this.needsDownload(pageId, version)) return;
      const { operations, replacedOperations } = coloring;
      if (replacedOperations) await this.writeState(pageId, 'replaced', replacedOperations);
      await this.writeState(pageId, 'coloring', operations);
      await this.commitIndex(
        this.buildIndexWithEntry({
          ...pageId,
          revision: (this.getEntry(pageId)?.revision ?? 0) + 1,
          ...version,
          baseUpdatedAt: version.updatedAt,
          hasOperations: operations.length > 0,
          isQueued: false,
        }),
      );
    });
  }

  saveClockOffset(clockOffsetMs: number): Promise<void> {
    return this.runExclusively(() => this.commitIndex({ ...this.index.getState(), clockOffsetMs }));
  }

  /** Deletes the creations' colorings and all of their other files. */
  deleteCreations(creationIds: string[]): Promise<void> {
    return this.runExclusively(async () => {
      if (creationIds.length === 0) return;
      const index = this.index.getState();
      const remainingEntries = Object.entries(index.entries).filter(
        ([, entry]) => !creationIds.includes(entry.creationId),
      );
      await this.commitIndex({ ...index, entries: Object.fromEntries(remainingEntries) });
      for (const id of creationIds) await this.files.deletePath(getCreationPath(id));
    });
  }

  private async loadIndex(): Promise<void> {
    const json = await this.files.readText(COLORING_INDEX_PATH);
    if (json !== null) this.index.setState(indexSchema.parse(JSON.parse(json)));
  }

  private runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller receives the rejection through `result`. Later tasks still run.
    this.lastTask = result.catch(() => {});
    return result;
  }

  private buildIndexWithEntry(entry: ColoringEntry): ColoringIndex {
    const index = this.index.getState();
    return { ...index, entries: { ...index.entries, [getPageKey(entry)]: entry } };
  }

  private async commitIndex(index: ColoringIndex): Promise<void> {
    await this.files.writeFile(COLORING_INDEX_PATH, JSON.stringify(index));
    this.index.setState(index);
  }

  private async readState(pageId: PageId, kind: 'coloring' | 'replaced') {
    const json = await this.files.readText(getPageDataPath(pageId, kind));
    return json === null ? null : coloringStateSchema.parse(JSON.parse(json)).operations;
  }

  private writeState(
    pageId: PageId,
    kind: 'coloring' | 'replaced',
    operations: readonly Operation[],
  ): Promise<void> {
    const json = JSON.stringify({ version: 1, operations });
    return this.files.writeFile(getPageDataPath(pageId, kind), json);
  }
}
