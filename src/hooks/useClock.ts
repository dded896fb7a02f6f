import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type IsoDate, MINUTE_MS } from '@core/common/dates';

import { getDeviceTimezone, getToday } from '@/lib/clock';

const POLL_INTERVAL_MS = 15_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function getMinuteStartMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The device's date. Follows midnight. */
export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}

export function useDeviceTimezone(): string {
  return useSyncExternalStore(subscribeToClock, getDeviceTimezone);
}

/** The start of the current minute in epoch milliseconds. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, getMinuteStartMs);
}
