import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { ConfigError } from '../src/config/config.js';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `sql` in the `postgres` database of the cluster that `databaseUrl` names. */
async function queryCluster(databaseUrl: string, sql: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    const cause = error instanceof Error && error.message ? error.message : 'connection refused';
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${cause}). Start it, and set DATABASE_URL in the ` +
        'environment or server/.env to a role that may create databases, as the README shows.',
    );
  }
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryCluster(databaseUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (!rowCount) await queryCluster(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

/** Creates a database in the cluster of `databaseUrl`, empty or copied from `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(databaseUrl: string, templateUrl?: string): Promise<string> {
  const name = `sabal_temporary_${randomBytes(8).toString('hex')}`;
  const template = templateUrl ? `TEMPLATE ${pg.escapeIdentifier(getDatabaseName(templateUrl))}` : '';
  await queryCluster(databaseUrl, `CREATE DATABASE ${name} ${template}`);
  return replaceDatabaseName(databaseUrl, name);
}

/**
 * Ends the role's own connections first. WITH (FORCE) would also signal an autovacuum worker, which only a superuser
 * may do, whereas a plain DROP DATABASE stops that worker itself.
 */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await queryCluster(databaseUrl, `ALTER DATABASE ${pg.escapeIdentifier(name)} ALLOW_CONNECTIONS false`);
  await queryCluster(
    databaseUrl,
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [name],
  );
  await queryCluster(databaseUrl, `DROP DATABASE ${pg.escapeIdentifier(name)}`);
}
