import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { addDays } from '@core/common/dates';
import {
  createGoalDraft,
  createGoalFormSchema,
  type GoalDraft,
  type GoalInput,
} from '@core/progress/goalDrafts';
import { getGoalMeasurementField, isPregnant } from '@core/progress/goals';
import { type Goal, GOAL_QUANTITIES, type GoalType } from '@core/progress/schemas';
import type { Edit } from '@core/sync/collections';
import type { RecordReader } from '@core/sync/RecordSet';

import { useGoalTitle } from '@/hooks/progress/useGoalTitle';
import { useIsWeightHidden } from '@/hooks/progress/useIsWeightHidden';
import { useToday } from '@/hooks/useClock';
import { useConfirm } from '@/hooks/useConfirm';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';
import { createId } from '@/lib/ids';
import { showToast } from '@/lib/toast';

import { IconAvatar } from '../Avatar';
import { Card } from '../Card';
import { DateTimeField } from '../forms/DateTimeField';
import { FormScreen } from '../forms/FormScreen';
import { QuantityField } from '../forms/QuantityField';
import { ListRow } from '../ListRow';
import { CustomGoalFields, GoalRangeFields, GoalSubjectFields } from './GoalFields';
import { GOAL_ICONS } from './goalIcons';
import { PregnancyNotice } from './PregnancyNotice';

const SUGGESTED_DURATION_DAYS = 12 * 7;

function GoalHeading({ goal }: { goal: Goal }): ReactNode {
  return (
    <Card isFlush>
      <ListRow
        leading={<IconAvatar {...GOAL_ICONS[goal.type]} />}
        title={useGoalTitle(goal)}
        subtitle={t(`progress.goals.typeHints.${goal.type}`)}
      />
    </Card>
  );
}

interface GoalFormProps {
  /** Must include `GOAL_COLLECTIONS`. */
  records: RecordReader;
  goal?: Goal;
  onSave: (edits: Edit[]) => Promise<unknown>;
}

/** A screen that adds a goal, or edits, abandons, resumes or deletes `goal`, and then closes. */
export function GoalForm({ records, goal: initialGoal, onSave }: GoalFormProps): ReactNode {
  // A snapshot, so that the form does not change while it closes after a save.
  const [goal] = useState(initialGoal);
  const [id] = useState(() => goal?.id ?? createId());
  const today = useToday();
  const confirmAction = useConfirm();
  const defaultType = useIsWeightHidden() || isPregnant(records) ? 'workoutsPerWeek' : 'weight';
  const form = useSchemaForm(
    createGoalFormSchema(records, goal),
    goal ?? createGoalDraft(records, today, defaultType),
  );
  const [type, measurementField = null] = useWatch({
    control: form.control,
    name: ['type', 'measurementField'],
  });
  const { isDirty } = form.formState;
  const [inputBySubject, setInputBySubject] = useState<Record<string, GoalDraft>>({});
  const isBodyGoal = getGoalMeasurementField({ type, measurementField }) !== null;

  function saveFields(fields: Partial<Goal>): Promise<unknown> {
    return onSave([{ collection: 'goals', record: { ...fields, id } }]);
  }

  function saveGoal(input: GoalInput): Promise<unknown> {
    const currentValue = input.type === 'custom' ? (input.currentValue ?? input.start) : null;
    // Saving derives the status again, so an achieved goal stays achieved.
    return saveFields({ ...input, currentValue, status: 'active' });
  }

  async function abandonGoal(): Promise<void> {
    await saveFields({ status: 'abandoned' });
    showToast(t('progress.goals.abandoned'));
  }

  async function deleteGoal(): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: t('progress.goals.deleteTitle'),
      message: t('progress.goals.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await saveFields({ deletedAt: new Date().toISOString() });
    return isConfirmed;
  }

  /** Each subject keeps its own input, because their units differ. They share the due date. */
  function changeSubject(newType: GoalType, newField?: Goal['measurementField']): void {
    const input = form.getValues();
    if (isDirty) setInputBySubject({ ...inputBySubject, [measurementField ?? type]: input });
    const draft = createGoalDraft(records, today, newType, newField);
    const earlierInput = inputBySubject[draft.measurementField ?? newType];
    form.reset({ ...draft, ...earlierInput, dueDate: input.dueDate });
  }

  return (
    <FormScreen
      title={t(goal ? 'progress.goals.edit' : 'progress.goals.add')}
      form={form}
      onSave={saveGoal}
      hasUnsavedInput={Object.keys(inputBySubject).length > 0}
      saveLabel={goal?.status === 'abandoned' ? t('progress.goals.resume') : undefined}
      destructiveAction={
        goal?.status === 'active'
          ? { label: t('progress.goals.abandon'), onPress: abandonGoal }
          : goal && { label: t('progress.goals.delete'), onPress: deleteGoal }
      }
    >
      {goal ? (
        <GoalHeading goal={goal} />
      ) : (
        <GoalSubjectFields form={form} onChange={changeSubject} />
      )}
      {isBodyGoal && isPregnant(records) && <PregnancyNotice />}
      {goal?.type === 'custom' && (
        <QuantityField
          control={form.control}
          name="currentValue"
          label={t('progress.goals.form.currentValue')}
          quantity={GOAL_QUANTITIES.custom}
          selectTextOnFocus
        />
      )}
      {type === 'custom' && <CustomGoalFields form={form} />}
      <GoalRangeFields form={form} />
      <DateTimeField
        control={form.control}
        name="dueDate"
        mode="date"
        label={t('progress.goals.form.dueDate')}
        minDate={today}
        suggestedValue={addDays(today, SUGGESTED_DURATION_DAYS)}
        isClearable
      />
    </FormScreen>
  );
}
