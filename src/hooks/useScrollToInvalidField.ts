import { createContext, type RefCallback, useCallback, useContext } from 'react';
import type { RefCallBack } from 'react-hook-form';
import type { View } from 'react-native';

/** Scrolls the enclosing `FormScreen` to one of its fields. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

/**
 * A failed submission focuses the first invalid field, which scrolls only a text input into view.
 * Returns a ref that does the same for the view of any other field.
 */
export function useScrollToInvalidField(registerFocusTarget: RefCallBack): RefCallback<View> {
  const scrollToField = useContext(ScrollToFieldContext);
  return useCallback(
    (field) => {
      if (field && scrollToField) registerFocusTarget({ focus: () => scrollToField(field) });
    },
    [registerFocusTarget, scrollToField],
  );
}
