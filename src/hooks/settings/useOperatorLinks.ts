import { useQuery } from '@tanstack/react-query';

import type { Operator } from '@core/accounts/operator';

import { PERSISTED_QUERY } from '@/lib/api/queryClient';
import { openExternalUrl } from '@/lib/openExternalUrl';

import { useOpenServerPage } from '../accounts/useOpenServerPage';
import { useAccount } from '../useAccount';
import { useAction } from '../useAction';

interface OperatorLinks {
  supportEmail: string | undefined;
  contactSupport: () => Promise<void>;
  openPrivacyPolicy: () => Promise<void>;
}

export function useOperatorLinks(): OperatorLinks {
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
  const openPrivacyPolicy = useOpenServerPage('/privacy-policy');
  return { supportEmail: data?.supportEmail, contactSupport, openPrivacyPolicy };
}
