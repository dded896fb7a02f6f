import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Shield from 'lucide-react-native/icons/shield';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { useSupportContact } from '@/hooks/settings/useSupportContact';
import { t } from '@/i18n';

import { ListCard } from '../Card';
import { Section } from '../Section';
import { SettingsRow } from './SettingsRow';

export function AccountSection(): ReactNode {
  const { supportEmail, contactSupport } = useSupportContact();
  return (
    <Section title={t('settings.account')}>
      <ListCard>
        <SettingsRow
          icon={Bell}
          title={t('reminders.settings.title')}
          onPress={() => router.push('/settings/reminders')}
        />
        <SettingsRow
          icon={Shield}
          title={t('settings.privacy.title')}
          onPress={() => router.push('/settings/privacy')}
        />
        <SettingsRow
          icon={KeyRound}
          title={t('settings.password.title')}
          onPress={() => router.push('/settings/edit-password')}
        />
        <SettingsRow
          icon={LifeBuoy}
          title={t('settings.support')}
          subtitle={supportEmail}
          onPress={contactSupport}
        />
        <SettingsRow
          icon={UserX}
          title={t('settings.deletion.title')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListCard>
    </Section>
  );
}
