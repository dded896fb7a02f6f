import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { RuntimeContext } from '@/hooks/useRuntime';
import { createRuntime } from '@/lib/createRuntime';
import { defineBackgroundSync } from '@/lib/reminders/backgroundSync';
import { routeContext } from '@/routeContext';
import type { Services } from '@/services/Services';

export function registerApp(services: Services): void {
  const runtime = createRuntime(services);
  defineBackgroundSync(runtime);
  void SplashScreen.preventAutoHideAsync();

  function App(): ReactNode {
    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routeContext} />
      </RuntimeContext>
    );
  }
  registerRootComponent(App);
}
