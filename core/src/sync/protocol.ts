import * as z from 'zod';

import { errorBodySchema } from '../common/api';
import { MINUTE_MS } from '../common/dates';
import { type Change, COLLECTION_NAMES } from './collections';

const MAX_PUSH_MUTATION_COUNT = 500;
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** The response header with the server's time in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** The envelope only. Each record is validated separately, so that it is rejected alone. */
const mutationSchema = z.object({ collection: z.string().max(100), record: z.looseObject({}) });
export type Mutation = z.infer<typeof mutationSchema>;

export const pushRequestSchema = z.object({
  mutations: z.array(mutationSchema).max(MAX_PUSH_MUTATION_COUNT),
});

const mutationResultSchema = z.object({
  id: z.string(),
  status: z.enum(['applied', 'superseded', 'rejected']),
  record: z.unknown().optional(),
  error: errorBodySchema.optional(),
});
export type MutationResult = z.infer<typeof mutationResultSchema>;

export const pushResponseSchema = z.object({ results: z.array(mutationResultSchema) });
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const changeSchema = z.object({ collection: z.enum(COLLECTION_NAMES), record: z.unknown() });

export const pullResponseSchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** True when the request's cursor predates a restored backup and the pull starts again. */
  isReset: z.boolean(),
  /** The approximate fraction of the member's history that `cursor` covers, from 0 to 1. */
  progress: z.number(),
});
export type PullResponse = Omit<z.infer<typeof pullResponseSchema>, 'changes'> & {
  changes: Change[];
};

/** Returns a stamp later than `previousUpdatedAt`, even if the writer's clock is behind. */
export function createUpdateStamp(nowMs: number, previousUpdatedAt?: string): string {
  const earliestMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}
