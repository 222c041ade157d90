import { Clock } from '../common/clock.js';
import { importLaw } from '../imports/law/import-law.js';
import { readLawScope } from '../imports/law/law-scope.js';
import {
  createImportCommand,
  parseDateArgument,
  parsePathArgument,
  runImport,
  type ImportOptions,
} from './command-support.js';

interface ImportLawOptions extends ImportOptions {
  asOf: string;
  allowRemovals?: boolean;
}

export const importLawCommand = createImportCommand('import-law')
  .description('load the statutes and rules that content/law-scope.yaml lists')
  .argument('<directory>', 'a clone of the law mirror', parsePathArgument)
  .requiredOption('--as-of <date>', 'the date on which the text was current, as YYYY-MM-DD', parseDateArgument)
  .option('--allow-removals', 'accept a directory that lacks over 10% of the loaded sections')
  .action(async (directory: string, { asOf, allowRemovals, ...options }: ImportLawOptions) => {
    const input = { directory, asOf, allowRemovals, scope: await readLawScope(), today: new Clock().getToday() };
    await runImport(options, (manager) => importLaw(manager, input));
  });
