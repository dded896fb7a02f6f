import * as z from 'zod';

import { adminCoachSchema, newCoachSchema } from '@core/admin/accounts';
import { createListSchema } from '@core/common/api';
import { uuidSchema } from '@core/common/fields';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { ADMIN_ONLY, EMPTY_RESPONSE } from '../http/routeOptions';
import {
  createCoach,
  listCoaches,
  resendInvitation,
  setCoachActive,
  transferClients,
} from './coaches';

const coachParamsSchema = z.object({ coachId: uuidSchema });

export function registerCoachRoutes(app: App, context: ServerContext): void {
  app.get(
    '/admin/coaches',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: 'List the coaches with their client counts',
        response: { 200: createListSchema(adminCoachSchema) },
      },
    },
    async () => ({ items: await listCoaches(context.database) }),
  );

  app.post(
    '/admin/coaches',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: 'Create a coach and email her an invitation',
        body: newCoachSchema,
        response: { 200: z.object({ coach: adminCoachSchema }) },
      },
    },
    async ({ body }) => ({ coach: await createCoach(context, body) }),
  );

  app.post(
    '/admin/coaches/:coachId/invitations',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: "Send a coach's invitation again",
        params: coachParamsSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ params }) => {
      await resendInvitation(context, params.coachId);
      return {};
    },
  );

  app.post(
    '/admin/coaches/:coachId/client-transfers',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: "Move all of a coach's clients to another coach, or unassign them",
        params: coachParamsSchema,
        body: z.object({ targetCoachId: uuidSchema.nullable() }),
        response: { 200: z.object({ movedCount: z.int() }) },
      },
    },
    async ({ params, body }) => ({
      movedCount: await transferClients(context, params.coachId, body.targetCoachId),
    }),
  );

  app.put(
    '/admin/coaches/:coachId/activation',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: 'Deactivate a coach who has no clients, or restore one',
        params: coachParamsSchema,
        body: z.object({ isActive: z.boolean() }),
        response: EMPTY_RESPONSE,
      },
    },
    async ({ params, body }) => {
      await setCoachActive(context, params.coachId, body.isActive);
      return {};
    },
  );
}
