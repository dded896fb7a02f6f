import { eq } from 'drizzle-orm';

import { getFirstName } from '@core/accounts/profile';
import type { Role } from '@core/accounts/schemas';
import { addDays, DAY_MS, type IsoDate, listDates } from '@core/common/dates';
import { hashPassword } from '@server/accounts/passwords';
import { users } from '@server/accounts/tables';
import { insertUser, type NewUser, type UserRow } from '@server/accounts/users';
import { assignCoach } from '@server/admin/assignCoach';
import type { ServerContext } from '@server/context';

import { getDeviceTimezone } from '@/lib/clock';

import logins from '../accounts.json';
import { OTHER_CLIENTS, type Persona, PRIMARY_MEMBER, WAITING_MEMBER } from './personas';

export interface SeedMember extends Persona {
  id: string;
  /** From the day she joined to her last active day, oldest first. */
  activeDates: IsoDate[];
}

export interface SeedAccounts {
  coach: UserRow;
  /** Has no clients. */
  secondCoach: UserRow;
  primaryMember: SeedMember;
  /** The clients of `coach`, starting with `primaryMember`. */
  clients: SeedMember[];
  waitingMember: SeedMember;
}

/** The address is the first name at example.com. All accounts of a role share a password. */
async function insertAccount(
  { database }: ServerContext,
  role: Role,
  name: string,
  fields: Partial<NewUser> = {},
): Promise<UserRow> {
  const password = logins.find((login) => login.role === role)?.password ?? '';
  const mailbox = getFirstName(name).normalize('NFD').replace(/\W/g, '').toLowerCase();
  return insertUser(database, {
    role,
    name,
    email: `${mailbox}@example.com`,
    isEmailVerified: true,
    passwordHash: await hashPassword(password),
    timezone: getDeviceTimezone(),
    ...fields,
  });
}

async function insertMember(
  context: ServerContext,
  persona: Persona,
  today: IsoDate,
  coachId?: string,
): Promise<SeedMember> {
  const { name, units, historyDayCount, inactiveDayCount = 0 } = persona;
  const createdAt = new Date(Date.now() - historyDayCount * DAY_MS).toISOString();
  const { id } = await insertAccount(context, 'member', name, {
    units,
    createdAt,
    birthDate: `${1998 - (historyDayCount % 28)}-05-14`,
    heightCm: 157 + (name.length % 20),
  });
  if (coachId) {
    await assignCoach(context, id, coachId);
    await context.database
      .update(users)
      .set({ coachAssignedAt: createdAt })
      .where(eq(users.id, id));
  }
  return {
    ...persona,
    id,
    activeDates: listDates({
      from: addDays(today, -historyDayCount),
      to: addDays(today, -inactiveDayCount),
    }),
  };
}

export async function seedAccounts(context: ServerContext, today: IsoDate): Promise<SeedAccounts> {
  await insertAccount(context, 'admin', 'Alex Morgan', { email: 'admin@example.com' });
  const coach = await insertAccount(context, 'coach', 'Dana Reyes');
  const secondCoach = await insertAccount(context, 'coach', 'Ruth Adeyemi');
  const primaryMember = await insertMember(context, PRIMARY_MEMBER, today, coach.id);
  const clients = [primaryMember];
  for (const persona of OTHER_CLIENTS)
    clients.push(await insertMember(context, persona, today, coach.id));
  return {
    coach,
    secondCoach,
    primaryMember,
    clients,
    waitingMember: await insertMember(context, WAITING_MEMBER, today),
  };
}
