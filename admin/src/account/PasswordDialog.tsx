import type { ReactNode } from 'react';

import { signInRequestSchema } from '@core/accounts/schemas';

import { FormDialog } from '../components/dialogs/FormDialog';
import { TextField } from '../components/Fields';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { NewPasswordFields, newPasswordSchema } from './NewPasswordFields';
import { changePassword } from './requests';

const passwordFormSchema = newPasswordSchema.safeExtend({
  currentPassword: signInRequestSchema.shape.password,
});

export function PasswordDialog(): ReactNode {
  const form = useSchemaForm(passwordFormSchema, {
    currentPassword: '',
    newPassword: '',
    repeatedPassword: '',
  });
  return (
    <FormDialog
      title="Change your password"
      description="You'll stay signed in here, and be signed out everywhere else."
      submitLabel="Save"
      form={form}
      onSubmit={changePassword}
    >
      <TextField
        name="currentPassword"
        label="Current password"
        type="password"
        autoComplete="current-password"
      />
      <NewPasswordFields />
    </FormDialog>
  );
}
