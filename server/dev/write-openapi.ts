import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../src/app.module.js';
import { problemSchema } from '../src/common/api-error.js';
import { Clock } from '../src/common/clock.js';
import { SERVER_DIRECTORY } from '../src/config/server-directory.js';
import { buildDevConfig } from './dev-config.js';
import { InboxTransport } from './inbox-transport.js';

// Preview mode instantiates no provider, so nothing connects to this address.
const config = buildDevConfig({ DATABASE_URL: 'postgres://localhost/unused' });
const appModule = AppModule.register({ config, clock: new Clock(), mailTransport: new InboxTransport() });
const app = await NestFactory.create(appModule, new FastifyAdapter(), { preview: true, logger: ['error'] });

const baseDocument = new DocumentBuilder()
  .setTitle('Sabal API')
  .setVersion('1.0.0')
  .setOpenAPIVersion('3.1.0')
  .addBearerAuth()
  .addGlobalResponse({ status: 'default', description: 'application/problem+json', standardSchema: problemSchema })
  .build();
const document = SwaggerModule.createDocument(app, baseDocument, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});
await writeFile(join(SERVER_DIRECTORY, 'openapi.json'), `${JSON.stringify(document, null, 2)}\n`);
await app.close();
