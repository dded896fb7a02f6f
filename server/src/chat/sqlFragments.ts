import { buildIsoTimestampSql } from '../db/isoTimestampSql';

/**
 * Builds a `from` and `where` clause for the threads that the user `userIdSql` may read. Each
 * statement embeds it, so a former coach loses access as soon as the reassignment commits.
 */
export function buildAccessibleThreadsSql(userIdSql: string): string {
  return `
    chat_threads threads
    join users members on members.id = threads.member_id
    join users coaches on coaches.id = threads.coach_id
    where members.deleted_at is null and coaches.deleted_at is null
      and (threads.member_id = ${userIdSql}
        or (threads.coach_id = ${userIdSql} and members.coach_id = ${userIdSql}))`;
}

export const ACCESSIBLE_THREADS_SQL = buildAccessibleThreadsSql('$1');

/** Requires `ACCESSIBLE_THREADS_SQL`. */
export const IS_READ_ONLY_SQL = '(members.coach_id is distinct from threads.coach_id)';

/** The fields of a `ThreadStatus`, from a relation named `threads`. */
export const THREAD_STATUS_SQL = `
  threads.id, threads.member_id as "memberId", threads.coach_id as "coachId", threads.version,
  unread_member as "unreadMember", unread_coach as "unreadCoach",
  member_delivered_sequence as "memberDeliveredSequence",
  member_read_sequence as "memberReadSequence",
  coach_delivered_sequence as "coachDeliveredSequence",
  coach_read_sequence as "coachReadSequence"`;

/** Builds a subquery for a `WorkoutSummarySource`. Both parameters are constant SQL expressions. */
export function buildWorkoutSql(memberIdSql: string, workoutLogIdSql: string): string {
  return `(
    select json_build_object(
      'date', logs.date, 'title', logs.title, 'durationMin', logs.duration_min, 'sets', logs.sets,
      'bestExerciseIds', array(
        select ref_id from badges
        where badges.member_id = logs.member_id and badges.id = any(array(
          select 'pb:' || logs.id || ':' || (logged_set ->> 'exerciseId')
          from json_array_elements(logs.sets) logged_set))))
    from workout_logs logs
    where logs.member_id = ${memberIdSql} and logs.id = ${workoutLogIdSql}
      and logs.deleted_at is null and not logs.is_hidden)`;
}

/** Builds the fields of a `MessageRow`, from a relation named `messages`. */
export function buildMessageSql(memberIdSql: string): string {
  return `
    messages.id, sequence, sender_id as "senderId",
    client_id as "clientId", text, image_path as "imagePath", workout_log_id as "workoutLogId",
    ${buildIsoTimestampSql('sent_at')} as "sentAt",
    case when workout_log_id is not null
      then ${buildWorkoutSql(memberIdSql, 'messages.workout_log_id')} end as workout`;
}
