import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { formatWeekday } from '@/lib/formatDate';

import { MultiChoiceChips, type Option, SingleChoiceChips } from '../Chips';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<unknown>[];
  /** Makes the value an array. */
  isMultiple?: boolean;
  isCompact?: boolean;
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  isMultiple,
  isCompact,
  ...frameProps
}: ChoiceFieldProps<Values>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const chipProps = { label: frameProps.label, options, onChange, isCompact };
  return (
    <FieldFrame {...frameProps} error={fieldState.error?.message}>
      {isMultiple ? (
        <MultiChoiceChips {...chipProps} values={value ?? []} />
      ) : (
        <SingleChoiceChips {...chipProps} value={value} />
      )}
    </FieldFrame>
  );
}

export const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
  value: weekday,
  label: formatWeekday(weekday, 'short'),
}));

/** Edits an array of ISO weekdays. */
export function WeekdaysField<Values extends FieldValues>(
  fieldProps: FieldProps<Values>,
): ReactNode {
  return <ChoiceField {...fieldProps} isMultiple isCompact options={WEEKDAY_OPTIONS} />;
}
