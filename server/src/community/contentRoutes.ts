import * as z from 'zod';

import { uuidSchema } from '@core/common/fields';
import { REVIEW_DECISIONS } from '@core/community/moderation';
import { type ContentType, reportInputSchema } from '@core/community/schemas';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { COACH_ONLY, EMPTY_RESPONSE, MEMBER_ONLY, MEMBER_OR_COACH } from '../http/routeOptions';
import { reportContent, reviewContent } from './reports';
import { postParamsSchema } from './routeParams';
import { deleteContent } from './writeContent';

const CONTENT_ROUTES: Record<ContentType, { url: string; params: z.ZodType<{ id: string }> }> = {
  post: {
    url: '/posts/:postId',
    params: postParamsSchema.transform(({ postId }) => ({ id: postId })),
  },
  comment: {
    url: '/comments/:commentId',
    params: z.object({ commentId: uuidSchema }).transform(({ commentId }) => ({ id: commentId })),
  },
};

/** Registers the routes that posts and comments have in common. */
export function registerContentRoutes(app: App, context: ServerContext, type: ContentType): void {
  const { url, params } = CONTENT_ROUTES[type];

  app.delete(
    url,
    {
      config: MEMBER_OR_COACH,
      schema: { summary: `Delete the caller's own ${type}`, params, response: EMPTY_RESPONSE },
    },
    async ({ principal, params: { id } }) => {
      await deleteContent(context, principal.userId, { type, id });
      return {};
    },
  );

  app.post(
    `${url}/reports`,
    {
      config: MEMBER_ONLY,
      schema: {
        summary: `Report a ${type} to its group's moderators`,
        params,
        body: reportInputSchema.nullish(),
        response: EMPTY_RESPONSE,
      },
    },
    async ({ principal, params: { id }, body }) => {
      await reportContent(context, principal, { type, id }, body?.reason || null);
      return {};
    },
  );

  app.put(
    `${url}/review`,
    {
      config: COACH_ONLY,
      schema: {
        summary: `Hide a ${type}, or dismiss its reports`,
        params,
        body: z.object({ decision: z.enum(REVIEW_DECISIONS) }),
        response: EMPTY_RESPONSE,
      },
    },
    async ({ principal, params: { id }, body }) => {
      await reviewContent(context, principal, { type, id }, body.decision);
      return {};
    },
  );
}
