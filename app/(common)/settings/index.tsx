import Constants from 'expo-constants';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';

import { UnitsPicker } from '@/components/accounts/UnitsPicker';
import { Button } from '@/components/Button';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { AccountSection } from '@/components/settings/AccountSection';
import { AppearancePicker } from '@/components/settings/AppearancePicker';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { TrainingSection } from '@/components/settings/TrainingSection';
import { Text } from '@/components/Text';
import { useSignOut } from '@/hooks/accounts/useSignOut';
import { useUser } from '@/hooks/useAccount';
import { t } from '@/i18n';

export default function SettingsScreen(): ReactNode {
  const { role } = useUser();
  const signOut = useSignOut();
  return (
    <Screen header={<NavigationHeader title={t('common.settings')} />}>
      <ProfileCard />
      {role === 'member' && <TrainingSection />}
      <Section title={t('settings.units')}>
        <UnitsPicker />
      </Section>
      <Section title={t('settings.appearance')}>
        <AppearancePicker />
      </Section>
      <AccountSection />
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('accounts.signOut.action')}
        onPress={signOut}
      />
      <Text variant="caption" color="tertiary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
