import * as z from 'zod';

import { createListSchema } from '@core/common/api';
import {
  commentInputSchema,
  commentSchema,
  postInputSchema,
  postSchema,
} from '@core/community/schemas';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { MEMBER_OR_COACH } from '../http/routeOptions';
import { getPost, listComments, listPosts } from './contentQueries';
import { groupParamsSchema, postParamsSchema } from './routeParams';
import { createComment, createPost } from './writeContent';

const pageQuerySchema = z.object({ cursor: z.coerce.number().pipe(z.int32().min(1)).optional() });
const postResponseSchema = z.object({ post: postSchema });

export function registerPostRoutes(app: App, { database }: ServerContext): void {
  app.get(
    '/groups/:groupId/posts',
    {
      config: { ...MEMBER_OR_COACH, isSessionCheckDeferred: true },
      schema: {
        summary: "List a group's posts, newest first",
        params: groupParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createListSchema(postSchema) },
      },
    },
    ({ session, params, query }) => listPosts(database, session, params.groupId, query.cursor),
  );

  app.post(
    '/groups/:groupId/posts',
    {
      config: MEMBER_OR_COACH,
      schema: {
        summary: 'Write a post',
        params: groupParamsSchema,
        body: postInputSchema,
        response: { 200: postResponseSchema },
      },
    },
    async ({ principal, params, body }) => ({
      post: await createPost(database, principal, params.groupId, body),
    }),
  );

  app.get(
    '/posts/:postId',
    {
      config: MEMBER_OR_COACH,
      schema: {
        summary: 'Read a post',
        params: postParamsSchema,
        response: { 200: postResponseSchema },
      },
    },
    async ({ principal, params }) => ({ post: await getPost(database, principal, params.postId) }),
  );
}

export function registerCommentRoutes(app: App, { database }: ServerContext): void {
  app.get(
    '/posts/:postId/comments',
    {
      config: MEMBER_OR_COACH,
      schema: {
        summary: "List a post's comments, oldest first",
        params: postParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createListSchema(commentSchema) },
      },
    },
    ({ principal, params, query }) =>
      listComments(database, principal, params.postId, query.cursor),
  );

  app.post(
    '/posts/:postId/comments',
    {
      config: MEMBER_OR_COACH,
      schema: {
        summary: 'Write a comment',
        params: postParamsSchema,
        body: commentInputSchema,
        response: { 200: z.object({ comment: commentSchema }) },
      },
    },
    async ({ principal, params, body }) => ({
      comment: await createComment(database, principal, params.postId, body),
    }),
  );
}
