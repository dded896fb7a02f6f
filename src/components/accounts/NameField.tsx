import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { t } from '@/i18n';

import type { FieldProps } from '../forms/FieldFrame';
import { TextField } from '../forms/TextField';

export function NameField<Values extends FieldValues>(
  fieldProps: Omit<FieldProps<Values>, 'label'>,
): ReactNode {
  return (
    <TextField
      {...fieldProps}
      label={t('accounts.name')}
      autoComplete="name"
      autoCapitalize="words"
      returnKeyType="done"
    />
  );
}
