import { emailSchema } from '@core/accounts/schemas';

import { hashPassword } from '../accounts/passwords';
import { createSecret } from '../accounts/secrets';
import { insertUser } from '../accounts/users';
import { runCommand } from './runCommand';

runCommand(async (database, [emailArgument, name = 'Admin']) => {
  const { data: email } = emailSchema.safeParse(emailArgument);
  if (!email) throw new Error('Usage: npm run create-admin -w server -- <email> [name]');
  const password = createSecret();
  await insertUser(database, {
    role: 'admin',
    email,
    name,
    isEmailVerified: true,
    passwordHash: await hashPassword(password),
  });
  console.log(`Created admin ${email} with the password ${password}`);
});
