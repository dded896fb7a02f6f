import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the display on while the caller is mounted. The system may refuse or release the lock. */
export function useWakeLock(): void {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
