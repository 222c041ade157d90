import { Command } from 'commander';
import { loadEnvironment, parseDatabaseUrl } from '../config/config.js';
import { runWithDataSource } from '../database/data-source-options.js';

export const migrateCommand = new Command('migrate')
  .description('run the pending database migrations')
  .action(async () => {
    const migrations = await runWithDataSource(parseDatabaseUrl(loadEnvironment()), (dataSource) =>
      dataSource.runMigrations(),
    );
    console.log(`Ran ${migrations.length} migrations.`);
  });
