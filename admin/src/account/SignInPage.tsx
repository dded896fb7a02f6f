import type { ReactNode } from 'react';

import { signInRequestSchema } from '@core/accounts/schemas';

import { TextField } from '../components/Fields';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { sessionStore } from '../lib/sessionStore';
import { AuthCard } from './AuthCard';
import { AuthForm } from './AuthForm';
import { createAdminSession } from './requests';

export function SignInPage(): ReactNode {
  const form = useSchemaForm(signInRequestSchema, { email: '', password: '' });
  return (
    <AuthCard
      title="Sign in"
      description="Look after your members, coaches and exercise library."
      footerLink={{ to: '/forgot-password', label: 'Forgot your password?' }}
    >
      <AuthForm
        form={form}
        submitLabel="Sign in"
        onSubmit={createAdminSession}
        onSuccess={(session) => sessionStore.saveSession(session)}
      >
        <TextField name="email" label="Email" type="email" autoComplete="username" autoFocus />
        <TextField
          name="password"
          label="Password"
          type="password"
          autoComplete="current-password"
        />
      </AuthForm>
    </AuthCard>
  );
}
