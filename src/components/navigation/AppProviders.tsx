import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { ColorSchemeContext } from '@/theme';

import { ToastHost } from '../ToastHost';

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const appearance = useStore(useRuntime().appearance.store);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ColorSchemeContext value={scheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
          <ToastHost />
        </ColorSchemeContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
