import { useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactNode, useState } from 'react';

import { linkRequestSchema } from '@core/accounts/schemas';

import { EmailField } from '@/components/accounts/EmailField';
import { EmptyState } from '@/components/EmptyState';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { Introduction } from '@/components/Introduction';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { useRuntime } from '@/hooks/useRuntime';
import { useSchemaForm, useSubmit } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';

export default function RequestLinkScreen(): ReactNode {
  const { session } = useRuntime();
  const params = useLocalSearchParams<{ purpose?: string; email?: string }>();
  const purpose = params.purpose === 'resetPassword' ? 'resetPassword' : 'signIn';
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useSchemaForm(linkRequestSchema, { email: params.email ?? '', purpose });
  const [submitForm, isSubmitting] = useSubmit(form, async (request) => {
    await session.requestLink(request);
    setRecipient(request.email);
  });

  if (recipient) {
    return (
      <Screen header={<NavigationHeader />}>
        <EmptyState
          icon={MailCheck}
          tone="nutrition"
          title={t('accounts.link.sentTitle')}
          message={t('accounts.link.sentMessage', { email: recipient })}
          action={{
            variant: 'secondary',
            label: t('accounts.link.sendAgain'),
            onPress: () => setRecipient(null),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={<NavigationHeader />}
      footer={
        <SubmitButton
          control={form.control}
          label={t('accounts.link.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Introduction
        title={t(`accounts.link.${purpose}.title`)}
        message={t(`accounts.link.${purpose}.message`)}
      />
      <EmailField
        control={form.control}
        name="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}
