import * as z from 'zod';

import { createTextSchema, describeRule, recordIdSchema, uuidSchema } from '../common/fields';
import { mediaPathSchema } from '../media/schemas';

export const MAX_MESSAGE_LENGTH = 4000;
export const MESSAGE_PAGE_SIZE = 30;

export type ChatRole = 'member' | 'coach';
export type ReceiptKind = 'delivered' | 'read';

export const sequenceSchema = z.int32().min(1);

export const workoutSummarySchema = z.object({
  date: z.string(),
  title: z.string().nullable(),
  durationMin: z.number(),
  /** The exercise of `personalBest`, otherwise the first exercise of the log. */
  exerciseId: z.string().nullable(),
  personalBest: z.object({ reps: z.number(), loadKg: z.number() }).nullable(),
});
export type WorkoutSummary = z.infer<typeof workoutSummarySchema>;

export const messageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  /** Counts from 1 within the thread, without gaps. */
  sequence: z.number(),
  senderId: z.string(),
  clientId: z.string(),
  text: z.string().nullable(),
  imagePath: z.string().nullable(),
  workoutLogId: z.string().nullable(),
  /** Null without `workoutLogId`, and once that log is deleted or hidden. */
  workout: workoutSummarySchema.nullable(),
  sentAt: z.string(),
  state: z.enum(['sent', 'delivered', 'read']),
});
export type Message = z.infer<typeof messageSchema>;

/** `queued` and `failed` exist only on the sender's phone. */
export type MessageState = Message['state'] | 'queued' | 'failed';

/** The counters of a thread. Of two copies, the one with the higher `version` is newer. */
const threadStatusSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  coachId: z.string(),
  version: z.number(),
  unreadMember: z.number(),
  unreadCoach: z.number(),
  memberDeliveredSequence: z.number(),
  memberReadSequence: z.number(),
  coachDeliveredSequence: z.number(),
  coachReadSequence: z.number(),
});
export type ThreadStatus = z.infer<typeof threadStatusSchema>;

export const threadSchema = threadStatusSchema.extend({
  memberName: z.string(),
  coachName: z.string(),
  /** True for a member's thread with a former coach. */
  isReadOnly: z.boolean(),
  lastMessage: messageSchema.nullable(),
});
export type Thread = z.infer<typeof threadSchema>;

export const threadReferenceSchema = z.object({ threadId: uuidSchema });
export type ThreadReference = z.infer<typeof threadReferenceSchema>;

export const sendRequestSchema = threadReferenceSchema
  .extend({
    /** Unique per sender and thread. A repeated value returns the stored message. */
    clientId: recordIdSchema,
    text: createTextSchema(0, MAX_MESSAGE_LENGTH).nullish(),
    imagePath: mediaPathSchema.nullish(),
    workoutLogId: recordIdSchema.nullish(),
  })
  .refine(
    ({ text, imagePath, workoutLogId }) => Boolean(text || imagePath || workoutLogId),
    describeRule('text', 'required', 'must not be blank without imagePath or workoutLogId'),
  );
export type SendRequest = z.infer<typeof sendRequestSchema>;

/** Covers the messages up to `sequence`, or all messages when it is omitted. */
export const receiptSchema = threadReferenceSchema.extend({ sequence: sequenceSchema.optional() });
export type Receipt = z.infer<typeof receiptSchema>;
