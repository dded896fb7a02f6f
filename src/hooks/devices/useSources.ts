import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ListResponse } from '@core/common/api';
import { SERVER_PROVIDERS, type ServerProvider } from '@core/devices/providers';

import { PERSISTED_QUERY } from '@/lib/api/queryClient';
import type { HubAvailability } from '@/services/devices/HealthSource';

import { useAccount } from '../useAccount';
import { useAction } from '../useAction';
import { useRecords } from '../useRecords';
import { useServices } from '../useRuntime';

/** Also lists a linked provider that the operator has removed, so that she can disconnect it. */
export function useOfferedProviders(): UseQueryResult<ServerProvider[]> {
  const { api } = useAccount();
  const links = useRecords('deviceLinks');
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['providers'],
    queryFn: async () =>
      (await api.get<ListResponse<ServerProvider>>('/devices/providers')).data.items,
    select: (configuredProviders) =>
      SERVER_PROVIDERS.filter(
        (provider) =>
          configuredProviders.includes(provider) ||
          links.some(({ id, status }) => id === provider && status !== 'revoked'),
      ),
  });
}

interface HealthHub {
  availability: HubAvailability;
  reportsPermissions: boolean;
  openSettings: () => Promise<void>;
}

export function useHealthHub(): HealthHub {
  const { healthSource } = useServices();
  // Every query is read again on foreground, which covers a return from the store.
  const { data: availability = 'available' } = useQuery({
    queryKey: ['hubAvailability'],
    queryFn: () => healthSource.getAvailability(),
  });
  const [openSettings] = useAction(() => healthSource.openSettings());
  return { availability, reportsPermissions: healthSource.reportsPermissions, openSettings };
}
