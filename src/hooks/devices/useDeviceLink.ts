import { useStore } from 'zustand';

import type { DeviceLink } from '@core/devices/deviceLink';
import type { Provider } from '@core/sync/recordFields';

import { useAccount } from '../useAccount';
import { useRecord } from '../useRecords';

export interface LinkState extends Pick<
  DeviceLink,
  'provider' | 'lastSyncAt' | 'skippedTypes' | 'hasSyncFailed'
> {
  /** `otherPhone` is a hub that was connected on another phone, or before signing out. */
  status: 'connected' | 'expired' | 'disconnected' | 'otherPhone';
}

/** Returns the link as it applies to this phone. */
export function useDeviceLink(provider: Provider): LinkState {
  const link = useRecord('deviceLinks', provider);
  const hubStatus = useStore(useAccount().devices.hubState, (state) => state?.status);
  if (!link || link.status === 'revoked')
    return {
      provider,
      status: 'disconnected',
      lastSyncAt: null,
      skippedTypes: [],
      hasSyncFailed: false,
    };
  if (provider !== 'healthHub') return { ...link, status: link.status };
  return { ...link, status: hubStatus ?? (link.status === 'expired' ? 'expired' : 'otherPhone') };
}
