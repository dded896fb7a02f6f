import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { signUpRequestSchema } from '@core/accounts/schemas';

import { EmailField } from '@/components/accounts/EmailField';
import { MembershipBenefits } from '@/components/accounts/MembershipBenefits';
import { PasswordField } from '@/components/forms/PasswordField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { createNextKeyProps } from '@/components/forms/TextField';
import { Introduction } from '@/components/Introduction';
import { Row } from '@/components/Layout';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { TextLink } from '@/components/TextLink';
import { useOpenServerPage } from '@/hooks/accounts/useOpenServerPage';
import { useRuntime } from '@/hooks/useRuntime';
import { useSchemaForm, useSubmit } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';

export default function SignUpScreen(): ReactNode {
  const { session } = useRuntime();
  const openPrivacyPolicy = useOpenServerPage('/privacy-policy');
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useSchemaForm(signUpRequestSchema, { email, password: '' });
  const [submitForm, isSubmitting] = useSubmit(form, (credentials) => session.signUp(credentials));

  return (
    <Screen
      header={<NavigationHeader />}
      footer={
        <SubmitButton
          control={form.control}
          label={t('accounts.signUp.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Introduction title={t('accounts.signUp.title')} message={t('accounts.signUp.message')} />
      <EmailField
        control={form.control}
        name="email"
        {...createNextKeyProps(() => form.setFocus('password'))}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('accounts.password')}
        autoComplete="new-password"
        onSubmitEditing={() => submitForm()}
      />
      <MembershipBenefits />
      <Row justify="center">
        <TextLink isSmall label={t('settings.privacy.policy')} onPress={openPrivacyPolicy} />
      </Row>
    </Screen>
  );
}
