import { type ReactNode, useState } from 'react';

import { linkRequestSchema } from '@core/accounts/schemas';

import { TextField } from '../components/Fields';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { AuthCard } from './AuthCard';
import { AuthForm } from './AuthForm';
import { requestPasswordReset } from './requests';

const SIGN_IN_LINK = { to: '/', label: 'Back to sign in' };

const emailFormSchema = linkRequestSchema.pick({ email: true });

export function ForgotPasswordPage(): ReactNode {
  const form = useSchemaForm(emailFormSchema, { email: '' });
  const [isRequested, setIsRequested] = useState(false);
  if (isRequested) {
    return (
      <AuthCard
        title="Check your email"
        description={`If ${form.getValues('email')} has an account, a link to choose a new password is on its way.`}
        footerLink={SIGN_IN_LINK}
      />
    );
  }
  return (
    <AuthCard
      title="Reset your password"
      description="We'll email you a link to choose a new one."
      footerLink={SIGN_IN_LINK}
    >
      <AuthForm
        form={form}
        submitLabel="Email me a link"
        onSubmit={({ email }) => requestPasswordReset(email)}
        onSuccess={() => setIsRequested(true)}
      >
        <TextField name="email" label="Email" type="email" autoComplete="username" autoFocus />
      </AuthForm>
    </AuthCard>
  );
}
