import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Input, type InputProps } from '../Input';
import { FieldFrame, type FieldProps } from './FieldFrame';

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, 'aria-label'>;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  accessory,
  fill,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame
      label={label}
      hint={hint}
      accessory={accessory}
      fill={fill}
      error={fieldState.error?.message}
    >
      <Input
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** Props that make the keyboard's Next key call `focusNextField` and keep the keyboard open. */
export function createNextKeyProps(focusNextField: () => void): Partial<InputProps> {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}
