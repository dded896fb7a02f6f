import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import type { Provider } from '@core/sync/recordFields';

import { IconAvatar } from '@/components/Avatar';
import { ListCard } from '@/components/Card';
import { HubCard } from '@/components/devices/HubCard';
import { SourceRow } from '@/components/devices/SourceRow';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { ConnectionStatus } from '@/components/sync/ConnectionStatus';
import { useOfferedProviders } from '@/hooks/devices/useSources';
import { useAccount } from '@/hooks/useAccount';
import { t } from '@/i18n';

function openSource(provider: Provider): void {
  router.push(`/settings/devices/${provider}`);
}

export default function ConnectedDevicesScreen(): ReactNode {
  const { refresh } = useAccount();
  const providersQuery = useOfferedProviders();
  return (
    <SettingsPage title={t('settings.devices')} onRefresh={refresh}>
      {providersQuery.data && <ConnectionStatus />}
      <Section title={t('devices.onThisPhone')}>
        <HubCard onOpen={() => openSource('healthHub')} />
      </Section>
      {providersQuery.data?.length !== 0 && (
        <Section title={t('devices.otherSources')}>
          <QueryView query={providersQuery}>
            {(providers) => (
              <ListCard>
                {providers.map((provider) => (
                  <SourceRow
                    key={provider}
                    provider={provider}
                    onOpen={() => openSource(provider)}
                  />
                ))}
              </ListCard>
            )}
          </QueryView>
        </Section>
      )}
      <ListCard>
        <ListRow
          title={t('devices.watch.title')}
          subtitle={t('devices.watch.subtitle')}
          leading={<IconAvatar icon={Watch} tone="training" />}
          onPress={() => router.push('/settings/watch')}
        />
        <ListRow
          title={t('devices.hidden.title')}
          subtitle={t('devices.hidden.subtitle')}
          leading={<IconAvatar icon={EyeOff} tone="neutral" />}
          onPress={() => router.push('/settings/hidden-imports')}
        />
      </ListCard>
    </SettingsPage>
  );
}
