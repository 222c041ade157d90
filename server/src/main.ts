import { ConsoleLogger } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from './common/clock.js';
import { describeError } from './common/describe-error.js';
import { ConfigError, loadEnvironment, parseConfig } from './config/config.js';
import { createServer } from './create-server.js';
import { assertMigrated } from './database/assert-migrated.js';
import { createSmtpTransport } from './mail/smtp-transport.js';

const logger = new ConsoleLogger({ json: true });

async function bootstrap(): Promise<void> {
  const config = parseConfig(loadEnvironment());
  const dependencies = { config, clock: new Clock(), mailTransport: createSmtpTransport(config) };
  const app = await createServer(dependencies, logger);
  await assertMigrated(app.get(DataSource));
  // pg-boss does not await the statement that records a job's outcome. When it fails, the job expires and is retried.
  process.on('unhandledRejection', (error) => logger.error({ event: 'unhandled_rejection', ...describeError(error) }));
  // Without useProcessExit, Nest ends by signalling itself, which process 1 of a container ignores.
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(config.PORT, config.HOST);
  logger.log({ event: 'listening', url: await app.getUrl() });
}

try {
  await bootstrap();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
