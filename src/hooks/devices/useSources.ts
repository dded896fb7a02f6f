import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ListResponse } from '@core/common/api';
import type { ServerProvider } from '@core/devices/providers';

import { PERSISTED_QUERY } from '@/lib/api/queryClient';
import type { HubAvailability } from '@/services/devices/HealthSource';

import { useAccount } from '../useAccount';
import { useAction } from '../useAction';
import { useServices } from '../useRuntime';

export function useOfferedProviders(): UseQueryResult<ServerProvider[]> {
  const { api } = useAccount();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['providers'],
    queryFn: async () =>
      (await api.get<ListResponse<ServerProvider>>('/devices/providers')).data.items,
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
