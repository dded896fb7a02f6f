import type { ReactNode } from 'react';

import { hasMemberInput } from '@core/training/draft/draftExercise';
import type { WorkoutDraft } from '@core/training/draft/workoutDraft';

import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { t } from '@/i18n';
import { closeScreen } from '@/lib/navigation';

import { Column } from '../../Layout';
import { TextLink } from '../../TextLink';

export function DiscardWorkoutButton({ draft }: { draft: WorkoutDraft }): ReactNode {
  const { training } = useAccount();
  const confirmAction = useConfirm();
  const [discardWorkout] = useAction(async () => {
    const isConfirmed =
      !draft.exercises.some(hasMemberInput) ||
      (await confirmAction({
        title: t('training.logger.discardTitle'),
        message: t('training.logger.discardMessage'),
        confirmLabel: t('common.discard.confirm'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await training.discardWorkout();
    closeScreen();
  });
  return (
    <Column align="center">
      <TextLink isSmall label={t('training.logger.discard')} onPress={discardWorkout} />
    </Column>
  );
}
