import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { t } from '@/i18n';

import { TextField, type TextFieldProps } from '../forms/TextField';

export function EmailField<Values extends FieldValues>(
  fieldProps: Omit<TextFieldProps<Values>, 'label'>,
): ReactNode {
  return (
    <TextField
      label={t('accounts.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
