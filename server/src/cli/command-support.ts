import { resolve } from 'node:path';
import { Command, InvalidArgumentError } from 'commander';
import type { DataSource, EntityManager } from 'typeorm';
import { calendarDateSchema, emailSchema } from '../common/schemas.js';
import { loadEnvironment, parseDatabaseUrl } from '../config/config.js';
import { acquireTransactionLock } from '../database/advisory-lock.js';
import { assertMigrated } from '../database/assert-migrated.js';
import { runWithDataSource } from '../database/data-source-options.js';
import type { ImportSummary } from '../imports/import-summary.js';

export interface ImportOptions {
  dryRun?: boolean;
  json?: boolean;
}

/** Resolves `path` against the directory in which the operator ran npm, which `npm --prefix` leaves. */
export function parsePathArgument(path: string): string {
  return resolve(process.env.INIT_CWD ?? process.cwd(), path);
}

export function parseDateArgument(date: string): string {
  if (!calendarDateSchema.safeParse(date).success) throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
  return date;
}

export function parseEmailArgument(email: string): string {
  return emailSchema.safeParse(email).data ?? email;
}

export function runWithMigratedDatabase<Result>(action: (dataSource: DataSource) => Promise<Result>): Promise<Result> {
  return runWithDataSource(parseDatabaseUrl(loadEnvironment()), async (dataSource) => {
    await assertMigrated(dataSource);
    return action(dataSource);
  });
}

export function createImportCommand(name: string): Command {
  return new Command(name)
    .option('--dry-run', 'report the changes and write nothing')
    .option('--json', 'print the summary as JSON');
}

function formatSummary(summary: ImportSummary, isDryRun: boolean): string {
  const counts = Object.entries(summary)
    .filter(([key]) => key.endsWith('Count'))
    .map(([key, count]) => `${key}: ${String(count)}`);
  const problems = summary.problems.map(({ location, message }) => `${location}: ${message}`);
  return [...problems, ...counts, ...(isDryRun ? ['Dry run: nothing was written.'] : [])].join('\n');
}

/** Runs `importData` in one transaction, which a dry run or an error rolls back, and prints its summary. */
export async function runImport<Summary extends ImportSummary>(
  { dryRun = false, json = false }: ImportOptions,
  importData: (manager: EntityManager) => Promise<Summary>,
): Promise<Summary> {
  const summary = await runWithMigratedDatabase(async (dataSource) => {
    const queryRunner = dataSource.createQueryRunner();
    await queryRunner.startTransaction();
    try {
      await acquireTransactionLock(queryRunner.manager, 'import');
      const result = await importData(queryRunner.manager);
      if (!dryRun) await queryRunner.commitTransaction();
      return result;
    } finally {
      if (queryRunner.isTransactionActive) await queryRunner.rollbackTransaction();
      await queryRunner.release();
    }
  });
  console.log(json ? JSON.stringify(summary) : formatSummary(summary, dryRun));
  return summary;
}
