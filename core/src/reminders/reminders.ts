import type { User } from '../accounts/schemas';
import {
  addDays,
  compareStrings,
  type DateRange,
  getIsoWeekday,
  type IsoDate,
  listDates,
  MINUTE_MS,
} from '../common/dates';
import { listDistinctMeasurements } from '../devices/distinctMeasurements';
import { isHabitScheduled } from '../habits/schedule';
import { isHabitDone } from '../habits/streaks';
import type { RecordReader } from '../sync/RecordSet';
import { readSchedule } from '../training/readSchedule';
import { isPausedOn } from '../wellbeing/pauses';

const HORIZON_DAY_COUNT = 60;
const DEFAULT_WORKOUT_LEAD_MIN = 30;

/** `YYYY-MM-DDTHH:mm` on the member's clock, wherever she is. */
export type LocalDateTime = string;

export interface Reminder {
  id: string;
  kind: 'workout' | 'habit' | 'measure';
  /** The id of the scheduled workout or the habit. Empty for a measurement reminder. */
  refId: string;
  /** The title of the workout or the habit. Empty for a measurement reminder. */
  title: string;
  /** The date of the item. A workout just after midnight is announced on the day before. */
  date: IsoDate;
  fireAt: LocalDateTime;
}

type ReminderPreferences = Pick<
  User,
  | 'preferredWorkoutTime'
  | 'workoutReminderTime'
  | 'isWorkoutReminderEnabled'
  | 'measurementReminderTime'
  | 'measurementReminderWeekday'
>;

function createReminder(fields: Omit<Reminder, 'id'>): Reminder {
  return { id: `${fields.kind}:${fields.refId}:${fields.date}`, ...fields };
}

export function getTimeOfDay(dateTime: LocalDateTime): string {
  return dateTime.slice(11);
}

export function getWorkoutFireTime(
  { preferredWorkoutTime, workoutReminderTime }: ReminderPreferences,
  date: IsoDate,
): LocalDateTime {
  if (workoutReminderTime) return `${date}T${workoutReminderTime}`;
  const workoutMs = Date.parse(`${date}T${preferredWorkoutTime}:00Z`);
  return new Date(workoutMs - DEFAULT_WORKOUT_LEAD_MIN * MINUTE_MS).toISOString().slice(0, 16);
}

function listWorkoutReminders(
  records: RecordReader,
  preferences: ReminderPreferences,
  range: DateRange,
): Reminder[] {
  if (!preferences.isWorkoutReminderEnabled) return [];
  return readSchedule(records, range, range.from)
    .filter(({ status }) => status === 'today' || status === 'upcoming')
    .map(({ workout, date }) =>
      createReminder({
        kind: 'workout',
        refId: workout.id,
        title: workout.title,
        date,
        fireAt: getWorkoutFireTime(preferences, date),
      }),
    );
}

function listHabitReminders(records: RecordReader, dates: readonly IsoDate[]): Reminder[] {
  const pauses = records.list('pauses');
  return records
    .list('habits')
    .filter((habit) => habit.active && habit.reminderTime !== null)
    .flatMap((habit) =>
      dates
        .filter(
          (date) => isHabitScheduled(habit, date, pauses) && !isHabitDone(records, habit.id, date),
        )
        .map((date) =>
          createReminder({
            kind: 'habit',
            refId: habit.id,
            title: habit.title,
            date,
            fireAt: `${date}T${habit.reminderTime}`,
          }),
        ),
    );
}

function listMeasurementReminders(
  records: RecordReader,
  { measurementReminderTime, measurementReminderWeekday }: ReminderPreferences,
  dates: readonly IsoDate[],
): Reminder[] {
  if (!measurementReminderTime) return [];
  return dates
    .filter(
      (date) =>
        getIsoWeekday(date) === measurementReminderWeekday &&
        !isPausedOn(records.list('pauses'), date),
    )
    .filter(
      (date) =>
        listDistinctMeasurements(records.listInRange('measurements', { from: date, to: date }))
          .length === 0,
    )
    .map((date) =>
      createReminder({
        kind: 'measure',
        refId: '',
        title: '',
        date,
        fireAt: `${date}T${measurementReminderTime}`,
      }),
    );
}

/** Returns the reminders of the unfinished items from `today` on, earliest first. */
export function listReminders(
  records: RecordReader,
  preferences: ReminderPreferences,
  today: IsoDate,
): Reminder[] {
  const range = { from: today, to: addDays(today, HORIZON_DAY_COUNT) };
  const dates = listDates(range);
  return [
    ...listWorkoutReminders(records, preferences, range),
    ...listHabitReminders(records, dates),
    ...listMeasurementReminders(records, preferences, dates),
  ].sort((left, right) => compareStrings(left.fireAt, right.fireAt));
}
