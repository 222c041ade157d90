import type { DataSource, EntityMetadata } from 'typeorm';

/** Deletes the queued jobs and waits for the running ones, which would otherwise write after a reset. */
async function clearJobs(dataSource: DataSource): Promise<void> {
  await dataSource.query("DELETE FROM pgboss.job WHERE state <> 'active'");
  for (let attemptIndex = 0; attemptIndex < 100; attemptIndex++) {
    const activeJobs: unknown[] = await dataSource.query("SELECT 1 FROM pgboss.job WHERE state = 'active'");
    if (activeJobs.length === 0) return;
    await dataSource.query('SELECT pg_sleep(0.05)');
  }
}

/** Empties the job queues and the table of every entity that `shouldTruncate` accepts. */
export async function resetDatabase(
  dataSource: DataSource,
  shouldTruncate: (entity: EntityMetadata) => boolean = () => true,
): Promise<void> {
  await clearJobs(dataSource);
  const tableNames = dataSource.entityMetadatas.filter(shouldTruncate).map(({ tableName }) => tableName);
  await dataSource.query(`TRUNCATE ${tableNames.join(', ')} CASCADE`);
}
