import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';

import type { Operator } from '@core/accounts/operator';

import { PERSISTED_QUERY } from '@/lib/api/queryClient';
import { AppError } from '@/lib/errors';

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
  const [openLink] = useAction(async (getUrl: (operator: Operator) => string) => {
    await openURL(getUrl(await queryClient.ensureQueryData(queryOptions))).catch((error: Error) => {
      throw new AppError({ code: 'no_url_handler', message: error.message });
    });
  });
  return {
    supportEmail: data?.supportEmail,
    contactSupport: () => openLink(({ supportEmail }) => `mailto:${supportEmail}`),
    openPrivacyPolicy: () => openLink(({ privacyPolicyUrl }) => privacyPolicyUrl),
  };
}
