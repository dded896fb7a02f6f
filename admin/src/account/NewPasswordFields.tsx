import type { ReactNode } from 'react';
import * as z from 'zod';

import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@core/accounts/schemas';

import { TextField } from '../components/Fields';

export const newPasswordSchema = passwordChangeSchema
  .extend({ repeatedPassword: z.string() })
  .refine(({ newPassword, repeatedPassword }) => newPassword === repeatedPassword, {
    path: ['repeatedPassword'],
    message: "The two new passwords don't match.",
  });

/** Belongs in a form that validates with `newPasswordSchema`. */
export function NewPasswordFields(): ReactNode {
  return (
    <>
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
    </>
  );
}
