import type { ConnectionStore } from './httpClient';

const PROBE_INTERVAL_MS = 15_000;

/**
 * One lost request sets `isOnline` to false, and no event follows if the network and the socket
 * stayed up. Returns a function that stops the probes.
 */
export function probeWhileOffline(connection: ConnectionStore, sendProbe: () => void): () => void {
  let probeTimer: ReturnType<typeof setInterval> | undefined;
  const unsubscribe = connection.subscribe(({ isOnline }, previousState) => {
    if (isOnline === previousState.isOnline) return;
    clearInterval(probeTimer);
    if (!isOnline) probeTimer = setInterval(sendProbe, PROBE_INTERVAL_MS);
  });
  return () => {
    unsubscribe();
    clearInterval(probeTimer);
  };
}
