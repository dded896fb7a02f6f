import type { FastifyRequest } from 'fastify';

import { createFieldError } from '@core/common/api';
import { MAX_UPLOAD_BYTES } from '@core/media/schemas';

import { RequestError } from '../http/RequestError';

const LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 4, fieldSize: 100 };

/** Sets `request.body` to the form's fields, with the file as a Buffer, for schema validation. */
export async function parseMultipartBody(request: FastifyRequest): Promise<void> {
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits: LIMITS }))
      fields.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      const message = `must have at most ${MAX_UPLOAD_BYTES} bytes`;
      throw new RequestError(413, createFieldError('image_too_large', 'file', message));
    }
    const message = 'must be multipart/form-data with purpose and one file';
    throw new RequestError(400, createFieldError('validation_failed', 'body', message));
  }
  request.body = Object.fromEntries(fields);
}
