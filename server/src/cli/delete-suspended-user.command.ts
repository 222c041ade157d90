import { Command } from 'commander';
import { deleteSuspendedUser } from '../account/delete-suspended-user.js';
import { PURGE_DELAY_DAYS } from '../account/purge.service.js';
import { Clock } from '../common/clock.js';
import { parseEmailArgument, runWithMigratedDatabase } from './command-support.js';

interface DeleteSuspendedUserOptions {
  transferTo?: string[];
  removeMembers?: boolean;
}

export const deleteSuspendedUserCommand = new Command('delete-suspended-user')
  .description("request a suspended account's deletion on behalf of its user")
  .argument('<email>', "the account's address", parseEmailArgument)
  .option('--transfer-to <emails...>', 'give each of its facilities to the first of these who is a member there')
  .option('--remove-members', 'remove the members of each facility that is not transferred')
  .action(async (email: string, { transferTo = [], removeMembers = false }: DeleteSuspendedUserOptions) => {
    const deletion = { email, successorEmails: transferTo.map(parseEmailArgument), shouldRemoveMembers: removeMembers };
    const changes = await runWithMigratedDatabase((dataSource) =>
      dataSource.transaction((manager) => deleteSuspendedUser(manager, deletion, new Clock())),
    );
    console.log(
      [...changes, `${email} will be erased within ${PURGE_DELAY_DAYS} days. No e-mail was sent.`].join('\n'),
    );
  });
