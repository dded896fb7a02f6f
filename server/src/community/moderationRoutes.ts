import { createListSchema } from '@core/common/api';
import {
  coachReportInputSchema,
  moderationItemSchema,
  publicProfileSchema,
} from '@core/community/schemas';

import { memberParamsSchema } from '../coaching/memberAccess';
import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { COACH_ONLY, EMPTY_RESPONSE, MEMBER_ONLY } from '../http/routeOptions';
import { blockMember, listBlockedMembers, unblockMember } from './blocks';
import { listModerationItems } from './moderationQueue';
import { reportCoach } from './reportCoach';

export function registerModerationRoutes(app: App, context: ServerContext): void {
  app.get(
    '/moderation',
    {
      config: COACH_ONLY,
      schema: {
        summary: 'List the reported posts and comments that the caller can review',
        response: { 200: createListSchema(moderationItemSchema) },
      },
    },
    async ({ principal }) => ({ items: await listModerationItems(context.database, principal) }),
  );

  app.post(
    '/coach-reports',
    {
      config: MEMBER_ONLY,
      schema: {
        summary: "Report the caller's current or former coach to the admins",
        body: coachReportInputSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ principal, body }) => {
      await reportCoach(context, principal, body);
      return {};
    },
  );
}

export function registerBlockRoutes(app: App, { database }: ServerContext): void {
  app.get(
    '/blocks',
    {
      config: MEMBER_ONLY,
      schema: {
        summary: 'List the members whom the caller has blocked',
        response: { 200: createListSchema(publicProfileSchema) },
      },
    },
    async ({ principal }) => ({ items: await listBlockedMembers(database, principal.userId) }),
  );

  app.put(
    '/blocks/:memberId',
    {
      config: MEMBER_ONLY,
      schema: { summary: 'Block a member', params: memberParamsSchema, response: EMPTY_RESPONSE },
    },
    async ({ principal, params }) => {
      await blockMember(database, principal.userId, params.memberId);
      return {};
    },
  );

  app.delete(
    '/blocks/:memberId',
    {
      config: MEMBER_ONLY,
      schema: { summary: 'Unblock a member', params: memberParamsSchema, response: EMPTY_RESPONSE },
    },
    async ({ principal, params }) => {
      await unblockMember(database, principal.userId, params.memberId);
      return {};
    },
  );
}
