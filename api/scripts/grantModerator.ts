import { normalizeEmail } from '@shotline/core/members/contactDetails';
import { findCredentialsByEmail, grantModeratorRole } from '../server/repositories/accounts/credentials.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async (database) => {
  const [emailArgument, ...extraArguments] = process.argv.slice(2);
  if (!emailArgument || extraArguments.length > 0) throw new Error('Usage: npm run moderator:grant -- EMAIL');
  const email = normalizeEmail(emailArgument);
  const credentials = await findCredentialsByEmail(database, email);
  if (!credentials) throw new Error(`No account has the email address ${email}`);
  await grantModeratorRole(database, credentials.id);
  console.log(`${email} is a moderator.`);
  if (!credentials.isEmailConfirmed)
    console.warn('No code has confirmed this address. Check that its owner registered the account.');
});
