import { readFile } from 'node:fs/promises';

import multipart from '@fastify/multipart';
import * as z from 'zod';

import {
  IMAGE_VARIANTS,
  MAX_UPLOAD_BYTES,
  MAX_UPLOAD_PIXEL_COUNT,
  MEDIA_PURPOSES,
  mediaPathSchema,
  signedUrlSchema,
  uploadResponseSchema,
} from '@core/media/schemas';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { createNotFoundError } from '../http/RequestError';
import { MEMBER_OR_COACH } from '../http/routeOptions';
import { getReadableUpload } from './mediaAccess';
import { getMediaFilePath } from './mediaPaths';
import { parseMultipartBody } from './parseMultipartBody';
import { authenticateSignature, createSignedUrl } from './signedUrls';
import { storeUpload } from './uploads';

const variantSchema = z.enum(IMAGE_VARIANTS);

const uploadSchema = z.object({
  purpose: z.enum(MEDIA_PURPOSES),
  file: z.instanceof(Buffer, { error: 'must be a file' }).meta({
    type: 'string',
    format: 'binary',
    description: `JPEG, PNG or WebP of at most ${MAX_UPLOAD_BYTES} bytes and ${MAX_UPLOAD_PIXEL_COUNT} pixels`,
  }),
});

export async function registerMediaRoutes(app: App, context: ServerContext): Promise<void> {
  const { configuration, database } = context;
  await app.register(multipart);

  app.post(
    '/media',
    {
      config: MEMBER_OR_COACH,
      preValidation: parseMultipartBody,
      schema: {
        summary: 'Upload an image',
        consumes: ['multipart/form-data'],
        body: uploadSchema,
        response: { 200: uploadResponseSchema },
      },
    },
    async ({ principal, body }) => ({
      path: await storeUpload(context, principal.userId, body.purpose, body.file),
    }),
  );

  app.get(
    '/media/:path',
    {
      config: { access: ['member', 'coach', 'admin'] },
      schema: {
        summary: 'Create a short-lived signed URL for an image',
        params: z.object({ path: mediaPathSchema }),
        querystring: z.object({ variant: variantSchema.default('full') }),
        response: { 200: signedUrlSchema },
      },
    },
    async ({ principal, params: { path }, query }) => {
      await getReadableUpload(database, principal, path);
      return createSignedUrl(configuration, principal.sessionId, path, query.variant);
    },
  );

  app.get(
    '/media/:path/:variant',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Download an image as JPEG through its signed URL',
        params: z.object({ path: mediaPathSchema, variant: variantSchema }),
        querystring: z.object({ signature: z.string().default('') }),
      },
    },
    async ({ params: { path, variant }, query }, reply) => {
      const reader = await authenticateSignature(context, path, query.signature);
      const { ownerId } = await getReadableUpload(database, reader, path);
      const image = await readFile(getMediaFilePath(configuration, ownerId, path, variant)).catch(
        (error: NodeJS.ErrnoException) => {
          throw error.code === 'ENOENT' ? createNotFoundError('path', path) : error;
        },
      );
      return reply.type('image/jpeg').send(image);
    },
  );
}
