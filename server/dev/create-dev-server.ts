import { ConsoleLogger } from '@nestjs/common';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { Clock } from '../src/common/clock.js';
import type { Config } from '../src/config/config.js';
import { createServer } from '../src/create-server.js';
import type { InboxTransport } from './inbox-transport.js';
import { SEED_ACCOUNTS } from './seed/accounts.js';

/** Returns the real server with an inbox in place of SMTP, and the `/dev` routes that the dev app reads. */
export async function createDevServer(config: Config, inbox: InboxTransport): Promise<NestFastifyApplication> {
  const logger = new ConsoleLogger({ logLevels: ['warn', 'error', 'fatal'] });
  const app = await createServer({ config, clock: new Clock(), mailTransport: inbox }, logger);
  // The browser preview runs on another port of this machine.
  app.enableCors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, methods: '*', maxAge: 600 });
  app
    .getHttpAdapter()
    .getInstance()
    .get('/dev/accounts', () => Object.values(SEED_ACCOUNTS).map(({ email, label }) => ({ email, label })))
    .get<{ Params: { email: string } }>('/dev/inbox/:email', ({ params }) => inbox.listMessages(params.email));
  return app;
}
