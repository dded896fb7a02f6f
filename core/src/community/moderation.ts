import type { User } from '../accounts/schemas';
import type { Content, ContentStatus } from './schemas';

const AUTO_HIDE_REPORT_COUNT = 3;

export const REVIEW_DECISIONS = ['hide', 'dismiss'] as const;
export type ReviewDecision = (typeof REVIEW_DECISIONS)[number];

export type ContentAction = 'delete' | 'hide' | 'report' | 'block';

/** Lists what `viewer` can do about a post or comment. Only members report, block or are blocked. */
export function listContentActions(
  { authorId, authorRole }: Pick<Content, 'authorId' | 'authorRole'>,
  viewer: Pick<User, 'id' | 'role'>,
  isModerator: boolean,
): ContentAction[] {
  if (authorId === viewer.id) return ['delete'];
  if (viewer.role !== 'member') return isModerator ? ['hide'] : [];
  return authorRole === 'member' ? ['report', 'block'] : ['report'];
}

/** `reporterCount` is the number of distinct members with an open report, at least 1. */
export function getReportedStatus(reporterCount: number): ContentStatus {
  return reporterCount >= AUTO_HIDE_REPORT_COUNT ? 'hidden' : 'reported';
}

/** Returns each distinct reason with its count, the most frequent first. */
export function countReasons(reasons: readonly string[]): { reason: string; count: number }[] {
  return [...new Set(reasons)]
    .map((reason) => ({ reason, count: reasons.filter((other) => other === reason).length }))
    .sort((left, right) => right.count - left.count);
}
