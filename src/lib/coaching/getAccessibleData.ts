import { getErrorBody } from '../errors';

/** Returns a query's data, unless the client has been unassigned since it was cached. */
export function getAccessibleData<Data>({
  data,
  error,
}: {
  data: Data | undefined;
  error: unknown;
}): Data | undefined {
  return error && getErrorBody(error).code === 'not_found' ? undefined : data;
}
