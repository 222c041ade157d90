import { Command } from 'commander';
import { loadEnvironment, parseDatabaseUrl } from '../config/config.js';
import { acquireTransactionLock } from '../database/advisory-lock.js';
import { runWithDataSource } from '../database/data-source-options.js';

export const migrateCommand = new Command('migrate')
  .description('run the pending database migrations')
  .action(async () => {
    const migrations = await runWithDataSource(parseDatabaseUrl(loadEnvironment()), (dataSource) =>
      dataSource.transaction(async (manager) => {
        // Each instance of a deployment may run this command at the same time.
        await acquireTransactionLock(manager, 'migrate');
        return dataSource.runMigrations();
      }),
    );
    console.log(`Ran ${migrations.length} migrations.`);
  });
