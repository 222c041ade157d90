import { Clock } from '../src/common/clock.js';
import { runWithDataSource } from '../src/database/data-source-options.js';
import { importContent } from '../src/imports/content/import-content.js';
import { SHIPPED_CONTENT_DIRECTORY } from '../src/imports/content/read-content-directory.js';
import { importDevData, type DevDataSettings } from './import-dev-data.js';
import { seedSampleHandbook } from './seed/sample-handbook.js';
import { seedDatabase } from './seed/seed-database.js';

/** Migrates the database, loads the content and seeds it. Existing data stays. */
export async function prepareDatabase(databaseUrl: string, settings: DevDataSettings = {}): Promise<void> {
  await runWithDataSource(databaseUrl, async (dataSource) => {
    await dataSource.runMigrations();
    await dataSource.transaction(async (manager) => {
      await importContent(manager, { directory: SHIPPED_CONTENT_DIRECTORY, now: new Clock().getNow() });
      await seedSampleHandbook(manager);
      await seedDatabase(manager);
      await importDevData(manager, settings);
    });
  });
}
