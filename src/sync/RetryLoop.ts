const firstRetryDelayMs = 2000;
const maxRetryDelayMs = 30_000;

/** Resolves to the delay before its next run, or to undefined to wait for `runNow`. */
type Task = () => Promise<number | undefined>;

/** Runs one task at a time, and repeats a failed run with exponential backoff. */
export class RetryLoop {
  /** Whether the task is in progress. */
  isRunning = false;
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isStopped = true;
  private isRerunRequested = false;

  constructor(private readonly runTask: Task) {}

  /** Starts the loop, or skips its delay. It uses no timer, as Android pauses those in the background. */
  runNow(): void {
    this.isStopped = false;
    if (this.isRunning) {
      this.isRerunRequested = true;
    } else {
      this.runOnce();
    }
  }

  stopLoop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async runOnce(): Promise<void> {
    clearTimeout(this.timer);
    this.isRunning = true;
    this.isRerunRequested = false;
    let delayMs;
    try {
      delayMs = await this.runTask();
      this.failureCount = 0;
    } catch {
      delayMs = Math.min(firstRetryDelayMs * 2 ** this.failureCount, maxRetryDelayMs);
      this.failureCount += 1;
    }
    this.isRunning = false;
    if (!this.isStopped) {
      this.scheduleRun(delayMs);
    }
  }

  private scheduleRun(delayMs: number | undefined): void {
    if (this.isRerunRequested) {
      this.runOnce();
    } else if (delayMs !== undefined) {
      this.timer = setTimeout(() => this.runOnce(), delayMs);
    }
  }
}
