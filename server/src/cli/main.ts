import { program } from 'commander';
import { deleteSuspendedUserCommand } from './delete-suspended-user.command.js';
import { evaluateAssistantCommand } from './evaluate-assistant.command.js';
import { importContentCommand } from './import-content.command.js';
import { importFacilitiesCommand } from './import-facilities.command.js';
import { importLawCommand } from './import-law.command.js';
import { importPurchasesCommand } from './import-purchases.command.js';
import { migrateCommand } from './migrate.command.js';
import { updateUserCommand } from './update-user.command.js';

program.name('sabal').description('Operator commands. They need only DATABASE_URL.');
program.addCommand(deleteSuspendedUserCommand);
program.addCommand(evaluateAssistantCommand);
program.addCommand(importContentCommand);
program.addCommand(importFacilitiesCommand);
program.addCommand(importLawCommand);
program.addCommand(importPurchasesCommand);
program.addCommand(migrateCommand);
program.addCommand(updateUserCommand);

try {
  await program.parseAsync();
} catch (error) {
  // A refused connection is an AggregateError with an empty message.
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exitCode = 1;
}
