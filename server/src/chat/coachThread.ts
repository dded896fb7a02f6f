import type { Transaction } from '../db/database';

/** Runs in the transaction that assigns the coach. */
export async function openCoachThread(
  _database: Transaction,
  _memberId: string,
  _coachId: string,
): Promise<void> {}
