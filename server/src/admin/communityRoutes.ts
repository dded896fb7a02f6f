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

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { listReports, setReportResolved } from './coachReports';
import { createGroup, deleteGroup, listGroups, updateGroup } from './groups';
import { config, emptyResponse } from './routeOptions';

const groupParamsSchema = z.object({ groupId: uuidSchema });

export function registerGroupRoutes(app: App, context: ServerContext): void {
  app.get(
    '/admin/groups',
    {
      config,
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
      config,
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
      config,
      schema: {
        summary: "Change a group's name, description or coach",
        params: groupParamsSchema,
        body: groupUpdateSchema,
        response: emptyResponse,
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
      config,
      schema: {
        summary: 'Delete a group with its posts and comments',
        params: groupParamsSchema,
        response: emptyResponse,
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
      config,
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
      config,
      schema: {
        summary: 'Resolve or reopen a report about a coach',
        params: z.object({ reportId: uuidSchema }),
        body: z.object({ isResolved: z.boolean() }),
        response: emptyResponse,
      },
    },
    async ({ params, body }) => {
      await setReportResolved(database, params.reportId, body.isResolved);
      return {};
    },
  );
}
