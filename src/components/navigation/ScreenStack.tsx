import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** A route whose file name starts with `log-`, `add-` or `edit-` is a modal. */
const MODAL_ROUTE_PATTERN = /(^|\/)(log|add|edit)-[^/]+$/;

/** Modals stay in the stack, so toasts, sheets and pushed screens appear above them on iOS too. */
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

export function ScreenStack({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(MODAL_ROUTE_PATTERN.test(route.name) && MODAL_OPTIONS),
      })}
    >
      {children}
    </Stack>
  );
}
