import * as z from 'zod';

import { countDaysBetween, DAY_MS } from '../../common/dates';
import { createTextSchema } from '../../common/fields';
import { MAX_TITLE_LENGTH, type WorkoutLog, workoutLogSchema } from '../schemas';

const { date, durationMin, rpe, note, hasReportedPain } = workoutLogSchema.shape;

/** The form that finishes or edits a workout. A blank title or note is stored as null. */
export const workoutDetailsSchema = z.object({
  title: createTextSchema(0, MAX_TITLE_LENGTH).nullable(),
  date,
  durationMin,
  rpe: rpe.unwrap(),
  note: note.unwrap(),
  hasReportedPain: hasReportedPain.unwrap(),
});
export type WorkoutDetails = z.infer<typeof workoutDetailsSchema>;

/** Returns the log's fields for `details`. A changed date moves `startedAt` by the same days. */
export function convertDetails(
  details: WorkoutDetails,
  original: Pick<WorkoutLog, 'date' | 'startedAt'>,
): WorkoutDetails & Pick<WorkoutLog, 'startedAt'> {
  const offsetMs = countDaysBetween(original.date, details.date) * DAY_MS;
  const startedAt =
    original.startedAt && new Date(Date.parse(original.startedAt) + offsetMs).toISOString();
  return { ...details, title: details.title || null, note: details.note || null, startedAt };
}
