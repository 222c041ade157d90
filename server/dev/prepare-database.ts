import { runWithDataSource } from '../src/database/data-source-options.js';
import { seedDatabase } from './seed/seed-database.js';

/** Migrates the database, loads the content and seeds it. Existing data stays. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await runWithDataSource(databaseUrl, async (dataSource) => {
    await dataSource.runMigrations();
    await dataSource.transaction(seedDatabase);
  });
}
