import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createConnectionStore } from '../httpClient';
import { probeWhileOffline } from '../probeWhileOffline';

function startOfflineProbes() {
  const connection = createConnectionStore();
  const sendProbe = vi.fn();
  const stopProbes = probeWhileOffline(connection, sendProbe);
  connection.setState({ isOnline: false });
  return { connection, sendProbe, stopProbes };
}

describe('probeWhileOffline', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('probes every 15 seconds', () => {
    const { sendProbe } = startOfflineProbes();

    vi.advanceTimersByTime(30_000);

    expect(sendProbe).toHaveBeenCalledTimes(2);
  });

  it('sends no probe once the connection is back', () => {
    const { connection, sendProbe } = startOfflineProbes();

    connection.setState({ isOnline: true });
    vi.advanceTimersByTime(30_000);

    expect(sendProbe).not.toHaveBeenCalled();
  });

  it('sends no probe after it is stopped', () => {
    const { sendProbe, stopProbes } = startOfflineProbes();

    stopProbes();
    vi.advanceTimersByTime(30_000);

    expect(sendProbe).not.toHaveBeenCalled();
  });
});
