import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button, type ButtonProps } from '../Button';
import type { FieldProps } from './FieldFrame';
import { FormError } from './FormError';

/** Shows a failed submission right above the button, where the keyboard cannot hide it. */
export function SubmitButton<Values extends FieldValues>({
  control,
  ...buttonProps
}: ButtonProps & Pick<FieldProps<Values>, 'control'>): ReactNode {
  return (
    <>
      <FormError control={control} />
      <Button {...buttonProps} />
    </>
  );
}
