import type { DataSource } from 'typeorm';
import { ConfigError } from '../config/config.js';

export async function assertMigrated(dataSource: DataSource): Promise<void> {
  if (await dataSource.showMigrations()) {
    throw new ConfigError('The database at DATABASE_URL has pending migrations. Run `npm run migrate` first.');
  }
}
