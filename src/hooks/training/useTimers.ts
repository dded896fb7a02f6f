import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { getRemainingSec } from '@core/training/draft/workoutDraft';

const POLL_INTERVAL_MS = 250;

function subscribeToInterval(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Derives a value from the wall clock, and renders again only when that value changes. */
export function useClockValue<Value extends number | boolean>(
  selectValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToInterval, () => selectValue(Date.now()));
}

/** Returns the whole seconds until `endsAtMs`, and calls `onEnd` when a running countdown ends. */
export function useCountdown(endsAtMs: number | null, onEnd: () => void): number {
  const notifyEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (endsAtMs === null || endsAtMs <= Date.now()) return undefined;
    const timer = setTimeout(() => notifyEnd(), endsAtMs - Date.now());
    return () => clearTimeout(timer);
  }, [endsAtMs]);
  return useClockValue((nowMs) => getRemainingSec(endsAtMs ?? nowMs, nowMs));
}
