import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { parseQuantity } from '@core/common/parseQuantity';
import { getUnitSymbol, type Quantity, toDisplayValue } from '@core/common/quantities';
import type { UnitSystem } from '@core/common/units';

import { useUnits } from '@/hooks/useAccount';
import { describeQuantityError } from '@/lib/validationMessages';

import { Input } from '../Input';
import { FieldFrame } from './FieldFrame';
import type { TextFieldProps } from './TextField';

type QuantityFieldProps<Values extends FieldValues> = TextFieldProps<Values> & {
  quantity: Quantity;
  /** Names the value in the range message: "a weight". */
  noun?: string;
};

interface TypedInput {
  text: string;
  value: number | null;
  units: UnitSystem;
}

/**
 * Edits a number in the user's units. The form holds the metric value: null for blank text, and
 * NaN for invalid text, which every schema refuses. An unedited value is never converted.
 */
export function QuantityField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  accessory,
  fill,
  quantity,
  noun,
  ...inputProps
}: QuantityFieldProps<Values>): ReactNode {
  const units = useUnits();
  const {
    field: { ref, value: fieldValue, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [typedInput, setTypedInput] = useState<TypedInput | null>(null);

  const value: number | null = fieldValue ?? null;
  const isTypedValue =
    typedInput !== null && Object.is(typedInput.value, value) && typedInput.units === units;
  const formattedValue =
    value === null || Number.isNaN(value) ? '' : String(toDisplayValue(value, quantity, units));
  const text = isTypedValue ? typedInput.text : formattedValue;
  const symbol = getUnitSymbol(quantity, units);

  function changeText(newText: string): void {
    const parsed = parseQuantity(newText, quantity, units);
    const newValue = parsed.error ? NaN : parsed.value;
    setTypedInput({ text: newText, value: newValue, units });
    onChange(newValue);
  }

  function describeFieldError(): string | undefined {
    if (!error || error.type === 'rule') return error?.message;
    return describeQuantityError(
      parseQuantity(text, quantity, units).error ?? 'out_of_range',
      quantity,
      units,
      noun,
    );
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      accessory={accessory}
      fill={fill}
      error={describeFieldError()}
    >
      <Input
        ref={ref}
        aria-label={label}
        accessibilityHint={symbol}
        inputMode={quantity.decimalCount === 0 ? 'numeric' : 'decimal'}
        returnKeyType="done"
        value={text}
        onChangeText={changeText}
        isInvalid={error !== undefined}
        unit={symbol}
        {...inputProps}
      />
    </FieldFrame>
  );
}
