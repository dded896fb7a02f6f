import { isAxiosError } from 'axios';

import { type ErrorBody, errorResponseSchema } from '@core/common/api';

import { translateErrorCode } from '@/i18n';
import { StorageWriteError } from '@/storage/JsonStorage';

/** An expected failure on the phone, with the same body as an API error. */
export class AppError extends Error {
  constructor(readonly body: ErrorBody) {
    super(body.message);
  }
}

/** Classifies any thrown value. The code `unexpected` marks a defect. */
export function getErrorBody(error: unknown): ErrorBody {
  if (error instanceof AppError) return error.body;
  if (error instanceof StorageWriteError) return { code: 'storage_failed', message: error.message };
  if (!isAxiosError(error)) return { code: 'unexpected', message: String(error) };
  if (!error.response) return { code: 'offline', message: error.message };
  return (
    errorResponseSchema.safeParse(error.response.data).data?.error ?? {
      code: 'internal_error',
      message: error.message,
    }
  );
}

/** Returns the message that the user sees. */
export function describeError(error: unknown): string {
  return translateErrorCode(getErrorBody(error).code);
}
