import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/Card';
import { ExportRow } from '@/components/dataExport/ExportRow';
import { Section } from '@/components/Section';
import { HiddenNumbersSection } from '@/components/settings/HiddenNumbersSection';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { useOpenServerPage } from '@/hooks/accounts/useOpenServerPage';
import { useUser } from '@/hooks/useAccount';
import { t } from '@/i18n';

export default function PrivacyScreen(): ReactNode {
  const isMember = useUser().role === 'member';
  const openPrivacyPolicy = useOpenServerPage('/privacy-policy');
  return (
    <SettingsPage title={t('settings.privacy.title')}>
      {isMember && (
        <>
          <ListCard>
            <SettingsRow
              icon={Eye}
              title={t('settings.privacy.coachAccess')}
              onPress={() => router.push('/settings/coach-access')}
            />
            <SettingsRow
              icon={Ban}
              title={t('settings.privacy.blocked')}
              onPress={() => router.push('/settings/blocked')}
            />
          </ListCard>
          <HiddenNumbersSection />
        </>
      )}
      <Section title={t('settings.privacy.yourData')}>
        <ListCard>
          {isMember && <ExportRow />}
          <SettingsRow
            icon={FileText}
            title={t('settings.privacy.policy')}
            onPress={openPrivacyPolicy}
          />
        </ListCard>
      </Section>
    </SettingsPage>
  );
}
