import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { Quantity } from '@core/common/quantities';

import { SingleChoiceChips } from '../../Chips';
import type { FieldProps } from '../../forms/FieldFrame';
import { QuantityField } from '../../forms/QuantityField';
import { Column } from '../../Layout';

const PRESET_WEEK_COUNTS = [4, 6, 8, 12, 16];

/** A number of weeks, typed or chosen from the common plan lengths. */
export function WeekCountField<Values extends FieldValues>(
  fieldProps: FieldProps<Values> & { quantity: Quantity },
): ReactNode {
  const { control, name, label, quantity } = fieldProps;
  const { value, onChange } = useController({ control, name }).field;
  const options = PRESET_WEEK_COUNTS.filter((count) => count >= quantity.min).map((count) => ({
    value: count,
    label: String(count),
  }));
  return (
    <Column gap="xs">
      <QuantityField selectTextOnFocus {...fieldProps} />
      <SingleChoiceChips<number>
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}
