import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { createValidationError } from '@core/common/api';

import { RequestError } from './RequestError';

const ERROR_CODES_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function toRequestError(error: FastifyError | RequestError): RequestError {
  if (error instanceof RequestError) return error;
  if (error.validation) {
    const details = error.validation.map(({ instancePath, message = 'is invalid' }) => ({
      field: instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'request'),
      message,
    }));
    return new RequestError(400, createValidationError(details));
  }
  const { statusCode = 500, message } = error;
  return statusCode < 500
    ? new RequestError(statusCode, {
        code: ERROR_CODES_BY_STATUS[statusCode] ?? 'bad_request',
        message,
      })
    : new RequestError(500, {
        code: 'internal_error',
        message: 'The server failed to handle the request',
      });
}

/** Also logs a failure that is the server's fault. */
export function classifyError(
  error: FastifyError | RequestError,
  request: FastifyRequest,
): RequestError {
  const requestError = toRequestError(error);
  if (requestError.statusCode >= 500)
    request.log.error({ err: error, req: request }, 'Request failed');
  return requestError;
}

export function handleError(
  error: FastifyError | RequestError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, body } = classifyError(error, request);
  void reply.status(statusCode).type('application/json').send({ error: body });
}
