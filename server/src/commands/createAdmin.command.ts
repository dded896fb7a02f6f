import * as z from 'zod';

import { emailSchema, nameSchema } from '@core/accounts/schemas';

import { hashPassword } from '../accounts/passwords';
import { createSecret } from '../accounts/secrets';
import { insertUser } from '../accounts/users';
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run create-admin -w server -- <email> [name]';

const argumentsSchema = z.object({ email: emailSchema, name: nameSchema });

runCommand(async (database, [email, ...nameWords]) => {
  const { data: fields, error } = argumentsSchema.safeParse({
    email,
    name: nameWords.join(' ') || 'Admin',
  });
  if (error) throw new Error(`${z.prettifyError(error)}\n${USAGE}`);
  const password = createSecret();
  await insertUser(database, {
    ...fields,
    role: 'admin',
    isEmailVerified: true,
    passwordHash: await hashPassword(password),
  });
  console.log(`Created admin ${fields.email} with the password ${password}`);
});
