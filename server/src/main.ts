import { ConsoleLogger } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from './common/clock.js';
import { ConfigError, loadEnvironment, parseConfig } from './config/config.js';
import { createServer } from './create-server.js';
import { createSmtpTransport } from './mail/smtp-transport.js';

async function bootstrap(): Promise<void> {
  const config = parseConfig(loadEnvironment());
  const dependencies = { config, clock: new Clock(), mailTransport: createSmtpTransport(config) };
  const app = await createServer(dependencies, new ConsoleLogger({ json: true }));
  if (await app.get(DataSource).showMigrations()) {
    throw new ConfigError('The database at DATABASE_URL has pending migrations. Run `npm run migrate` first.');
  }
  app.enableShutdownHooks();
  await app.listen(config.PORT, config.HOST);
}

try {
  await bootstrap();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
