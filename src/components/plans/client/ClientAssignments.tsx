import type { ReactNode } from 'react';

import { getFirstName } from '@core/accounts/profile';
import type { ClientSummary } from '@core/coaching/schemas';
import { compareStrings } from '@core/common/dates';
import type { RecordReader } from '@core/sync/RecordSet';
import type { PlanAssignment } from '@core/training/schemas';

import { t } from '@/i18n';
import { formatShortDate } from '@/lib/formatDate';

import { ListCard } from '../../Card';
import { IllustratedCard } from '../../IllustratedCard';
import { ListRow } from '../../ListRow';
import { Section } from '../../Section';
import { Tag } from '../../Tag';
import { ActiveAssignment } from './ActiveAssignment';

function EarlierAssignmentRow({ assignment }: { assignment: PlanAssignment }): ReactNode {
  const isCompleted = assignment.status === 'completed';
  return (
    <ListRow
      title={assignment.title}
      subtitle={t('plans.client.lengthFromDate', {
        count: assignment.weeks,
        date: formatShortDate(assignment.startDate),
      })}
      trailing={
        <Tag
          tone={isCompleted ? 'nutrition' : 'neutral'}
          label={t(isCompleted ? 'plans.client.completed' : 'plans.client.cancelled')}
        />
      }
    />
  );
}

export function ClientAssignments({
  client,
  records,
}: {
  client: ClientSummary;
  records: RecordReader;
}): ReactNode {
  const assignments = records.list('planAssignments');
  const activeAssignment = assignments.find(({ status }) => status === 'active');
  const earlierAssignments = assignments
    .filter((assignment) => assignment !== activeAssignment)
    .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt));

  return (
    <>
      {activeAssignment ? (
        <ActiveAssignment key={activeAssignment.id} client={client} assignment={activeAssignment} />
      ) : (
        <IllustratedCard
          illustration="squat"
          title={t('plans.client.emptyTitle')}
          message={t('plans.client.emptyMessage', { name: getFirstName(client.name) })}
        />
      )}
      {earlierAssignments.length > 0 && (
        <Section title={t('plans.client.earlierPlans')}>
          <ListCard>
            {earlierAssignments.map((assignment) => (
              <EarlierAssignmentRow key={assignment.id} assignment={assignment} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
