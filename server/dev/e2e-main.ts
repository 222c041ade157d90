import { join } from 'node:path';
import type { NextFunction, Request, Response } from 'express';
import { DataSource } from 'typeorm';
import { loadEnvironment, parseDatabaseUrl } from '../src/config/config.js';
import { SERVER_DIRECTORY } from '../src/config/server-directory.js';
import { ContentEntity } from '../src/database/content-entity.js';
import { createDevServer } from './create-dev-server.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';
import { buildDevConfig } from './dev-config.js';
import { addFaultInjection } from './fake-server.js';
import { InboxTransport } from './inbox-transport.js';
import { prepareDatabase } from './prepare-database.js';
import { resetDatabase } from './reset-database.js';
import { seedDatabase } from './seed/seed-database.js';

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
const previewDirectory = join(SERVER_DIRECTORY, '../dev/dist');
app.use((request: Request, response: Response, next: NextFunction) => {
  const isDeepLink =
    request.headers['sec-fetch-dest'] === 'document' && !/^\/(legal\/|get$)|\.json$/.test(request.path);
  if (!isDeepLink) return next();
  response.removeHeader('Content-Security-Policy');
  response.sendFile('index.html', { root: previewDirectory });
});
// no-transform spares the compression of the bundle on every page load.
app.useStaticAssets(previewDirectory, {
  setHeaders: (response: Response) => response.set('Cache-Control', 'no-transform'),
});
app.getHttpAdapter().post('/dev/reset', async (_request: Request, response: Response) => {
  const dataSource = app.get(DataSource);
  await resetDatabase(dataSource, isUserData);
  await dataSource.transaction(seedDatabase);
  inbox.clearMessages();
  response.sendStatus(204);
});
addFaultInjection(app);
await app.listen(config.PORT, config.HOST);

process.once('SIGTERM', () => {
  app.useLogger(false);
  void dropDatabase(databaseUrl).finally(() => process.exit(0));
});
