import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { t } from '@/i18n';

import { useConfirm } from './useConfirm';

/**
 * Asks before a swipe, Android back or the close button discards input. Returns a function that
 * disables the guard; call it after a save, before navigating.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  // The screen's own `dispatch` names the screen as the source, which a parent navigator refuses.
  const navigation = useNavigationContainerRef();
  const confirmAction = useConfirm();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave =
      isDisabledRef.current ||
      (await confirmAction({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
