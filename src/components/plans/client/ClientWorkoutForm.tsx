import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';

import { getFirstName } from '@core/accounts/profile';
import type { IsoDate } from '@core/common/dates';
import { type DraftWorkoutContent, findWorkoutProblem } from '@core/plans/draft';
import type { ScheduledWorkout } from '@core/training/schemas';

import { useAssignmentActions } from '@/hooks/plans/useAssignmentActions';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';
import { AppError } from '@/lib/errors';
import { formatFullDate } from '@/lib/formatDate';
import { showToast } from '@/lib/toast';

import { FormScreen } from '../../forms/FormScreen';
import { Notice } from '../../Notice';
import { PrescriptionEditor } from '../workout/PrescriptionEditor';

const formSchema = z.object({ content: z.custom<DraftWorkoutContent>() });

interface ClientWorkoutFormProps {
  clientName: string;
  workout: ScheduledWorkout;
  date: IsoDate;
}

export function ClientWorkoutForm({
  clientName,
  workout,
  date,
}: ClientWorkoutFormProps): ReactNode {
  const { customizeWorkout } = useAssignmentActions();
  const { title, note, items } = workout;
  const form = useSchemaForm(formSchema, { content: { title, note, items } });
  const { field, formState } = useController({ control: form.control, name: 'content' });
  const { isDirty } = formState;

  async function saveWorkout({ content }: z.infer<typeof formSchema>): Promise<void> {
    // An unchanged workout keeps following its plan.
    if (!isDirty) return;
    const code = findWorkoutProblem(content);
    if (code) throw new AppError({ code, message: `workoutId ${workout.id} is incomplete` });
    await customizeWorkout(workout, content);
    showToast(t('plans.adjust.saved'));
  }

  return (
    <FormScreen title={t('plans.adjust.title')} form={form} onSave={saveWorkout}>
      <Notice
        tone="body"
        icon={UserRound}
        message={t('plans.adjust.scope', { name: getFirstName(clientName) })}
      />
      <PrescriptionEditor
        overline={formatFullDate(date)}
        workout={field.value}
        onChange={field.onChange}
      />
    </FormScreen>
  );
}
