import { Clock } from '../common/clock.js';
import { importFacilities } from '../imports/facilities/import-facilities.js';
import { parseFileNameDate, readFacilityList } from '../imports/facilities/read-facility-list.js';
import { ImportRefusedError } from '../imports/import-summary.js';
import {
  createImportCommand,
  parseDateArgument,
  parsePathArgument,
  runImport,
  type ImportOptions,
} from './command-support.js';

interface ImportFacilitiesOptions extends ImportOptions {
  asOf?: string;
  allowRemovals?: boolean;
}

export const importFacilitiesCommand = createImportCommand('import-facilities')
  .description("load AHCA's list of assisted living facilities from a CSV or XLSX export")
  .argument('<file>', 'the "Export Facility Data" file', parsePathArgument)
  .option('--as-of <date>', "the list's date as YYYY-MM-DD (default: the date in the file name)", parseDateArgument)
  .option('--allow-removals', 'accept a list that removes over 10% of the facilities')
  .action(async (filePath: string, options: ImportFacilitiesOptions) => {
    const list = await readFacilityList(filePath);
    const { asOf = parseFileNameDate(filePath), allowRemovals } = options;
    if (!asOf) throw new ImportRefusedError('The file name has no date. Pass --as-of YYYY-MM-DD.');
    const today = new Clock().getToday();
    await runImport(options, (manager) => importFacilities(manager, { list, asOf, today, allowRemovals }));
  });
