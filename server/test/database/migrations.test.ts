import type { DataSource } from 'typeorm';
import { expect, inject, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { prepareDatabase } from '../../dev/prepare-database.js';
import { runWithDataSource } from '../../src/database/data-source-options.js';
import { MIGRATIONS } from '../../src/database/migrations.js';

const RELEASES = [{ version: '1.0.0', migrationCount: 5 }];

async function createSeededDatabase(): Promise<string> {
  const templateUrl = inject('templateDatabaseUrl');
  const databaseUrl = await createTemporaryDatabase(templateUrl, templateUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  await prepareDatabase(databaseUrl);
  return databaseUrl;
}

function hashTables(dataSource: DataSource): Promise<unknown[]> {
  const queries = dataSource.entityMetadatas.map(
    ({ tableName }) =>
      `SELECT '${tableName}' AS name, md5(string_agg(table_row::text, '' ORDER BY table_row::text)) FROM ${tableName} table_row`,
  );
  return dataSource.query(`${queries.join(' UNION ALL ')} ORDER BY name`);
}

it.each(RELEASES)('keeps every row when it upgrades the schema of version $version', async ({ migrationCount }) => {
  await runWithDataSource(await createSeededDatabase(), async (dataSource) => {
    const expectedHashes = await hashTables(dataSource);
    for (let count = MIGRATIONS.length; count > migrationCount; count--) await dataSource.undoLastMigration();

    await dataSource.runMigrations();

    expect(await hashTables(dataSource)).toEqual(expectedHashes);
  });
});
