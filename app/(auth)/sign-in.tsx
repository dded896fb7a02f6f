import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { type LinkRequest, signInRequestSchema } from '@core/accounts/schemas';

import { EmailField } from '@/components/accounts/EmailField';
import { WelcomeHero } from '@/components/accounts/WelcomeHero';
import { Button } from '@/components/Button';
import { PasswordField } from '@/components/forms/PasswordField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { createNextKeyProps } from '@/components/forms/TextField';
import { Introduction } from '@/components/Introduction';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { useExpiredEmail } from '@/hooks/accounts/useSession';
import { useRuntime } from '@/hooks/useRuntime';
import { useSchemaForm, useSubmit } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';

/** The height of the password field and the Sign in button, which follow the email field. */
const KEYBOARD_CLEARANCE = 156;

export default function SignInScreen(): ReactNode {
  const { session } = useRuntime();
  const expiredEmail = useExpiredEmail();
  const form = useSchemaForm(signInRequestSchema, { email: expiredEmail ?? '', password: '' });
  const [submitForm, isSubmitting] = useSubmit(form, (credentials) => session.signIn(credentials));

  function openSignUp(): void {
    router.push({ pathname: '/sign-up', params: { email: form.getValues('email') } });
  }

  function openLinkRequest(purpose: LinkRequest['purpose']): void {
    router.push({ pathname: '/request-link', params: { purpose, email: form.getValues('email') } });
  }

  return (
    <Screen keyboardClearance={KEYBOARD_CLEARANCE}>
      <WelcomeHero />
      <Introduction title={t('accounts.signIn.title')} />
      {expiredEmail ? (
        <Notice icon={LockKeyhole} message={t('accounts.signIn.sessionExpired')} />
      ) : null}
      <EmailField
        control={form.control}
        name="email"
        {...createNextKeyProps(() => form.setFocus('password'))}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('accounts.password')}
        autoComplete="current-password"
        onSubmitEditing={() => submitForm()}
        accessory={
          <TextLink
            isSmall
            isInline
            label={t('accounts.signIn.forgotPassword')}
            onPress={() => openLinkRequest('resetPassword')}
          />
        }
      />
      <SubmitButton
        control={form.control}
        label={t('accounts.signIn.submit')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      <Button
        variant="secondary"
        icon={Mail}
        label={t('accounts.signIn.emailLink')}
        onPress={() => openLinkRequest('signIn')}
      />
      <Row gap="xs" justify="center" wrap>
        <Text color="secondary">{t('accounts.signIn.newHere')}</Text>
        <TextLink label={t('accounts.signIn.createAccount')} onPress={openSignUp} />
      </Row>
    </Screen>
  );
}
