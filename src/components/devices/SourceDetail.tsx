import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';

import type { Provider } from '@core/sync/recordFields';

import { useDeviceLink } from '@/hooks/devices/useDeviceLink';
import {
  useConnectSource,
  useDisconnectSource,
  useSyncSource,
} from '@/hooks/devices/useLinkActions';
import { useHealthHub } from '@/hooks/devices/useSources';
import { t } from '@/i18n';
import { formatSourceName } from '@/lib/formatSource';

import { Button } from '../Button';
import { NavigationHeader } from '../NavigationHeader';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { ConnectButton } from './ConnectButton';
import { HubCard } from './HubCard';
import { SourceCard } from './SourceCard';
import { SourceDisclosure } from './SourceDisclosure';

function HubDeniedNotice(): ReactNode {
  const { reportsPermissions, openSettings } = useHealthHub();
  return (
    <Notice
      icon={ShieldOff}
      message={t(reportsPermissions ? 'devices.link.deniedAndroid' : 'devices.link.deniedIos')}
      action={{ label: t('devices.link.open'), onPress: openSettings }}
    />
  );
}

function SyncButton({ provider }: { provider: Provider }): ReactNode {
  const [syncSource, isSyncing] = useSyncSource(provider);
  return (
    <Button
      icon={RefreshCw}
      label={t('devices.link.syncNow')}
      isLoading={isSyncing}
      onPress={syncSource}
    />
  );
}

function DisconnectButton({ provider }: { provider: Provider }): ReactNode {
  const [disconnectSource, isDisconnecting] = useDisconnectSource(provider);
  return (
    <Button
      variant="destructive"
      label={t('devices.link.disconnect')}
      isLoading={isDisconnecting}
      onPress={disconnectSource}
    />
  );
}

export function SourceDetail({ provider }: { provider: Provider }): ReactNode {
  const link = useDeviceLink(provider);
  const [connectSource, isConnecting, isHubDenied] = useConnectSource(provider);
  const { availability } = useHealthHub();
  const isConnected = link.status === 'connected';
  return (
    <Screen
      header={<NavigationHeader title={t('settings.devices')} />}
      footer={
        isConnected ? (
          <SyncButton provider={provider} />
        ) : (
          <ConnectButton
            link={link}
            disabled={provider === 'healthHub' && availability !== 'available'}
            isLoading={isConnecting}
            onPress={connectSource}
          />
        )
      }
    >
      {provider === 'healthHub' ? <HubCard /> : <SourceCard provider={provider} />}
      {isHubDenied && !isConnected && <HubDeniedNotice />}
      {link.hasSyncFailed && isConnected && (
        <Notice
          icon={CloudAlert}
          message={t('devices.link.syncFailed', { source: formatSourceName(provider) })}
        />
      )}
      <SourceDisclosure link={link} />
      {link.status !== 'disconnected' && <DisconnectButton provider={provider} />}
    </Screen>
  );
}
