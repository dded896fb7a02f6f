import type { ReactNode } from 'react';

import { compareStrings } from '@core/common/dates';
import type { PlanAssignment } from '@core/training/schemas';

import { t } from '@/i18n';
import { formatShortDate } from '@/lib/formatDate';

import { ListCard } from '../../Card';
import { ListRow } from '../../ListRow';
import { Section } from '../../Section';
import { Tag } from '../../Tag';

function EarlierAssignmentRow({ assignment }: { assignment: PlanAssignment }): ReactNode {
  const isCompleted = assignment.status === 'completed';
  return (
    <ListRow
      title={assignment.title}
      subtitle={t('plans.client.lengthFromDate', {
        count: assignment.weeks,
        date: formatShortDate(assignment.startDate),
      })}
      accessory={
        <Tag
          tone={isCompleted ? 'nutrition' : 'neutral'}
          label={t(isCompleted ? 'plans.client.completed' : 'plans.client.cancelled')}
        />
      }
    />
  );
}

export function EarlierAssignments({
  assignments,
}: {
  assignments: readonly PlanAssignment[];
}): ReactNode {
  if (assignments.length === 0) return null;
  const latestFirst = [...assignments].sort((left, right) =>
    compareStrings(right.updatedAt, left.updatedAt),
  );
  return (
    <Section title={t('plans.client.earlierPlans')}>
      <ListCard>
        {latestFirst.map((assignment) => (
          <EarlierAssignmentRow key={assignment.id} assignment={assignment} />
        ))}
      </ListCard>
    </Section>
  );
}
