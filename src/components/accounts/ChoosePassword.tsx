import type { ReactNode } from 'react';

import { passwordChangeSchema } from '@core/accounts/schemas';

import { useChangePassword } from '@/hooks/accounts/useChangePassword';
import { useUser } from '@/hooks/useAccount';
import { useSchemaForm, useSubmit } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';

import { PasswordField } from '../forms/PasswordField';
import { SubmitButton } from '../forms/SubmitButton';
import { Introduction } from '../Introduction';
import { Screen } from '../Screen';
import { SetupHeader } from './SetupHeader';

export function ChoosePassword(): ReactNode {
  const { email } = useUser();
  const form = useSchemaForm(passwordChangeSchema, { newPassword: '' });
  const [submitForm, isSubmitting] = useSubmit(form, useChangePassword());
  return (
    <Screen
      header={<SetupHeader />}
      footer={
        <SubmitButton
          control={form.control}
          label={t('accounts.choosePassword.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Introduction
        title={t('accounts.choosePassword.title')}
        message={t('accounts.choosePassword.message', { email })}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('accounts.newPassword')}
        autoComplete="new-password"
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}
