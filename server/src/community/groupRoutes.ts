import * as z from 'zod';

import { createListSchema } from '@core/common/api';
import { groupInputSchema, groupSchema, publicProfileSchema } from '@core/community/schemas';

import { memberParamsSchema } from '../coaching/memberAccess';
import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { COACH_ONLY, EMPTY_RESPONSE, MEMBER_OR_COACH } from '../http/routeOptions';
import { listGroups } from './groupQueries';
import {
  addGroupMember,
  createGroup,
  deleteMembership,
  joinGroup,
  listGroupMembers,
  removeGroupMember,
} from './memberships';
import { groupParamsSchema } from './routeParams';

const groupMemberParamsSchema = groupParamsSchema.extend(memberParamsSchema.shape);

export function registerGroupRoutes(app: App, context: ServerContext): void {
  const { database } = context;
  app.get(
    '/groups',
    {
      config: MEMBER_OR_COACH,
      schema: {
        summary: "List the open groups and the caller's closed groups",
        response: { 200: createListSchema(groupSchema) },
      },
    },
    async ({ principal }) => ({ items: await listGroups(database, principal) }),
  );

  app.post(
    '/groups',
    {
      config: COACH_ONLY,
      schema: {
        summary: 'Create a group',
        body: groupInputSchema,
        response: { 200: z.object({ group: groupSchema }) },
      },
    },
    async ({ principal, body }) => ({ group: await createGroup(database, principal, body) }),
  );

  app.put(
    '/groups/:groupId/membership',
    {
      config: MEMBER_OR_COACH,
      schema: {
        summary: 'Join a group and accept the community rules',
        params: groupParamsSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ principal, params }) => {
      await joinGroup(database, principal, params.groupId);
      return {};
    },
  );

  app.delete(
    '/groups/:groupId/membership',
    {
      config: MEMBER_OR_COACH,
      schema: { summary: 'Leave a group', params: groupParamsSchema, response: EMPTY_RESPONSE },
    },
    async ({ principal, params }) => {
      await deleteMembership(context, { groupId: params.groupId, memberId: principal.userId });
      return {};
    },
  );
}

export function registerGroupMemberRoutes(app: App, context: ServerContext): void {
  app.get(
    '/groups/:groupId/members',
    {
      config: COACH_ONLY,
      schema: {
        summary: "List a closed group's members",
        params: groupParamsSchema,
        response: { 200: createListSchema(publicProfileSchema) },
      },
    },
    async ({ principal, params }) => ({
      items: await listGroupMembers(context.database, principal, params.groupId),
    }),
  );

  app.put(
    '/groups/:groupId/members/:memberId',
    {
      config: COACH_ONLY,
      schema: {
        summary: "Add one of the caller's clients to a closed group",
        params: groupMemberParamsSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ principal, params }) => {
      await addGroupMember(context, principal, params);
      return {};
    },
  );

  app.delete(
    '/groups/:groupId/members/:memberId',
    {
      config: COACH_ONLY,
      schema: {
        summary: 'Remove a member from a closed group',
        params: groupMemberParamsSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ principal, params }) => {
      await removeGroupMember(context, principal, params);
      return {};
    },
  );
}
