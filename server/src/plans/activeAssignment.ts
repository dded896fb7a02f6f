import type { IsoDate } from '@core/common/dates';
import type { AssignmentState } from '@core/plans/assignments';
import { RecordSet } from '@core/sync/RecordSet';

import type { MemberTransaction } from '../sync/memberTransaction';
import { listRecords, readChanges, type RecordSelection, selectIds } from '../sync/recordQueries';

const WORKOUT_IDS_QUERY = `
  select id from scheduled_workouts where member_id = $1 and (assignment_id = ? or date >= ?)
  union all
  select id from workout_overrides where member_id = $1 and moved_to_date >= ?`;

function selectSchedule(assignmentId: string, today: IsoDate): RecordSelection[] {
  const values = [assignmentId, today, today];
  return [
    selectIds('planAssignments', [assignmentId]),
    { collection: 'scheduledWorkouts', condition: `id in (${WORKOUT_IDS_QUERY})`, values },
    { collection: 'workoutOverrides', condition: `id in (${WORKOUT_IDS_QUERY})`, values },
    { collection: 'workoutLogs', condition: `workout_id in (${WORKOUT_IDS_QUERY})`, values },
  ];
}

export async function readActiveAssignment({
  database,
  member,
  today,
}: MemberTransaction): Promise<AssignmentState | null> {
  const assignments = await listRecords(database, member.id, 'planAssignments');
  const assignment = assignments.find(({ status }) => status === 'active');
  if (!assignment) return null;
  const records = new RecordSet(
    await readChanges(database, member.id, selectSchedule(assignment.id, today)),
  );
  return { assignment, records, today, timestamp: new Date().toISOString() };
}
