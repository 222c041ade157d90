import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { EntityManager } from 'typeorm';
import { parsePathArgument } from '../src/cli/command-support.js';
import { Clock } from '../src/common/clock.js';
import { calendarDateSchema } from '../src/common/schemas.js';
import { ConfigError } from '../src/config/config.js';
import { importFacilities } from '../src/imports/facilities/import-facilities.js';
import { parseFileNameDate, readFacilityList } from '../src/imports/facilities/read-facility-list.js';
import { ImportRefusedError } from '../src/imports/import-summary.js';
import { findLawAsOf, importLaw } from '../src/imports/law/import-law.js';
import { readLawScope } from '../src/imports/law/law-scope.js';
import { listDirectory } from '../src/imports/list-directory.js';

export interface DevDataSettings {
  DEV_DATA_DIRECTORY?: string;
  DEV_LAW_AS_OF?: string;
}

async function importDevLaw(manager: EntityManager, directory: string, configuredAsOf?: string): Promise<void> {
  if (!existsSync(directory)) return;
  const today = new Clock().getToday();
  const asOf = configuredAsOf || ((await findLawAsOf(manager)) ?? today);
  if (!calendarDateSchema.safeParse(asOf).success) throw new ConfigError(`DEV_LAW_AS_OF ${asOf} is not YYYY-MM-DD.`);
  const summary = await importLaw(manager, { directory, scope: await readLawScope(), asOf, today });
  console.log(`Legal text as of ${asOf}: ${summary.createdCount} sections created, ${summary.updatedCount} updated.`);
}

/** Imports the newest state export in `directory`. A refused file is skipped, so that the server still starts. */
async function importDevFacilities(manager: EntityManager, directory: string): Promise<void> {
  const datedFiles = (await listDirectory(directory)).flatMap((fileName) => {
    const asOf = parseFileNameDate(fileName);
    return asOf ? { fileName, asOf } : [];
  });
  datedFiles.sort((left, right) => left.asOf.localeCompare(right.asOf));
  for (const { fileName, asOf } of datedFiles.toReversed()) {
    try {
      const list = await readFacilityList(join(directory, fileName));
      const summary = await importFacilities(manager, { list, asOf, today: new Clock().getToday() });
      console.log(
        `State list of ${asOf}: ${summary.createdCount} facilities created, ${summary.updatedCount} updated.`,
      );
      return;
    } catch (error) {
      if (!(error instanceof ImportRefusedError)) throw error;
      console.log(`Skipped ${fileName}: ${error.message}`);
    }
  }
}

/** Imports the operator data found in DEV_DATA_DIRECTORY, if that is set. */
export async function importDevData(manager: EntityManager, settings: DevDataSettings): Promise<void> {
  if (!settings.DEV_DATA_DIRECTORY) return;
  const directory = parsePathArgument(settings.DEV_DATA_DIRECTORY);
  if (!existsSync(directory)) throw new ConfigError(`DEV_DATA_DIRECTORY ${directory} does not exist.`);
  await importDevFacilities(manager, join(directory, 'ahca'));
  await importDevLaw(manager, join(directory, 'law'), settings.DEV_LAW_AS_OF);
}
