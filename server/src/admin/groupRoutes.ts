import * as z from 'zod';

import { adminGroupSchema, groupUpdateSchema, newGroupSchema } from '@core/admin/community';
import { createListSchema } from '@core/common/api';
import { uuidSchema } from '@core/common/fields';

import { groupParamsSchema } from '../community/routeParams';
import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { ADMIN_ONLY, EMPTY_RESPONSE } from '../http/routeOptions';
import { createGroup, deleteGroup, listGroups, updateGroup } from './groups';

export function registerGroupRoutes(app: App, context: ServerContext): void {
  app.get(
    '/admin/groups',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: 'List the open and closed groups, without their posts',
        response: { 200: createListSchema(adminGroupSchema) },
      },
    },
    async () => ({ items: await listGroups(context.database) }),
  );

  app.post(
    '/admin/groups',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: 'Create a group for a coach',
        body: newGroupSchema,
        response: { 200: z.object({ groupId: uuidSchema }) },
      },
    },
    async ({ body }) => ({ groupId: await createGroup(context, body) }),
  );

  app.put(
    '/admin/groups/:groupId',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: "Change a group's name, description, illustration or coach",
        params: groupParamsSchema,
        body: groupUpdateSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ params, body }) => {
      await updateGroup(context, params.groupId, body);
      return {};
    },
  );

  app.delete(
    '/admin/groups/:groupId',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: 'Delete a group with its posts and comments',
        params: groupParamsSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ params }) => {
      await deleteGroup(context, params.groupId);
      return {};
    },
  );
}
