import type { Transaction } from '../db/database';
import { chatThreads } from './tables';

/** Runs in the transaction that assigns the coach. A returning coach resumes her earlier thread. */
export async function openCoachThread(
  transaction: Transaction,
  memberId: string,
  coachId: string,
): Promise<void> {
  await transaction.insert(chatThreads).values({ memberId, coachId }).onConflictDoNothing();
}
