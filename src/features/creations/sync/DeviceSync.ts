import { onlineManager } from '@tanstack/react-query';

import type { Api } from '@/core/api/useApi';

import { selectQueuedEntries, type ColoringStore } from '../storage/ColoringStore';
import type { PageFiles } from '../storage/PageFiles';
import type { Creation } from '../types';
import { downloadColoring, measureClockOffset, uploadColoring } from './coloringSync';
import { RepeatableTask } from './RepeatableTask';

/**
 * Uploads queued coloring and downloads what the device lacks. The two run side by side, so a long
 * first download never delays a child's work.
 */
export class DeviceSync {
  private readonly api: Api;
  private readonly colorings: ColoringStore;
  private readonly pageFiles: PageFiles;
  private readonly uploadTask = new RepeatableTask(() => this.uploadQueue());
  private readonly downloadTask = new RepeatableTask(() => this.downloadMissing());
  private readonly clockTask = new RepeatableTask(() =>
    this.runStep(() => measureClockOffset(this.api, this.colorings)),
  );
  private readonly downloadedIds = new Set<string>();
  private creations: Creation[] = [];
  private isRunning = false;

  constructor(api: Api, colorings: ColoringStore, pageFiles: PageFiles) {
    this.api = api;
    this.colorings = colorings;
    this.pageFiles = pageFiles;
  }

  start(): void {
    this.isRunning = true;
  }

  /** Resolves when no transfer can write a file any more. */
  async stop(): Promise<void> {
    this.isRunning = false;
    const tasks = [this.uploadTask, this.downloadTask, this.clockTask];
    await Promise.all(tasks.map((task) => task.waitUntilIdle()));
  }

  syncClock(): Promise<void> {
    return this.clockTask.requestRun();
  }

  async syncCopies(creations = this.creations): Promise<void> {
    this.creations = creations;
    await this.colorings.waitUntilIdle();
    await Promise.all([this.uploadTask.requestRun(), this.downloadTask.requestRun()]);
  }

  private async uploadQueue(): Promise<void> {
    for (const entry of selectQueuedEntries(this.colorings.index.getState())) {
      await this.runStep(() => uploadColoring(this.api, this.colorings, entry));
    }
  }

  private async downloadMissing(): Promise<void> {
    for (const creation of this.creations.filter(({ status }) => status === 'ready')) {
      await this.runStep(async () => {
        await this.ensureDownloaded(creation);
        for (const page of creation.pages) {
          await downloadColoring(this.api, this.colorings, creation.id, page);
        }
      });
    }
  }

  private async ensureDownloaded(creation: Creation): Promise<void> {
    if (this.downloadedIds.has(creation.id)) return;
    await this.pageFiles.downloadCreation(creation);
    this.downloadedIds.add(creation.id);
    // File checks are synchronous, so a large gallery would block the thread without this yield.
    await new Promise((resolve) => setTimeout(resolve));
  }

  /** A failed step changes nothing, so the next sync repeats it. It does not block later steps. */
  private async runStep(step: () => Promise<void>): Promise<void> {
    if (this.isRunning && onlineManager.isOnline()) await step().catch(() => {});
  }
}
