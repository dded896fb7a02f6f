import type { ProfileUpdate } from '@core/accounts/schemas';

import { useUpdateProfile } from '../useAccount';
import { useShowError } from '../useShowError';

/** Returns the handler of a control that saves at once, offline too. It shows a failure. */
export function useSavePreference(): (update: ProfileUpdate) => void {
  const updateProfile = useUpdateProfile();
  const showError = useShowError();
  return (update) => void updateProfile(update).catch(showError);
}
