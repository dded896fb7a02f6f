import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { GoalDraft, GoalInput } from '@core/progress/goalDrafts';
import { getGoalMeasurementField } from '@core/progress/goals';
import {
  CIRCUMFERENCE_FIELDS,
  type Goal,
  GOAL_QUANTITIES,
  GOAL_TYPES,
  type GoalType,
} from '@core/progress/schemas';

import { useIsWeightHidden } from '@/hooks/progress/useIsWeightHidden';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';

import { SingleChoiceChips } from '../Chips';
import { FieldFrame } from '../forms/FieldFrame';
import { createNextKeyProps, TextField } from '../forms/TextField';
import { StackingRow } from '../StackingRow';
import { ConcealableQuantityField } from './ConcealableQuantityField';

interface GoalFieldsProps {
  form: SchemaForm<GoalDraft, GoalInput>;
}

export function GoalSubjectFields({
  form: { control },
  onChange,
}: GoalFieldsProps & {
  onChange: (type: GoalType, measurementField?: Goal['measurementField']) => void;
}): ReactNode {
  const [type, measurementField] = useWatch({ control, name: ['type', 'measurementField'] });
  const typeLabel = t('progress.goals.form.type');
  const fieldLabel = t('progress.goals.form.measurementField');
  return (
    <>
      <FieldFrame label={typeLabel} hint={t(`progress.goals.typeHints.${type}`)}>
        <SingleChoiceChips
          label={typeLabel}
          options={GOAL_TYPES.map((value) => ({
            value,
            label: t(`progress.goals.types.${value}`),
          }))}
          value={type}
          onChange={(newType) => newType !== type && onChange(newType)}
        />
      </FieldFrame>
      {type === 'measurement' && (
        <FieldFrame label={fieldLabel}>
          <SingleChoiceChips
            label={fieldLabel}
            options={CIRCUMFERENCE_FIELDS.map((value) => ({
              value,
              label: t(`progress.fields.${value}.label`),
            }))}
            value={measurementField}
            onChange={(newField) => newField !== measurementField && onChange(type, newField)}
          />
        </FieldFrame>
      )}
    </>
  );
}

export function CustomGoalFields({ form: { control, setFocus } }: GoalFieldsProps): ReactNode {
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('progress.goals.form.title')}
        placeholder={t('progress.goals.form.titlePlaceholder')}
        {...createNextKeyProps(() => setFocus('unit'))}
      />
      <TextField
        control={control}
        name="unit"
        label={t('progress.goals.form.unit')}
        placeholder={t('progress.goals.form.unitPlaceholder')}
        autoCapitalize="none"
        {...createNextKeyProps(() => setFocus('start'))}
      />
    </>
  );
}

export function GoalRangeFields({
  form: { control, formState, setFocus },
}: GoalFieldsProps): ReactNode {
  const [type, measurementField = null] = useWatch({ control, name: ['type', 'measurementField'] });
  const isHidden = useIsWeightHidden() && type === 'weight';
  const field = getGoalMeasurementField({ type, measurementField });
  return (
    <StackingRow key={`${type}:${measurementField}`}>
      {(['start', 'target'] as const).map((name) => (
        <ConcealableQuantityField
          key={name}
          fill
          control={control}
          name={name}
          label={t(`progress.goals.form.${name}`)}
          noun={field ? t(`progress.fields.${field}.noun`) : undefined}
          quantity={GOAL_QUANTITIES[type]}
          isConcealed={isHidden && formState.defaultValues?.[name] !== undefined}
          {...(name === 'start' && createNextKeyProps(() => setFocus('target')))}
        />
      ))}
    </StackingRow>
  );
}
