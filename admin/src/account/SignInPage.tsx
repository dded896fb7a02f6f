import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { signInRequestSchema } from '@core/accounts/schemas';

import { Alert } from '../components/Alert';
import { Button } from '../components/Button';
import { TextField } from '../components/Fields';
import { useSchemaForm, useSubmit } from '../hooks/useSchemaForm';
import { Logo } from '../layout/Logo';
import { sessionStore } from '../lib/sessionStore';
import { createAdminSession } from './requests';

export function SignInPage(): ReactNode {
  const form = useSchemaForm(signInRequestSchema, { email: '', password: '' });
  const [submitForm, isSubmitting] = useSubmit(form, createAdminSession, (session) =>
    sessionStore.saveSession(session),
  );
  return (
    <main className="centered-page">
      <title>Sign in · Sorrel Console</title>
      <Logo />
      <FormProvider {...form}>
        <form className="card sign-in-form stack" noValidate onSubmit={submitForm}>
          <div>
            <h1>Welcome back</h1>
            <p>Sign in to look after your members, coaches and exercise library.</p>
          </div>
          <TextField name="email" label="Email" type="email" autoComplete="username" autoFocus />
          <TextField
            name="password"
            label="Password"
            type="password"
            autoComplete="current-password"
          />
          <Alert message={form.formState.errors.root?.message} />
          <Button type="submit" variant="primary" isPending={isSubmitting}>
            Sign in
          </Button>
        </form>
      </FormProvider>
    </main>
  );
}
