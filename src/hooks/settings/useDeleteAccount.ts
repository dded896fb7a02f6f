import { t } from '@/i18n';
import { showToast } from '@/lib/toast';

import { useAction } from '../useAction';
import { useConfirm } from '../useConfirm';
import { useRuntime } from '../useRuntime';

export function useDeleteAccount(): [deleteAccount: () => Promise<void>, isDeleting: boolean] {
  const { session } = useRuntime();
  const confirmAction = useConfirm();
  return useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await session.deleteAccount();
    showToast(t('settings.deletion.deleted'));
  });
}
