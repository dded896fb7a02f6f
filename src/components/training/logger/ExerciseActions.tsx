import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import type { Exercise } from '@core/exercises/schemas';
import { type DraftExercise, hasMemberInput } from '@core/training/draft/draftExercise';

import { useExerciseName } from '@/hooks/training/useExerciseName';
import { useLoggerActions } from '@/hooks/training/useLoggerActions';
import { useConfirm } from '@/hooks/useConfirm';
import { t } from '@/i18n';
import { openExercise, openExerciseHistory } from '@/lib/training/trainingRoutes';

import { ActionSheet, type SheetAction } from '../../ActionSheet';
import { ExercisePicker } from '../../exercises/ExercisePicker';
import { IconButton } from '../../IconButton';

function useMenuActions(exercise: DraftExercise, name: string): SheetAction[] {
  const { exerciseId } = exercise;
  const { removeExercise } = useLoggerActions();
  const confirmAction = useConfirm();
  const removeLabel = t('training.logger.removeExercise');

  async function confirmRemoval(): Promise<void> {
    const confirmation = {
      title: t('training.logger.removeTitle', { name }),
      message: t('training.logger.removeMessage'),
      confirmLabel: removeLabel,
      isDestructive: true,
    };
    if (!hasMemberInput(exercise) || (await confirmAction(confirmation))) removeExercise();
  }

  return [
    { icon: Info, label: t('training.logger.howTo'), onPress: () => openExercise(exerciseId) },
    {
      icon: ChartLine,
      label: t('training.logger.history'),
      onPress: () => openExerciseHistory(exerciseId),
    },
    { icon: Trash, label: removeLabel, isDestructive: true, onPress: confirmRemoval },
  ];
}

/** The swap button and the menu of the active exercise. */
export function ExerciseActions({ exercise }: { exercise: DraftExercise }): ReactNode {
  const name = useExerciseName(exercise.exerciseId);
  const { swapExercise } = useLoggerActions();
  const menuActions = useMenuActions(exercise, name);
  const [openDialog, setOpenDialog] = useState<'picker' | 'menu' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  function confirmSwap([replacement]: Exercise[]): void {
    closeDialog();
    if (replacement) swapExercise(exercise, replacement);
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon={ArrowLeftRight}
        label={t('training.logger.swap')}
        onPress={() => setOpenDialog('picker')}
      />
      <IconButton
        variant="plain"
        icon={Ellipsis}
        label={t('common.moreOptions')}
        onPress={() => setOpenDialog('menu')}
      />
      <ExercisePicker
        isMultiple={false}
        isVisible={openDialog === 'picker'}
        title={t('training.logger.swap')}
        replacedExerciseId={exercise.exerciseId}
        onConfirm={confirmSwap}
        onClose={closeDialog}
      />
      <ActionSheet
        isVisible={openDialog === 'menu'}
        title={name}
        actions={menuActions}
        onClose={closeDialog}
      />
    </>
  );
}
