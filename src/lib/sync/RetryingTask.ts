import { Mutex } from 'async-mutex';

const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Runs an operation one call at a time, and repeats a failed call with jittered backoff. */
export class RetryingTask {
  private readonly mutex = new Mutex();
  private queuedRun: Promise<boolean> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;

  constructor(
    private readonly operation: () => Promise<void>,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Resolves to whether a run that started after this call succeeded. Never rejects. */
  run(): Promise<boolean> {
    this.queuedRun ??= this.mutex.runExclusive(() => {
      this.queuedRun = null;
      return this.attemptOperation();
    });
    return this.queuedRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async attemptOperation(): Promise<boolean> {
    clearTimeout(this.retryTimer);
    if (this.isStopped) return false;
    try {
      await this.operation();
      this.failureCount = 0;
      return true;
    } catch (error) {
      this.scheduleRetry(error);
      return false;
    }
  }

  private scheduleRetry(error: unknown): void {
    if (this.isStopped) return;
    const maxDelayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** ++this.failureCount, MAX_RETRY_DELAY_MS);
    this.retryTimer = setTimeout(() => void this.run(), maxDelayMs * (0.5 + Math.random() / 2));
    this.onError(error);
  }
}
