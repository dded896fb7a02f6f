import * as z from 'zod';

import { createListSchema } from '@core/common/api';
import { dateSchema, describeRule } from '@core/common/fields';
import { COLLECTION_NAMES } from '@core/sync/collections';
import {
  changeSchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@core/sync/protocol';

import { memberParamsSchema } from '../coaching/memberAccess';
import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { readVisibleRecords, saveClientRecords } from './memberRecords';
import { pullChanges, pullCursorSchema } from './pullChanges';
import { pushOptimistically } from './pushMutations';

const recordFilterSchema = z
  .object({
    from: dateSchema.default('1900-01-01'),
    to: dateSchema.default('2999-12-31'),
    collections: z
      .string()
      .default(COLLECTION_NAMES.join())
      .describe('Comma-separated')
      .transform((names) => names.split(','))
      .pipe(z.array(z.enum(COLLECTION_NAMES))),
  })
  .refine(
    ({ from, to }) => from <= to,
    describeRule('to', 'end_before_start', 'must not precede from'),
  );

export function registerSyncRoutes(app: App, context: ServerContext): void {
  app.post(
    '/sync/push',
    {
      config: { access: ['member', 'watch'] },
      schema: {
        summary: "Apply the caller's mutations",
        body: pushRequestSchema,
        response: { 200: pushResponseSchema },
      },
    },
    async ({ principal, body }) => ({
      results: await pushOptimistically(context, principal, body.mutations),
    }),
  );

  app.get(
    '/sync/pull',
    {
      config: { access: ['member'] },
      schema: {
        summary: 'Read the changes after a cursor',
        querystring: z.object({ cursor: pullCursorSchema }),
        response: { 200: pullResponseSchema },
      },
    },
    ({ principal, query }) => pullChanges(context.database, principal, query.cursor),
  );

  app.get(
    '/members/:memberId/records',
    {
      config: { access: ['member', 'coach'] },
      schema: {
        summary: "Read a member's visible records",
        params: memberParamsSchema,
        querystring: recordFilterSchema,
        response: { 200: createListSchema(changeSchema) },
      },
    },
    async ({ principal, params, query }) => ({
      items: await readVisibleRecords(context, principal, params.memberId, query),
    }),
  );

  app.patch(
    '/members/:memberId/records',
    {
      config: { access: ['coach'] },
      schema: {
        summary: "Save a client's habits, goals or nutrition targets",
        params: memberParamsSchema,
        body: pushRequestSchema,
        response: { 200: pushResponseSchema },
      },
    },
    async ({ principal, params, body }) => ({
      results: await saveClientRecords(context, principal, params.memberId, body.mutations),
    }),
  );
}
