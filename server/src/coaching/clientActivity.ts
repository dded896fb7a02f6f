import { ADHERENCE_DAY_COUNT } from '@core/coaching/adherence';
import { PAIN_LOOKBACK_DAY_COUNT } from '@core/coaching/attention';
import type { ClientActivity } from '@core/coaching/summarizeClient';
import { addDays, getUtcDate } from '@core/common/dates';

import { getDateInTimezone } from '../accounts/timezones';
import type { Queryable } from '../db/database';

// Each subquery reads the dates from $2 to $3, or the last entry of an index, for one `client`.
// The cost therefore does not depend on the length of her history.

const WORKOUTS_SQL = `
  select coalesce(json_agg(json_build_object('date', workout.date, 'isDone', (
    select count(*) > 0 from workout_logs
    where member_id = client.id and workout_id = workout.id and deleted_at is null))), '[]')
  from (
    select id, date from scheduled_workouts scheduled
    where member_id = client.id and date between $2 and $3 and deleted_at is null and (
      select moved_to_date from workout_overrides
      where member_id = client.id and id = scheduled.id and deleted_at is null) is null
    union all
    select id, moved_to_date from workout_overrides override
    where member_id = client.id and moved_to_date between $2 and $3 and deleted_at is null and (
      select deleted_at from scheduled_workouts
      where member_id = client.id and id = override.id) is null
  ) workout`;

const HABITS_SQL = `
  select coalesce(json_agg(json_build_object(
    'id', id, 'title', title, 'scheduleVersions', schedule_versions,
    'doneDates', array(
      select date from habit_checks
      where member_id = client.id and habit_id = habits.id and date between $2 and $3
        and done and deleted_at is null)
  ) order by title, id), '[]')
  from habits where member_id = client.id and deleted_at is null`;

const PAUSES_SQL = `
  select coalesce(json_agg(
    json_build_object('startDate', start_date, 'endDate', end_date, 'reason', reason)), '[]')
  from pauses
  where member_id = client.id and deleted_at is null and (end_date is null or end_date >= $2)`;

const ASSIGNMENT_SQL = `
  select json_build_object('title', title, 'startDate', start_date, 'weeks', weeks)
  from plan_assignments where member_id = client.id and status = 'active' and deleted_at is null
  limit 1`;

/** Has no fixed date range, so that a log that syncs late is listed. It reads a partial index. */
const UNREAD_PAIN_LOG_SQL = `
  select id from workout_logs log
  where member_id = client.id and has_reported_pain and deleted_at is null
    and date >= coalesce(client.coach_assigned_at, client.created_at)::date - ${PAIN_LOOKBACK_DAY_COUNT}
    and updated_at is distinct from (
      select log_updated_at from pain_report_reads
      where member_id = client.id and log_id = log.id and coach_id = $1)
  order by date desc limit 1`;

const UNREAD_CHECK_IN_SQL = `
  select updated_at is distinct from (
    select check_in_updated_at from check_in_reads where member_id = client.id and coach_id = $1)
  from check_ins where member_id = client.id and deleted_at is null
  order by date desc, updated_at desc limit 1`;

/** Cycle entries and progress photos are private, so their dates must not contribute. */
const LAST_LOG_DATE_SQL = `greatest(
  ${buildLatestDateSql('workout_logs', 'not is_hidden')},
  ${buildLatestDateSql('meal_entries', 'not is_hidden')},
  ${buildLatestDateSql('measurements', 'not is_hidden')},
  ${buildLatestDateSql('habit_checks', 'done')},
  ${buildLatestDateSql('check_ins')})`;

const CLIENT_ACTIVITY_QUERY = {
  name: 'select_client_activity',
  text: `
    select client.id, client.name, client.timezone,
      ${buildEpochMsSql('coalesce(client.coach_assigned_at, client.created_at)')} as "coachAssignedAtMs",
      ${LAST_LOG_DATE_SQL}::text as "lastLogDate",
      (${WORKOUTS_SQL}) as workouts,
      (${HABITS_SQL}) as habits,
      (${PAUSES_SQL}) as pauses,
      (${ASSIGNMENT_SQL}) as "activeAssignment",
      (${UNREAD_PAIN_LOG_SQL}) as "painLogId",
      coalesce((${UNREAD_CHECK_IN_SQL}), false) as "hasUnreadCheckIn",
      coalesce(thread.unread_coach, 0) as "unreadCount",
      case when thread.last_sender_id = client.id
        then ${buildEpochMsSql('thread.last_message_at')} end as "unansweredMessageAtMs"
    from users client
    left join chat_threads thread on thread.member_id = client.id and thread.coach_id = $1
    where client.coach_id = $1 and client.deleted_at is null
      and ($4::uuid is null or client.id = $4)`,
};

type ClientActivityRow = Omit<ClientActivity, 'today' | 'coachAssignedDate'> & {
  timezone: string;
  coachAssignedAtMs: number;
};

function buildEpochMsSql(timestampSql: string): string {
  return `(extract(epoch from ${timestampSql}) * 1000)::float8`;
}

function buildLatestDateSql(tableName: string, condition: string = 'true'): string {
  return `(
    select date from ${tableName} where member_id = client.id and deleted_at is null and ${condition}
    order by date desc limit 1)`;
}

/** Reads all clients of `coachId`, or only `memberId`, in one statement. */
export async function readClientActivity(
  database: Queryable,
  { coachId, memberId }: { coachId: string; memberId?: string },
  nowMs: number,
): Promise<ClientActivity[]> {
  // A local date is within one day of the UTC date, so this range covers every time zone.
  const utcDate = getUtcDate(nowMs);
  const { rows } = await database.$client.query<ClientActivityRow>({
    ...CLIENT_ACTIVITY_QUERY,
    values: [coachId, addDays(utcDate, -ADHERENCE_DAY_COUNT), addDays(utcDate, 1), memberId],
  });
  return rows.map(({ timezone, coachAssignedAtMs, ...activity }) => ({
    ...activity,
    today: getDateInTimezone(timezone, nowMs),
    coachAssignedDate: getDateInTimezone(timezone, coachAssignedAtMs),
  }));
}
