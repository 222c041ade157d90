import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { loadEnvironment, parseDatabaseUrl } from '../../src/config/config.js';
import { runWithDataSource } from '../../src/database/data-source-options.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one database, which every test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateDatabaseUrl = await createTemporaryDatabase(parseDatabaseUrl(loadEnvironment()));
  await runWithDataSource(templateDatabaseUrl, (dataSource) => dataSource.runMigrations());
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
