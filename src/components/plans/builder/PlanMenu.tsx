import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';

import { usePlanActions } from '@/hooks/plans/usePlanActions';
import type { PlanBuilderState } from '@/hooks/plans/usePlanBuilder';
import { t } from '@/i18n';

import { ActionSheet, type SheetAction } from '../../ActionSheet';
import { IconButton } from '../../IconButton';

export function PlanMenu({ builder }: { builder: PlanBuilderState }): ReactNode {
  const { draft, clientCount, hasUnsavedChanges } = builder;
  const { duplicatePlan, discardChanges, deletePlan } = usePlanActions(draft, clientCount);
  const [isOpen, setIsOpen] = useState(false);

  const savedPlanAction: SheetAction = hasUnsavedChanges
    ? { label: t('plans.menu.discard'), icon: Undo, onPress: discardChanges }
    : { label: t('plans.menu.duplicate'), icon: Copy, onPress: duplicatePlan };
  const deleteAction: SheetAction = {
    label: t('plans.menu.delete'),
    icon: Trash,
    isDestructive: true,
    onPress: deletePlan,
  };

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreOptions')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={draft.title.trim() || t('plans.untitled')}
        isVisible={isOpen}
        actions={draft.baseRevision > 0 ? [savedPlanAction, deleteAction] : [deleteAction]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
