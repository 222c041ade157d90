import { DataSource } from 'typeorm';
import { loadEnvironment, parseDatabaseUrl } from '../src/config/config.js';
import { buildDataSourceOptions } from '../src/database/data-source-options.js';

/** The data source for TypeORM's command line. */
export const dataSource = new DataSource(buildDataSourceOptions(parseDatabaseUrl(loadEnvironment())));
