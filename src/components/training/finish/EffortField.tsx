import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { QUANTITIES } from '@core/common/quantities';
import type { WorkoutDetails } from '@core/training/draft/workoutDetails';

import { t } from '@/i18n';

import { FieldFrame } from '../../forms/FieldFrame';
import { NumberScale } from '../../forms/NumberScale';

const RPE_VALUES = Array.from({ length: QUANTITIES.rpe.max }, (_, index) => index + 1);
/** Each level describes two consecutive values. */
const EFFORT_LEVELS = ['veryEasy', 'easy', 'moderate', 'hard', 'veryHard'] as const;

function describeEffort(rpe: number | null): string {
  const level = rpe && EFFORT_LEVELS[Math.ceil(rpe / 2) - 1];
  return t(level ? `training.details.effortLevels.${level}` : 'training.details.effortHint');
}

/** Chooses the RPE. A second tap on the chosen value clears it. */
export function EffortField({ control }: { control: Control<WorkoutDetails> }): ReactNode {
  const { value, onChange } = useController({ control, name: 'rpe' }).field;
  const label = t('training.details.effort');
  return (
    <FieldFrame label={label} hint={describeEffort(value)}>
      <NumberScale
        label={label}
        options={RPE_VALUES}
        value={value}
        getOptionLabel={(rpe) => t('training.details.effortOption', { rpe })}
        onSelect={(rpe) => onChange(rpe === value ? null : rpe)}
      />
    </FieldFrame>
  );
}
