import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { ISO_WEEKDAYS } from '@core/common/dates';

import { useScrollToInvalidField } from '@/hooks/useScrollToInvalidField';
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
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const frameRef = useScrollToInvalidField(ref);
  const chipProps = { label: frameProps.label, options, onChange, isCompact };
  return (
    <FieldFrame {...frameProps} ref={frameRef} error={fieldState.error?.message}>
      {isMultiple ? (
        <MultiChoiceChips {...chipProps} values={value ?? []} />
      ) : (
        <SingleChoiceChips {...chipProps} value={value} />
      )}
    </FieldFrame>
  );
}

export const WEEKDAY_OPTIONS = ISO_WEEKDAYS.map((weekday) => ({
  value: weekday,
  label: formatWeekday(weekday, 'short'),
}));

/** Edits an array of ISO weekdays. */
export function WeekdaysField<Values extends FieldValues>(
  fieldProps: FieldProps<Values>,
): ReactNode {
  return <ChoiceField {...fieldProps} isMultiple isCompact options={WEEKDAY_OPTIONS} />;
}
