import { DataSource } from 'typeorm';
import { loadEnvironment, parseDatabaseUrl } from '../src/config/config.js';
import { ContentEntity } from '../src/database/content-entity.js';
import { createDevServer } from './create-dev-server.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';
import { buildDevConfig } from './dev-config.js';
import { addFaultInjection } from './fake-server.js';
import { InboxTransport } from './inbox-transport.js';
import { prepareDatabase } from './prepare-database.js';
import { resetDatabase } from './reset-database.js';
import { seedDatabase } from './seed/seed-database.js';
import { servePreview } from './serve-preview.js';

/** Content and legal text are loaded once: no test changes them. */
function isUserData({ target, tableName }: DataSource['entityMetadatas'][number]): boolean {
  const isContent = typeof target === 'function' && target.prototype instanceof ContentEntity;
  return !isContent && !/^(legal|search)_/.test(tableName);
}

// Serves the exported browser preview and the API from one origin, on a temporary database.
const environment = loadEnvironment();
const databaseUrl = await createTemporaryDatabase(parseDatabaseUrl(environment));
await prepareDatabase(databaseUrl);

const config = buildDevConfig({ ...environment, DATABASE_URL: databaseUrl });
const inbox = new InboxTransport();
const app = await createDevServer(config, inbox);
const server = app.getHttpAdapter().getInstance();
await servePreview(server);
server.post('/dev/reset', async (_request, reply) => {
  const dataSource = app.get(DataSource);
  await resetDatabase(dataSource, isUserData);
  await dataSource.transaction(seedDatabase);
  inbox.clearMessages();
  reply.status(204);
});
addFaultInjection(server);
await app.listen(config.PORT, config.HOST);

process.once('SIGTERM', () => {
  app.useLogger(false);
  void dropDatabase(databaseUrl).finally(() => process.exit(0));
});
