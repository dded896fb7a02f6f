import type { ReactNode } from 'react';

import { passwordChangeSchema } from '@core/accounts/schemas';

import { FormScreen } from '@/components/forms/FormScreen';
import { PasswordField } from '@/components/forms/PasswordField';
import { createNextKeyProps } from '@/components/forms/TextField';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { useChangePassword } from '@/hooks/accounts/useChangePassword';
import { useEmailLink } from '@/hooks/settings/useEmailLink';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';
import { closeScreen } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

function confirmChange(): void {
  closeScreen();
  showToast(t('settings.password.changed'));
}

export default function EditPasswordScreen(): ReactNode {
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
  const sendResetLink = useEmailLink('resetPassword');
  return (
    <FormScreen
      title={t('settings.password.title')}
      form={form}
      onSave={useChangePassword()}
      onSaved={confirmChange}
    >
      <Text color="secondary">{t('settings.password.message')}</Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('settings.password.current')}
        {...createNextKeyProps(() => form.setFocus('newPassword'))}
        autoComplete="current-password"
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('accounts.newPassword')}
        autoComplete="new-password"
      />
      <TextLink isSmall label={t('settings.password.forgotten')} onPress={sendResetLink} />
    </FormScreen>
  );
}
