import type { ReactNode } from 'react';
import { useLocation, useNavigate } from 'react-router';

import { useShowToast } from '../components/ToastProvider';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { AuthCard } from './AuthCard';
import { AuthForm } from './AuthForm';
import { NewPasswordFields, newPasswordSchema } from './NewPasswordFields';
import { resetPassword } from './requests';

/** The URL's fragment holds the link code. Only a submission consumes it, not a mail scanner. */
export function ResetPasswordPage(): ReactNode {
  const code = useLocation().hash.slice(1);
  const navigate = useNavigate();
  const showToast = useShowToast();
  const form = useSchemaForm(newPasswordSchema, { newPassword: '', repeatedPassword: '' });

  function openConsole(message: string): void {
    showToast({ message });
    void navigate('/', { replace: true });
  }

  return (
    <AuthCard
      title="Choose a password"
      description="You'll be signed in here, and signed out everywhere else."
      footerLink={{ to: '/forgot-password', label: 'Ask for a new link' }}
    >
      <AuthForm
        form={form}
        submitLabel="Save and sign in"
        onSubmit={({ newPassword }) => resetPassword(code, newPassword)}
        onSuccess={openConsole}
      >
        <NewPasswordFields />
      </AuthForm>
    </AuthCard>
  );
}
