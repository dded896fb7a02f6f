import type { ReactNode } from 'react';
import * as z from 'zod';

import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@core/accounts/schemas';

import { FormDialog } from '../components/dialogs/FormDialog';
import { TextField } from '../components/Fields';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { changePassword } from './requests';

const passwordFormSchema = passwordChangeSchema
  .extend({ repeatedPassword: z.string() })
  .refine(({ newPassword, repeatedPassword }) => newPassword === repeatedPassword, {
    path: ['repeatedPassword'],
    message: "The two new passwords don't match.",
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
      <TextField
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        type="password"
        autoComplete="new-password"
      />
      <TextField
        name="repeatedPassword"
        label="New password again"
        type="password"
        autoComplete="new-password"
      />
    </FormDialog>
  );
}
