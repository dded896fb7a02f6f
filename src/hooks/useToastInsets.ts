import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { createStore, useStore } from 'zustand';

interface ToastInsets {
  /** The height of the tab bar or the home indicator, which the keyboard covers. */
  bottomInset: number;
  footerHeight: number;
}

/** One entry per focused screen. A screen inside a modal adds a second. */
const insetsStore = createStore<readonly ToastInsets[]>(() => []);

/** Keeps toasts above the bottom bars of the calling screen while it is focused. */
export function useReportToastInsets({ bottomInset, footerHeight }: ToastInsets): void {
  useFocusEffect(
    useCallback(() => {
      const insets = { bottomInset, footerHeight };
      insetsStore.setState((entries) => [...entries, insets], true);
      return () =>
        insetsStore.setState((entries) => entries.filter((entry) => entry !== insets), true);
    }, [bottomInset, footerHeight]),
  );
}

export function useToastInsets(): ToastInsets {
  return useStore(insetsStore).at(-1) ?? { bottomInset: 0, footerHeight: 0 };
}
