import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { WorkoutLog } from '@core/training/schemas';

import { useAccount } from '../useAccount';

/** Marks the pain report of `log` as read while the screen is focused. After a failure it stays unread. */
export function useMarkPainReportRead(log: WorkoutLog | undefined): void {
  const { api, reportError } = useAccount();
  useFocusEffect(
    useCallback(() => {
      if (!log?.hasReportedPain) return;
      const mark = { logId: log.id, logUpdatedAt: log.updatedAt };
      api.put(`/clients/${log.memberId}/pain-report-read`, mark).catch(reportError);
    }, [api, reportError, log]),
  );
}
