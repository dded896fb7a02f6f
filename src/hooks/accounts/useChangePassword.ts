import type { PasswordChange } from '@core/accounts/schemas';

import { useAccount } from '../useAccount';

export function useChangePassword(): (change: PasswordChange) => Promise<void> {
  const { api, profile } = useAccount();
  return (change) => profile.requestUser(() => api.put('/me/password', change));
}
