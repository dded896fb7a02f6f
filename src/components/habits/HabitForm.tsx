import { type ReactNode, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { ISO_WEEKDAYS } from '@core/common/dates';
import type { UnitSystem } from '@core/common/units';
import { type Habit, habitInputSchema } from '@core/habits/schemas';
import type { Edit } from '@core/sync/collections';

import { useUnits } from '@/hooks/useAccount';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';
import { createId } from '@/lib/ids';

import { ListCard } from '../Card';
import { type Option, SingleChoiceChips } from '../Chips';
import { WeekdaysField } from '../forms/ChoiceField';
import { DateTimeField } from '../forms/DateTimeField';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { SwitchRow } from '../SwitchRow';

const NEW_HABIT = { title: '', schedule: ISO_WEEKDAYS, reminderTime: null, active: true };

interface HabitFormProps {
  habit?: Habit;
  onSave: (edits: Edit[]) => Promise<unknown>;
}

function listSuggestedTitles(units: UnitSystem): Option<string>[] {
  return ([`water.${units}`, 'walk', 'protein', 'sleep'] as const)
    .map((key) => t(`habits.form.suggestions.${key}`))
    .map((title) => ({ value: title, label: title }));
}

export function HabitForm({ habit, onSave }: HabitFormProps): ReactNode {
  const units = useUnits();
  // Created once, so that a save repeated after a lost response cannot add a second habit.
  const [id] = useState(() => habit?.id ?? createId());
  const form = useSchemaForm(habitInputSchema, habit ? habitInputSchema.parse(habit) : NEW_HABIT);
  const { control } = form;
  const title = useWatch({ control, name: 'title' });

  return (
    <FormScreen
      title={t(habit ? 'habits.edit' : 'habits.add')}
      form={form}
      onSave={(values) => onSave([{ collection: 'habits', record: { id, ...values } }])}
    >
      <TextField
        control={control}
        name="title"
        label={t('habits.form.title')}
        placeholder={t('habits.form.titlePlaceholder')}
        returnKeyType="done"
      />
      {!habit && (
        <SingleChoiceChips
          label={t('habits.form.suggestionsLabel')}
          options={listSuggestedTitles(units)}
          value={title}
          onChange={(value) =>
            form.setValue('title', value, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <WeekdaysField
        control={control}
        name="schedule"
        label={t('habits.form.schedule')}
        hint={habit && t('habits.form.scheduleHint')}
      />
      <DateTimeField
        control={control}
        name="reminderTime"
        mode="time"
        isClearable
        label={t('habits.form.reminderTime')}
        hint={t('habits.form.reminderHint')}
      />
      {habit && (
        <Controller
          control={control}
          name="active"
          render={({ field }) => (
            <ListCard>
              <SwitchRow
                title={t('habits.form.active')}
                subtitle={t('habits.form.activeHint')}
                value={field.value ?? true}
                onChange={field.onChange}
              />
            </ListCard>
          )}
        />
      )}
    </FormScreen>
  );
}
