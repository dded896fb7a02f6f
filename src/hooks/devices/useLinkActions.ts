import { useState } from 'react';

import type { Provider } from '@core/sync/recordFields';

import { t } from '@/i18n';
import { formatSourceName } from '@/lib/formatSource';
import { showToast } from '@/lib/toast';

import { useAccount } from '../useAccount';
import { useAction } from '../useAction';
import { useConfirm } from '../useConfirm';

type Action = [runAction: () => Promise<void>, isRunning: boolean];

export function useConnectSource(provider: Provider): [...Action, isHubDenied: boolean] {
  const { devices } = useAccount();
  const [isHubDenied, setIsHubDenied] = useState(false);
  const action = useAction(async () => {
    const source = formatSourceName(provider);
    const isConnected = await devices.connectSource(provider);
    setIsHubDenied(provider === 'healthHub' && !isConnected);
    if (isConnected) showToast(t('devices.link.connectedMessage', { source }));
    else if (provider !== 'healthHub') showToast(t('devices.link.declined', { source }));
  });
  return [...action, isHubDenied];
}

export function useSyncSource(provider: Provider): Action {
  const { devices, records } = useAccount();
  return useAction(async () => {
    await devices.syncSource(provider);
    if (records.visible.get('deviceLinks', provider)?.status === 'connected')
      showToast(t('devices.link.upToDate', { source: formatSourceName(provider) }));
  });
}

export function useDisconnectSource(provider: Provider): Action {
  const { devices } = useAccount();
  const confirmAction = useConfirm();
  return useAction(async () => {
    const source = formatSourceName(provider);
    const isConfirmed = await confirmAction({
      title: t('devices.link.disconnectTitle', { source }),
      message: t('devices.link.disconnectMessage'),
      confirmLabel: t('devices.link.disconnect'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await devices.disconnectSource(provider);
    showToast(t('devices.link.disconnectedMessage', { source }));
  });
}
