import { Clock } from '../common/clock.js';
import { importContent } from '../imports/content/import-content.js';
import { SHIPPED_CONTENT_DIRECTORY } from '../imports/content/read-content-directory.js';
import { createImportCommand, parsePathArgument, runImport, type ImportOptions } from './command-support.js';

export const importContentCommand = createImportCommand('import-content')
  .description('load the library, questions, training, recordings and drafting templates')
  .argument('[directory]', 'the content files', parsePathArgument, SHIPPED_CONTENT_DIRECTORY)
  .action(async (directory: string, options: ImportOptions) => {
    await runImport(options, (manager) => importContent(manager, { directory, now: new Clock().getNow() }));
  });
