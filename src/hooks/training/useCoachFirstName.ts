import { getFirstName } from '@core/accounts/profile';

import { useUser } from '../useAccount';

/** Null while the member has no coach. */
export function useCoachFirstName(): string | null {
  const { coachName } = useUser();
  return coachName && getFirstName(coachName);
}
