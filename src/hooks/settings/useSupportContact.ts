import { useQuery } from '@tanstack/react-query';

import type { Operator } from '@core/accounts/operator';

import { PERSISTED_QUERY } from '@/lib/api/queryClient';
import { openExternalUrl } from '@/lib/openExternalUrl';

import { useAccount } from '../useAccount';
import { useAction } from '../useAction';

interface SupportContact {
  supportEmail: string | undefined;
  contactSupport: () => Promise<void>;
}

export function useSupportContact(): SupportContact {
  const { api, queryClient } = useAccount();
  const queryOptions = {
    ...PERSISTED_QUERY,
    queryKey: ['operator'],
    queryFn: async () => (await api.get<Operator>('/operator')).data,
  };
  const { data } = useQuery(queryOptions);
  const [contactSupport] = useAction(async () => {
    const { supportEmail } = await queryClient.ensureQueryData(queryOptions);
    await openExternalUrl(`mailto:${supportEmail}`);
  });
  return { supportEmail: data?.supportEmail, contactSupport };
}
