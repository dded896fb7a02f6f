import { reloadAppAsync } from 'expo';
import { useSegments } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useDeviceTimezone } from '@/hooks/useClock';
import { useRuntime } from '@/hooks/useRuntime';

/**
 * Hermes caches the UTC offset and React Native never resets it, so after a flight `Date` stays in
 * the previous zone until the JavaScript reloads. Waits for a tab, where no input is unsaved.
 */
export function TimezoneReloader(): ReactNode {
  const { launchTimezone } = useRuntime();
  const hasTimezoneChanged = useDeviceTimezone() !== launchTimezone;
  const isOnTab = useSegments().some((segment) => segment === '(tabs)');

  useEffect(() => {
    if (hasTimezoneChanged && isOnTab) void reloadAppAsync('The time zone changed');
  }, [hasTimezoneChanged, isOnTab]);

  return null;
}
