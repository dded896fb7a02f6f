import { Check, SearchX, UsersRound } from 'lucide-react';
import type { ReactNode } from 'react';

import type { MemberFilter } from '@core/admin/accounts';

import { AddCoachButton } from '../coaches/AddCoachButton';
import { useHasNoCoaches } from '../coaches/requests';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';

interface EmptyMemberListProps {
  filter: MemberFilter;
  onClearFilter: () => void;
}

function describeEmptyResult({ query, coachId }: MemberFilter): string {
  if (query) return 'Try another spelling, or fewer filters.';
  return coachId ? 'This coach has no clients yet.' : 'Nobody has this status.';
}

export function EmptyMemberList({ filter, onClearFilter }: EmptyMemberListProps): ReactNode {
  const hasNoCoaches = useHasNoCoaches();
  const { query, coachId, status } = filter;
  if (!query && !coachId && !status) {
    const nextStep = hasNoCoaches
      ? "Add a coach now, so she's ready for them."
      : 'Then you give each one a coach.';
    return (
      <EmptyState
        icon={UsersRound}
        title="No members yet"
        message={`They appear here as soon as they sign up in the app. ${nextStep}`}
      >
        {hasNoCoaches && <AddCoachButton />}
      </EmptyState>
    );
  }
  if (!query && !coachId && status === 'waiting')
    return (
      <EmptyState
        icon={Check}
        tone="nutrition"
        title="Nobody is waiting"
        message="New members appear here until you give them a coach."
      />
    );
  return (
    <EmptyState icon={SearchX} title="No members match" message={describeEmptyResult(filter)}>
      <Button onClick={onClearFilter}>Show all</Button>
    </EmptyState>
  );
}
