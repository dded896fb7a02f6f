import { setImmediate } from 'node:timers/promises';

/** The asynchronous operations that a shutdown must wait for. */
export class PendingOperations {
  private readonly operations = new Set<Promise<unknown>>();

  trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
    this.operations.add(operation);
    return operation.finally(() => this.operations.delete(operation));
  }

  /** Also waits for each operation that starts as a direct result of an earlier one. */
  async waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(this.operations);
      await setImmediate();
    } while (this.operations.size > 0);
  }
}
