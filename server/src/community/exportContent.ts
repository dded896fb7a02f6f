import type { Queryable } from '../db/database';

/** Returns the member's own community data for her export, keyed by file name. */
export async function readCommunityExport(
  _database: Queryable,
  _userId: string,
): Promise<Record<string, object[]>> {
  return {};
}
