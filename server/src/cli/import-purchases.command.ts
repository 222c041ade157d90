import { importPurchases } from '../imports/purchases/import-purchases.js';
import { readOrders } from '../imports/purchases/read-orders.js';
import { createImportCommand, parsePathArgument, runImport, type ImportOptions } from './command-support.js';

export const importPurchasesCommand = createImportCommand('import-purchases')
  .description("grant and end exam-prep access from a shop's CSV or XLSX export")
  .argument('<file>', 'the export of orders or payments', parsePathArgument)
  .option('--product <text>', 'import only the orders with a product whose name contains this text')
  .action(async (filePath: string, options: ImportOptions & { product?: string }) => {
    const orderList = await readOrders(filePath, options.product);
    await runImport(options, (manager) => importPurchases(manager, orderList));
  });
