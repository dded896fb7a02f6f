import { eq } from 'drizzle-orm';

import { isAdult, MIN_AGE_YEARS } from '@core/accounts/profile';
import type { ProfileUpdate, User } from '@core/accounts/schemas';
import { createFieldError } from '@core/common/api';
import { getLatestCurrentDate } from '@core/common/dates';

import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import { signalAccountChanged } from '../realtime/signals';
import { users } from './tables';
import { isValidTimezone } from './timezones';
import { getUser } from './users';

function assertValidProfile({ birthDate, timezone }: ProfileUpdate): void {
  if (birthDate && !isAdult(birthDate, getLatestCurrentDate(Date.now()))) {
    throw new RequestError(
      400,
      createFieldError(
        'validation_failed',
        'birthDate',
        `must be at least ${MIN_AGE_YEARS} years ago`,
      ),
    );
  }
  if (timezone && !isValidTimezone(timezone)) {
    throw new RequestError(
      400,
      createFieldError(
        'validation_failed',
        'timezone',
        `must be an IANA time zone, received ${timezone}`,
      ),
    );
  }
}

export async function updateProfile(
  context: ServerContext,
  userId: string,
  update: ProfileUpdate,
): Promise<User> {
  assertValidProfile(update);
  if (Object.keys(update).length === 0) return getUser(context.database, userId);

  await context.database.update(users).set(update).where(eq(users.id, userId));
  const user = await getUser(context.database, userId);
  signalAccountChanged(context, userId);
  // The profile governs what the coach may read, so her open screens must refetch.
  context.recordSignals.sendSignal(user);
  return user;
}
