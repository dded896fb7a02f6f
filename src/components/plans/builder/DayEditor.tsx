import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import type { DraftWorkout, PlanDraft } from '@core/plans/draft';
import { putWorkouts, removeWorkouts } from '@core/plans/editPlan';

import type { PlanBuilderState } from '@/hooks/plans/usePlanBuilder';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/joinDetails';

import { IconButton } from '../../IconButton';
import { PrescriptionEditor } from '../workout/PrescriptionEditor';
import { CopyDaySheet } from './CopyDaySheet';

interface DayEditorProps {
  builder: PlanBuilderState;
  workout: DraftWorkout;
}

export function DayEditor({ builder, workout }: DayEditorProps): ReactNode {
  const { draft, updateDraft, setSelection } = builder;
  const { week, day } = workout;
  const confirmAction = useConfirm();
  const [isCopying, setIsCopying] = useState(false);

  const [clearDay] = useAction(async () => {
    const isConfirmed =
      workout.items.length === 0 ||
      (await confirmAction({
        title: t('plans.builder.clearDayTitle', { day }),
        message: t('plans.builder.clearDayMessage', { week }),
        confirmLabel: t('plans.builder.clearDayConfirm'),
        isDestructive: true,
      }));
    if (isConfirmed) updateDraft(removeWorkouts(draft, [workout]));
  });

  function applyCopy(newDraft: PlanDraft, targetWeek: number): void {
    updateDraft(newDraft);
    setSelection({ week: targetWeek, day: null });
  }

  return (
    <>
      <PrescriptionEditor
        overline={joinDetails(t('plans.week', { week }), t('plans.day', { day }))}
        workout={workout}
        onChange={(content) => updateDraft(putWorkouts(draft, [{ ...workout, ...content }]))}
        actions={
          <>
            <IconButton
              variant="plain"
              icon={Copy}
              label={t('plans.copy.title', { day })}
              onPress={() => setIsCopying(true)}
            />
            <IconButton
              variant="plain"
              icon={Trash}
              label={t('plans.builder.clearDay', { day })}
              onPress={clearDay}
            />
          </>
        }
      />
      {isCopying && (
        <CopyDaySheet
          draft={draft}
          workout={workout}
          onConfirm={applyCopy}
          onClose={() => setIsCopying(false)}
        />
      )}
    </>
  );
}
