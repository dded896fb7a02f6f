import type { ReactNode } from 'react';

import { getFirstName } from '@core/accounts/profile';
import type { ClientSummary } from '@core/coaching/schemas';
import { findActiveAssignment, readInterimSchedule } from '@core/plans/interimSchedule';
import type { RecordReader } from '@core/sync/RecordSet';
import { readCurrentPlan } from '@core/training/currentPlan';

import { useClientSchedule } from '@/hooks/plans/useClientSchedule';
import { t } from '@/i18n';

import { IllustratedCard } from '../../IllustratedCard';
import { QueryView } from '../../QueryView';
import { InterimSchedule } from '../InterimSchedule';
import { ActiveAssignment } from './ActiveAssignment';
import { ClientScheduleRow } from './ClientScheduleRow';
import { EarlierAssignments } from './EarlierAssignments';

interface ClientAssignmentsProps {
  client: ClientSummary;
  records: RecordReader;
}

function AssignmentSections({ client, records }: ClientAssignmentsProps): ReactNode {
  const { today } = client;
  const plan = readCurrentPlan(records, today);
  const interimEntries = readInterimSchedule(records, today);
  const interimAssignmentIds = interimEntries.map(({ workout }) => workout.assignmentId);
  const earlierAssignments = records
    .list('planAssignments')
    .filter(({ id, status }) => status !== 'active' && !interimAssignmentIds.includes(id));

  return (
    <>
      <InterimSchedule
        entries={interimEntries}
        renderEntry={(entry) => (
          <ClientScheduleRow key={entry.workout.id} entry={entry} records={records} today={today} />
        )}
      />
      {plan?.assignment.status === 'active' ? (
        <ActiveAssignment key={plan.assignment.id} client={client} plan={plan} records={records} />
      ) : (
        <IllustratedCard
          illustration="squat"
          title={t('plans.client.emptyTitle')}
          message={t('plans.client.emptyMessage', { name: getFirstName(client.name) })}
        />
      )}
      <EarlierAssignments assignments={earlierAssignments} />
    </>
  );
}

/** `records` needs only her assignments, whose active one bounds the schedule to read. */
export function ClientAssignments({ client, records }: ClientAssignmentsProps): ReactNode {
  const query = useClientSchedule(client, findActiveAssignment(records)?.startDate);
  return (
    <QueryView query={query}>
      {(scheduleRecords) => <AssignmentSections client={client} records={scheduleRecords} />}
    </QueryView>
  );
}
