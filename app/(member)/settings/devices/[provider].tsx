import { Redirect, useLocalSearchParams } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';

import { type Provider, PROVIDERS } from '@core/sync/recordFields';

import { HubCard } from '@/components/devices/HubCard';
import { SourceActions } from '@/components/devices/SourceActions';
import { SourceCard } from '@/components/devices/SourceCard';
import { SourceDisclosure } from '@/components/devices/SourceDisclosure';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useDeviceLink } from '@/hooks/devices/useDeviceLink';
import { t } from '@/i18n';
import { formatSourceName } from '@/lib/formatSource';

function SourceDetail({ provider }: { provider: Provider }): ReactNode {
  const link = useDeviceLink(provider);
  return (
    <Screen
      header={<NavigationHeader title={t('settings.devices')} />}
      footer={<SourceActions link={link} />}
    >
      {provider === 'healthHub' ? <HubCard /> : <SourceCard provider={provider} />}
      {link.hasSyncFailed && (
        <Notice
          icon={CloudAlert}
          message={t('devices.link.syncFailed', { source: formatSourceName(provider) })}
        />
      )}
      <SourceDisclosure link={link} />
    </Screen>
  );
}

export default function SourceScreen(): ReactNode {
  const params = useLocalSearchParams<{ provider: string }>();
  const provider = PROVIDERS.find((candidate) => candidate === params.provider);
  return provider ? <SourceDetail provider={provider} /> : <Redirect href="/settings/devices" />;
}
