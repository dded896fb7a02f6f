import type { Principal } from '../accounts/principal';
import type { Queryable } from '../db/database';

export async function canReadPostImage(
  _database: Queryable,
  _reader: Pick<Principal, 'userId' | 'role'>,
  _path: string,
): Promise<boolean> {
  return false;
}
