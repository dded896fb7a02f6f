import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { QUANTITIES } from '@core/common/quantities';
import type { WorkoutDetails } from '@core/training/draft/workoutDetails';

import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';

import { ListCard } from '../../Card';
import { DateTimeField } from '../../forms/DateTimeField';
import { QuantityField } from '../../forms/QuantityField';
import { TextField } from '../../forms/TextField';
import { StackingRow } from '../../StackingRow';
import { SwitchRow } from '../../SwitchRow';
import { EffortField } from './EffortField';

interface WorkoutDetailsFieldsProps {
  control: Control<WorkoutDetails>;
  /** A planned workout keeps its coach's title. */
  isPlanned: boolean;
}

export function WorkoutDetailsFields({ control, isPlanned }: WorkoutDetailsFieldsProps): ReactNode {
  const today = useToday();
  const painField = useController({ control, name: 'hasReportedPain' }).field;
  return (
    <>
      {!isPlanned && (
        <TextField
          control={control}
          name="title"
          label={t('training.details.name')}
          placeholder={t('training.untitled')}
          returnKeyType="done"
        />
      )}
      <StackingRow>
        <DateTimeField
          fill
          control={control}
          name="date"
          mode="date"
          label={t('training.details.date')}
          maxDate={today}
        />
        <QuantityField
          fill
          control={control}
          name="durationMin"
          quantity={QUANTITIES.workoutDuration}
          label={t('training.details.duration')}
          noun={t('training.details.durationNoun')}
        />
      </StackingRow>
      <EffortField control={control} />
      <ListCard>
        <SwitchRow
          title={t('training.details.pain')}
          subtitle={t('training.details.painHint')}
          value={painField.value}
          onChange={painField.onChange}
        />
      </ListCard>
      <TextField
        multiline
        control={control}
        name="note"
        label={t('training.details.note')}
        placeholder={t(
          painField.value
            ? 'training.details.painNotePlaceholder'
            : 'training.details.notePlaceholder',
        )}
      />
    </>
  );
}
