import * as z from 'zod';

import { dateSchema, uuidSchema } from '../common/fields';
import { pauseInputSchema } from '../wellbeing/schemas';

/** In descending priority. */
export const ATTENTION_REASONS = [
  'reportedPain',
  'awaitingReply',
  'inactive',
  'unreadCheckIn',
  'lowAdherence',
  'noPlan',
  'planEnding',
] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

const completionSchema = z.object({ doneCount: z.int(), scheduledCount: z.int() });
export type Completion = z.infer<typeof completionSchema>;

const adherenceSchema = z.object({
  /** Rounded down. Null when nothing was scheduled. */
  percent: z.int().nullable(),
  workouts: completionSchema,
  habits: completionSchema,
});
export type Adherence = z.infer<typeof adherenceSchema>;

/** `due` is an item of today that is not done yet. Only `done` and `missed` count. */
const dayStatusSchema = z.enum(['done', 'missed', 'due', 'paused', 'unscheduled']);
export type DayStatus = z.infer<typeof dayStatusSchema>;

/** Each status list has one entry per date in `dates`. */
const adherenceGridSchema = z.object({
  dates: z.array(dateSchema),
  workouts: z.array(dayStatusSchema),
  habits: z.array(
    z.object({ id: z.string(), title: z.string(), statuses: z.array(dayStatusSchema) }),
  ),
});
export type AdherenceGrid = z.infer<typeof adherenceGridSchema>;

/** Every date is in the client's time zone. */
export const clientSummarySchema = z.object({
  id: uuidSchema,
  name: z.string(),
  today: dateSchema,
  coachAssignedDate: dateSchema,
  lastLogDate: dateSchema.nullable(),
  unreadCount: z.int(),
  /** The three plan fields are null without a current or upcoming plan. */
  planTitle: z.string().nullable(),
  planStartDate: dateSchema.nullable(),
  planEndDate: z.iso.date().nullable(),
  /** The current or next pause. */
  pause: pauseInputSchema.nullable(),
  isPaused: z.boolean(),
  adherence: adherenceSchema,
  attentionReasons: z.array(z.enum(ATTENTION_REASONS)),
});
export type ClientSummary = z.infer<typeof clientSummarySchema>;

export const clientDetailSchema = clientSummarySchema.extend({
  adherenceGrid: adherenceGridSchema,
  /** The workout log behind the reason `reportedPain`. */
  painLogId: z.string().nullable(),
});
export type ClientDetail = z.infer<typeof clientDetailSchema>;
