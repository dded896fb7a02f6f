import { DarkTheme, DefaultTheme, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { type ColorScheme, ColorSchemeContext, PALETTES } from '@/theme';

import { ToastHost } from '../ToastHost';

/** The navigators paint this background behind their screens, where a transition reveals it. */
function createNavigationTheme(baseTheme: Theme, scheme: ColorScheme): Theme {
  return { ...baseTheme, colors: { ...baseTheme.colors, background: PALETTES[scheme].background } };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, 'light'),
  dark: createNavigationTheme(DarkTheme, 'dark'),
};

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const appearance = useStore(useRuntime().appearance.store);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ColorSchemeContext value={scheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <ThemeProvider value={NAVIGATION_THEMES[scheme]}>{children}</ThemeProvider>
          <ToastHost />
        </ColorSchemeContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
