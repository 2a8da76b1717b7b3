/** Runs `task` one call at a time. Requests that arrive during a run share one further run. */
export class RepeatableTask {
  private readonly task: () => Promise<void>;
  private activeRun: Promise<void> | null = null;
  private isRequested = false;

  constructor(task: () => Promise<void>) {
    this.task = task;
  }

  /** Resolves after a run that started no earlier than this call. */
  requestRun(): Promise<void> {
    this.isRequested = true;
    this.activeRun ??= this.runWhileRequested();
    return this.activeRun;
  }

  async waitUntilIdle(): Promise<void> {
    await this.activeRun;
  }

  private async runWhileRequested(): Promise<void> {
    try {
      while (this.isRequested) {
        this.isRequested = false;
        await this.task();
      }
    } finally {
      this.activeRun = null;
    }
  }
}
