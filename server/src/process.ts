export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}

/** Runs `close` on SIGINT or SIGTERM, then exits. A repeated signal exits immediately. */
export function closeOnSignal(close: () => Promise<unknown>): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => close().then(() => process.exit(0), exitWithError));
  }
}
