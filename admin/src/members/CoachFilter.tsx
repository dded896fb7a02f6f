import type { ReactNode } from 'react';

import { CoachLoad } from '../coaches/CoachLoad';
import { useAssignableCoaches } from '../coaches/requests';

interface CoachFilterProps {
  coachId: string | undefined;
  onChange: (coachId: string | undefined) => void;
}

/** Shows each coach's load as a toggle button that restricts the list to her clients. */
export function CoachFilter({ coachId, onChange }: CoachFilterProps): ReactNode {
  const { data: coaches = [] } = useAssignableCoaches();
  if (coaches.length === 0) return null;
  return (
    <div className="coach-filter" role="group" aria-label="Filter by coach">
      {coaches.map((coach) => (
        <button
          key={coach.id}
          type="button"
          className="card"
          aria-pressed={coach.id === coachId}
          onClick={() => onChange(coach.id === coachId ? undefined : coach.id)}
        >
          <span className="label" title={coach.name}>
            {coach.name}
          </span>
          <CoachLoad coach={coach} />
        </button>
      ))}
    </div>
  );
}
