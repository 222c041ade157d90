import { loadEnvironment, parseDatabaseUrl } from '../src/config/config.js';
import { runWithDataSource } from '../src/database/data-source-options.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';

const databaseUrl = await createTemporaryDatabase(parseDatabaseUrl(loadEnvironment()));
try {
  const { upQueries } = await runWithDataSource(databaseUrl, async (dataSource) => {
    await dataSource.runMigrations();
    return dataSource.driver.createSchemaBuilder().log();
  });
  if (upQueries.length > 0) {
    console.error(['The entities differ from the migrations:', ...upQueries.map(({ query }) => query)].join('\n'));
    process.exitCode = 1;
  }
} finally {
  await dropDatabase(databaseUrl);
}
