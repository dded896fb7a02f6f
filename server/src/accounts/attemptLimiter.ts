import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { RateLimits } from '../configuration';
import type { Database } from '../db/database';
import { RequestError } from '../http/RequestError';
import { hashSecret } from './secrets';
import { attemptCounters } from './tables';

interface Attempt {
  action: string;
  ipAddress: string;
  /** The email address or id of the account that the attempt targets. */
  account?: string;
}

/** Limits guessing and email sending. The counters are shared by all server processes. */
export interface AttemptLimiter {
  /** Rejects with status 429 once a limit is reached. */
  countAttempt: (attempt: Attempt) => Promise<void>;
  resetAccountAttempts: (attempt: Required<Attempt>) => Promise<void>;
}

const WINDOW_SEC = 15 * 60;

function getCounterKey(action: string, subject: string): string {
  return `${action}:${hashSecret(subject)}`;
}

async function consumePoint(limiter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const message = `Too many attempts; retry in ${Math.ceil(rejection.msBeforeNext / 1000)} seconds`;
    throw new RequestError(429, { code: 'rate_limited', message });
  }
}

export function createAttemptLimiter(database: Database, limits: RateLimits): AttemptLimiter {
  const options = {
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(attemptCounters),
    tableCreated: true,
    duration: WINDOW_SEC,
  };
  const addressLimiter = new RateLimiterPostgres({
    ...options,
    keyPrefix: 'address',
    points: limits.attemptsPerAddress,
  });
  const accountLimiter = new RateLimiterPostgres({
    ...options,
    keyPrefix: 'account',
    points: limits.attemptsPerAccount,
  });
  return {
    async countAttempt({ action, ipAddress, account }) {
      await consumePoint(addressLimiter, getCounterKey(action, ipAddress));
      if (account) await consumePoint(accountLimiter, getCounterKey(action, account));
    },
    async resetAccountAttempts({ action, account }) {
      await accountLimiter.delete(getCounterKey(action, account));
    },
  };
}
