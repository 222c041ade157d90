import type { IncomingMessage } from 'node:http';
import type { LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { NextFunction, Request, Response } from 'express';
import { AppModule } from './app.module.js';
import { logRequest } from './common/request-log.middleware.js';
import type { ServerDependencies } from './core.module.js';

const BODY_LIMIT = '100kb';
const FORM_LIMIT = '4kb';
const CLAIM_BODY_LIMIT = '6mb';

/** A claim carries its proof photo as base64. */
function isClaimUpload(request: IncomingMessage): boolean {
  return request.method === 'POST' && request.url === '/claims';
}

/** Responses are private to an account, so neither a proxy nor the phone's HTTP cache may keep them. */
function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** Returns the configured server, not yet listening. */
export async function createServer(
  dependencies: ServerDependencies,
  logger: LoggerService,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(dependencies), {
    logger,
    bodyParser: false,
    abortOnError: false,
  });
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.useSecurityHeaders();
  app.use(logRequest, disableCaching, compression({ threshold: '32kb' }));
  app.useBodyParser('json', { limit: CLAIM_BODY_LIMIT, type: isClaimUpload });
  app.useBodyParser('json', { limit: BODY_LIMIT });
  app.useBodyParser('urlencoded', { limit: FORM_LIMIT, extended: false });
  return app;
}
