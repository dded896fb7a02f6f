const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM'];
const SHUTDOWN_TIMEOUT_MS = 30_000;

/** Also prints the cause, which for a failed query is PostgreSQL's own message. */
export function exitWithError({ message, cause }: Error): never {
  console.error(message);
  if (cause instanceof Error) console.error(cause.message);
  process.exit(1);
}

/** Runs `close` on SIGINT or SIGTERM, then exits. A second signal exits immediately. */
export function closeOnSignal(close: () => Promise<unknown>): void {
  function handleSignal(): void {
    for (const signal of SHUTDOWN_SIGNALS) process.off(signal, handleSignal);
    const timeoutError = new Error(`The shutdown took more than ${SHUTDOWN_TIMEOUT_MS} ms`);
    setTimeout(exitWithError, SHUTDOWN_TIMEOUT_MS, timeoutError);
    close().then(() => process.exit(0), exitWithError);
  }
  for (const signal of SHUTDOWN_SIGNALS) process.on(signal, handleSignal);
}
