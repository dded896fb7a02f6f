import { getErrorBody } from '../errors';

const ACCESS_ERROR_CODES = ['forbidden', 'not_found'];

/** Returns a query's data, unless the user has lost access to it since it was cached. */
export function getAccessibleData<Data>({
  data,
  error,
}: {
  data: Data | undefined;
  error: unknown;
}): Data | undefined {
  return error && ACCESS_ERROR_CODES.includes(getErrorBody(error).code) ? undefined : data;
}
