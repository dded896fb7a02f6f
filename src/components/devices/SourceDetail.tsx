import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';

import type { LinkState } from '@/hooks/devices/useDeviceLink';
import {
  useConnectSource,
  useDisconnectSource,
  useSyncSource,
} from '@/hooks/devices/useLinkActions';
import { useHealthHub } from '@/hooks/devices/useSources';
import { t } from '@/i18n';
import { formatSourceName } from '@/lib/formatSource';

import { Button } from '../Button';
import { Notice } from '../Notice';

function ConnectButton({ provider, status }: LinkState): ReactNode {
  const { availability, reportsPermissions, openSettings } = useHealthHub();
  const [connectSource, isConnecting, isHubDenied] = useConnectSource(provider);
  const source = formatSourceName(provider);
  return (
    <>
      {isHubDenied && (
        <Notice
          icon={ShieldOff}
          message={t(reportsPermissions ? 'devices.link.deniedAndroid' : 'devices.link.deniedIos')}
          action={{ label: t('devices.link.open'), onPress: openSettings }}
        />
      )}
      <Button
        label={t(
          status === 'expired' ? 'devices.link.reconnectSource' : 'devices.link.connectSource',
          { source },
        )}
        disabled={provider === 'healthHub' && availability !== 'available'}
        isLoading={isConnecting}
        onPress={connectSource}
      />
    </>
  );
}

export function SourceActions({ link }: { link: LinkState }): ReactNode {
  const [syncSource, isSyncing] = useSyncSource(link.provider);
  const [disconnectSource, isDisconnecting] = useDisconnectSource(link.provider);
  return (
    <>
      {link.status === 'connected' ? (
        <Button
          icon={RefreshCw}
          label={t('devices.link.syncNow')}
          isLoading={isSyncing}
          onPress={syncSource}
        />
      ) : (
        <ConnectButton {...link} />
      )}
      {link.status !== 'disconnected' && (
        <Button
          variant="destructive"
          label={t('devices.link.disconnect')}
          isLoading={isDisconnecting}
          onPress={disconnectSource}
        />
      )}
    </>
  );
}
