import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { CheckIn } from '@core/wellbeing/schemas';

import { useAccount } from '../useAccount';

/** Marks `latestCheckIn` as read while the screen is focused. After a failure it stays unread. */
export function useMarkCheckInRead(memberId: string, latestCheckIn: CheckIn | undefined): void {
  const { api, reportError } = useAccount();
  const checkInUpdatedAt = latestCheckIn?.updatedAt;
  useFocusEffect(
    useCallback(() => {
      if (!checkInUpdatedAt) return;
      api.put(`/clients/${memberId}/check-in-read`, { checkInUpdatedAt }).catch(reportError);
    }, [api, reportError, memberId, checkInUpdatedAt]),
  );
}
