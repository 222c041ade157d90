import { ConfigError, loadEnvironment } from '../src/config/config.js';
import { ImportRefusedError } from '../src/imports/import-summary.js';
import { createDevServer } from './create-dev-server.js';
import { createDatabaseIfMissing } from './databases.js';
import { buildDevConfig } from './dev-config.js';
import { addFaultInjection } from './fake-server.js';
import { InboxTransport } from './inbox-transport.js';
import { prepareDatabase } from './prepare-database.js';

async function bootstrap(): Promise<void> {
  const environment = loadEnvironment();
  const config = buildDevConfig(environment);
  await createDatabaseIfMissing(config.DATABASE_URL);
  await prepareDatabase(config.DATABASE_URL, environment);

  const inbox = new InboxTransport(({ to, subject, text }) => console.log(`Mail to ${to}: ${subject}\n${text}\n`));
  const app = await createDevServer(config, inbox);
  addFaultInjection(app.getHttpAdapter().getInstance());
  app.enableShutdownHooks();
  await app.listen(config.PORT, config.HOST);
  console.log(`The API is at ${await app.getUrl()}`);
}

try {
  await bootstrap();
} catch (error) {
  console.error(error instanceof ConfigError || error instanceof ImportRefusedError ? error.message : error);
  process.exit(1);
}
