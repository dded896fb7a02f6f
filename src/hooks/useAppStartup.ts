import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/theme/fonts';

import { useRuntime } from './useRuntime';

/** Loads the fonts and the cached session behind the splash screen. Returns true when done. */
export function useAppStartup(): boolean {
  const runtime = useRuntime();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [loadResult, setLoadResult] = useState<{ error?: unknown } | null>(null);
  const isReady = loadResult !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    runtime.load().then(
      () => setLoadResult({}),
      (error: unknown) => setLoadResult({ error }),
    );
  }, [runtime]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (loadResult?.error) throw loadResult.error;
  return isReady;
}
