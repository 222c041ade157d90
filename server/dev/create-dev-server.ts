import { ConsoleLogger } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { Request, Response } from 'express';
import { Clock } from '../src/common/clock.js';
import type { Config } from '../src/config/config.js';
import { createServer } from '../src/create-server.js';
import type { InboxTransport } from './inbox-transport.js';
import { SEED_ACCOUNTS } from './seed/accounts.js';

/** Returns the real server with an inbox in place of SMTP, and the `/dev` routes that the dev app reads. */
export async function createDevServer(config: Config, inbox: InboxTransport): Promise<NestExpressApplication> {
  const logger = new ConsoleLogger({ logLevels: ['warn', 'error', 'fatal'] });
  const app = await createServer({ config, clock: new Clock(), mailTransport: inbox }, logger);
  // The browser preview runs on another port of this machine.
  app.enableCors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, maxAge: 600 });
  app.getHttpAdapter().get('/dev/accounts', (_request: Request, response: Response) => {
    response.json(Object.values(SEED_ACCOUNTS).map(({ email, label }) => ({ email, label })));
  });
  app.getHttpAdapter().get('/dev/inbox/:email', (request: Request, response: Response) => {
    response.json(inbox.listMessages(String(request.params.email)));
  });
  return app;
}
