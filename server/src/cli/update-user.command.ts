import { Command, Option } from 'commander';
import { User, USER_ROLES } from '../users/user.entity.js';
import { parseEmailArgument, runWithMigratedDatabase } from './command-support.js';

interface UpdateUserOptions {
  role?: User['role'];
  aiEligible?: 'true' | 'false';
}

export const updateUserCommand: Command = new Command('update-user')
  .description("set an existing account's role or assistant eligibility")
  .argument('<email>', "the account's address", parseEmailArgument)
  .addOption(new Option('--role <role>').choices(USER_ROLES))
  .addOption(new Option('--ai-eligible <boolean>').choices(['true', 'false']))
  .action(async (email: string, { role, aiEligible }: UpdateUserOptions) => {
    if (!role && !aiEligible) updateUserCommand.error('Pass --role, --ai-eligible or both.');
    const changes = { ...(role && { role }), ...(aiEligible && { aiEligible: aiEligible === 'true' }) };
    const { affected } = await runWithMigratedDatabase(({ manager }) => manager.update(User, { email }, changes));
    if (!affected) updateUserCommand.error(`No account has the email ${email}. Create it in the app first.`);
    console.log(`Updated ${email}: ${JSON.stringify(changes)}`);
  });
