import { useCallback } from 'react';

import { t } from '@/i18n';
import type { Confirmation } from '@/services/systemUi';

import { useServices } from './useRuntime';

type ConfirmationOptions = Omit<Confirmation, 'cancelLabel'> & { cancelLabel?: string };

/** Returns a function that shows the system's confirmation dialog. */
export function useConfirm(): (options: ConfirmationOptions) => Promise<boolean> {
  const { systemUi } = useServices();
  return useCallback(
    (options) => systemUi.confirmAction({ cancelLabel: t('common.cancel'), ...options }),
    [systemUi],
  );
}
