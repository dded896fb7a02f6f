import { router } from 'expo-router';
import { useState } from 'react';

import type { PlanDraft } from '@core/plans/draft';
import { titleSchema } from '@core/training/schemas';

import { t } from '@/i18n';
import { createId } from '@/lib/ids';
import { showToast } from '@/lib/toast';

import { useAccount } from '../useAccount';
import { useAction } from '../useAction';
import { useCloseOwnScreen } from '../useCloseOwnScreen';
import { useConfirm } from '../useConfirm';

type PlanActions = Record<'duplicatePlan' | 'discardChanges' | 'deletePlan', () => Promise<void>>;

export function usePlanActions(draft: PlanDraft, clientCount: number): PlanActions {
  const { plans } = useAccount();
  const closeScreen = useCloseOwnScreen();
  const confirmAction = useConfirm();
  // A retry reuses the id, so a lost response creates no second copy.
  const [copyId] = useState(createId);

  const [duplicatePlan] = useAction(async () => {
    const suffixedTitle = titleSchema.safeParse(t('plans.menu.copyTitle', { title: draft.title }));
    await plans.duplicatePlan(draft.id, { id: copyId, title: suffixedTitle.data ?? draft.title });
    router.replace(`/plans/${copyId}`);
    showToast(t('plans.menu.duplicated'));
  });

  const [discardChanges] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('common.discard.title'),
      message: t('plans.menu.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await plans.drafts.discardDraft(draft.id);
  });

  const [deletePlan] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('plans.menu.deleteTitle'),
      message:
        clientCount > 0
          ? t('plans.menu.deleteAssignedMessage', { count: clientCount })
          : t('plans.menu.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await plans.deletePlan(draft);
    closeScreen();
  });

  return { duplicatePlan, discardChanges, deletePlan };
}
