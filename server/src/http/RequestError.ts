import type { ErrorBody } from '@core/common/api';

/** An expected failure. Its `body` reaches the client, which translates `code`. */
export class RequestError extends Error {
  constructor(
    readonly statusCode: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

export function createUnauthorizedError(code: string, message: string): RequestError {
  return new RequestError(401, { code, message });
}

export function createForbiddenError(message: string): RequestError {
  return new RequestError(403, { code: 'forbidden', message });
}

export function createNotFoundError(parameterName: string, value: string): RequestError {
  return new RequestError(404, {
    code: 'not_found',
    message: `${parameterName} ${value} was not found`,
  });
}
