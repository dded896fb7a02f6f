import { getTrailingRange, type IsoDate, listDates } from '../common/dates';
import { floorToPercent } from '../common/numbers';
import { getHabitCreationDate, isHabitScheduled } from '../habits/schedule';
import type { Habit } from '../habits/schemas';
import { isPausedOn, type PausePeriod } from '../wellbeing/pauses';
import type { Adherence, AdherenceGrid, Completion, DayStatus } from './schemas';

export const ADHERENCE_DAY_COUNT = 7;

/** A day with several workouts shows the first of these statuses that one of them has. */
const STATUS_PRECEDENCE: readonly DayStatus[] = ['missed', 'due', 'done', 'paused'];

type HabitActivity = Pick<Habit, 'id' | 'title' | 'scheduleVersions'> & {
  doneDates: readonly IsoDate[];
};

/** Items outside the adherence range are ignored. */
export interface AdherenceInput {
  /** The date in the client's time zone. */
  today: IsoDate;
  /** The scheduled workouts, each on the date to which she moved it. */
  workouts: readonly { date: IsoDate; isDone: boolean }[];
  habits: readonly HabitActivity[];
  pauses: readonly PausePeriod[];
}

function listAdherenceDates(today: IsoDate): IsoDate[] {
  return listDates(getTrailingRange(today, ADHERENCE_DAY_COUNT));
}

function getItemStatus(
  { today, pauses }: AdherenceInput,
  date: IsoDate,
  isDone: boolean,
): DayStatus {
  if (isPausedOn(pauses, date)) return 'paused';
  if (isDone) return 'done';
  return date === today ? 'due' : 'missed';
}

function listWorkoutStatuses(input: AdherenceInput, date: IsoDate): DayStatus[] {
  return input.workouts
    .filter((workout) => workout.date === date)
    .map(({ isDone }) => getItemStatus(input, date, isDone));
}

function listHabitStatuses(
  input: AdherenceInput,
  habit: HabitActivity,
  dates: readonly IsoDate[],
): DayStatus[] {
  const creationDate = getHabitCreationDate(habit) ?? input.today;
  return dates.map((date) =>
    // The pauses are applied by `getItemStatus`, which distinguishes paused from unscheduled.
    date >= creationDate && isHabitScheduled(habit, date, [])
      ? getItemStatus(input, date, habit.doneDates.includes(date))
      : 'unscheduled',
  );
}

function countCompletion(statuses: readonly DayStatus[]): Completion {
  const doneCount = statuses.filter((status) => status === 'done').length;
  const missedCount = statuses.filter((status) => status === 'missed').length;
  return { doneCount, scheduledCount: doneCount + missedCount };
}

/** Covers `today` and the six days before it. Today's items count only once they are done. */
export function calculateAdherence(input: AdherenceInput): Adherence {
  const dates = listAdherenceDates(input.today);
  const workoutStatuses = dates.flatMap((date) => listWorkoutStatuses(input, date));
  const habitStatuses = input.habits.flatMap((habit) => listHabitStatuses(input, habit, dates));
  const { doneCount, scheduledCount } = countCompletion([...workoutStatuses, ...habitStatuses]);
  return {
    percent: scheduledCount === 0 ? null : floorToPercent(doneCount / scheduledCount),
    workouts: countCompletion(workoutStatuses),
    habits: countCompletion(habitStatuses),
  };
}

/** Returns the statuses behind `calculateAdherence`. Omits a habit with no scheduled day. */
export function buildAdherenceGrid(input: AdherenceInput): AdherenceGrid {
  const dates = listAdherenceDates(input.today);
  const workouts = dates.map((date) => {
    const statuses = listWorkoutStatuses(input, date);
    return STATUS_PRECEDENCE.find((status) => statuses.includes(status)) ?? 'unscheduled';
  });
  const habits = input.habits
    .map((habit) => ({
      id: habit.id,
      title: habit.title,
      statuses: listHabitStatuses(input, habit, dates),
    }))
    .filter(({ statuses }) => statuses.some((status) => status !== 'unscheduled'));
  return { dates, workouts, habits };
}
