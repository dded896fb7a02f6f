import type { ReactNode } from 'react';

import type { AdminCoach } from '@core/admin/accounts';

import { formatCount } from '../lib/format';
import { useCoaches } from './requests';

/** Shows the coach's client count, with a bar that is scaled to the largest count of any coach. */
export function CoachLoad({ coach }: { coach: AdminCoach }): ReactNode {
  const { data: coaches = [] } = useCoaches();
  const maxClientCount = Math.max(1, ...coaches.map(({ clientCount }) => clientCount));
  return (
    <span className="coach-load">
      <span>{formatCount(coach.clientCount, 'client')}</span>
      <progress value={coach.clientCount} max={maxClientCount} aria-hidden />
    </span>
  );
}
