import { useStore } from 'zustand';

import { useAccount } from '../useAccount';

/** Resolves a `videoUrl` or `thumbUrl` to its local copy, or otherwise to the server's address. */
export function useExerciseFileUri(
  url: string | undefined,
  { bypassesCache = false } = {},
): string | undefined {
  const { exercises, services } = useAccount();
  return useStore(exercises.clipCache.files, () => {
    if (!url) return undefined;
    const localUri = bypassesCache ? undefined : exercises.clipCache.getLocalUri(url);
    return localUri ?? services.apiUrl + url;
  });
}
