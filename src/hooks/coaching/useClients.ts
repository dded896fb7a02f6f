import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ClientDetail, ClientSummary } from '@core/coaching/schemas';
import type { ListResponse } from '@core/common/api';

import { useAccount } from '../useAccount';

/** The coach's clients, those who need attention first. */
export function useClients(): UseQueryResult<ClientSummary[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['clients'],
    queryFn: async () => (await api.get<ListResponse<ClientSummary>>('/clients')).data.items,
  });
}

export function useClient(memberId: string): UseQueryResult<ClientDetail> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['clients', memberId],
    queryFn: async () =>
      (await api.get<{ client: ClientDetail }>(`/clients/${memberId}`)).data.client,
  });
}
