import { emailSchema } from '@salgak/common/accounts';
import { Argument, Command, InvalidArgumentError } from 'commander';
import { setUserRole } from '../moderation/roles.js';
import { withContext } from './support.js';

function parseEmail(text) {
  const result = emailSchema.safeParse(text);
  if (!result.success) throw new InvalidArgumentError('Expected an e-mail address.');
  return result.data;
}

export function createSetRoleCommand() {
  return new Command('set-role')
    .description('grant or revoke the moderator role')
    .argument('<email>', 'e-mail address of an existing account', parseEmail)
    .addArgument(new Argument('<role>', 'its new role').choices(['moderator', 'user']))
    .action(async (email, role) => {
      await withContext((context) => setUserRole(context, { email, role }));
      console.log(`${email} now has role=${role}.`);
    });
}
