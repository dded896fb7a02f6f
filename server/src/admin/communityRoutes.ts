import * as z from 'zod';

import {
  adminGroupSchema,
  coachReportSchema,
  groupUpdateSchema,
  newGroupSchema,
  reportFilterSchema,
} from '@core/admin/community';
import { createPageSchema } from '@core/admin/paging';
import { createListSchema } from '@core/common/api';
import { uuidSchema } from '@core/common/fields';

import { groupParamsSchema } from '../community/routeOptions';
import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { listReports, setReportResolved } from './coachReports';
import { createGroup, deleteGroup, listGroups, updateGroup } from './groups';
import { ADMIN_ONLY, EMPTY_RESPONSE } from './routeOptions';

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

export function registerReportRoutes(app: App, { database }: ServerContext): void {
  app.get(
    '/admin/coach-reports',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: "List members' reports about coaches",
        querystring: reportFilterSchema,
        response: { 200: createPageSchema(coachReportSchema) },
      },
    },
    ({ query }) => listReports(database, query),
  );

  app.put(
    '/admin/coach-reports/:reportId/resolution',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: 'Resolve or reopen a report about a coach',
        params: z.object({ reportId: uuidSchema }),
        body: z.object({ isResolved: z.boolean() }),
        response: EMPTY_RESPONSE,
      },
    },
    async ({ params, body }) => {
      await setReportResolved(database, params.reportId, body.isResolved);
      return {};
    },
  );
}
