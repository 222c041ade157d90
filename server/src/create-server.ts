import fastifyCompress from '@fastify/compress';
import type { LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyError, FastifyReply, FastifyRequest, HookHandlerDoneFunction, RouteOptions } from 'fastify';
import { z } from 'zod';
import { AppModule } from './app.module.js';
import { sendProblem } from './common/problem.filter.js';
import { addRateLimit } from './common/rate-limit.js';
import { logRequest } from './common/request-log.hook.js';
import type { Config } from './config/config.js';
import type { ServerDependencies } from './core.module.js';

const BODY_LIMIT_BYTES = 100 * 1024;
const CLAIM_BODY_LIMIT_BYTES = 6 * 1024 * 1024;
const COMPRESSION_THRESHOLD_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 300_000;

/** A claim carries its proof photo as base64. */
function raiseClaimBodyLimit(route: RouteOptions): void {
  if (route.method === 'POST' && route.url === '/claims') route.bodyLimit = CLAIM_BODY_LIMIT_BYTES;
}

/** Responses are private to an account, so neither a proxy nor the phone's HTTP cache may keep them. */
function disableCaching(_request: FastifyRequest, reply: FastifyReply, done: HookHandlerDoneFunction): void {
  reply.header('Cache-Control', 'no-store');
  done();
}

/** `schema` is that of the route's `@Returns`. */
function compileSerializer({ schema }: { schema: z.ZodType }): (body: unknown) => string {
  const compiledSchema = z.compile(schema);
  return (body) => JSON.stringify(compiledSchema.parse(body));
}

function createHttpAdapter(config: Config): FastifyAdapter {
  return new FastifyAdapter({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: (_address, hopIndex) => hopIndex < config.TRUSTED_PROXY_COUNT,
    // People type the addresses of the web pages.
    routerOptions: { ignoreTrailingSlash: true, caseSensitive: false },
    // The router refuses a malformed path before Nest's exception filter is reached.
    frameworkErrors: (error: FastifyError, _request: FastifyRequest, reply: FastifyReply) => sendProblem(reply, error),
    skipMiddie: true,
  });
}

/** Returns the configured server, not yet listening. */
export async function createServer(
  dependencies: ServerDependencies,
  logger: LoggerService,
): Promise<NestFastifyApplication> {
  const adapter = createHttpAdapter(dependencies.config);
  const app = await NestFactory.create<NestFastifyApplication>(AppModule.register(dependencies), adapter, {
    logger,
    abortOnError: false,
  });
  app.useSecurityHeaders();
  await app.register(fastifyCompress, {
    encodings: ['br', 'gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    globalDecompression: false,
  });
  const server = adapter.getInstance();
  await addRateLimit(server, dependencies.config);
  server
    .setSerializerCompiler(compileSerializer)
    .addHook('onRoute', raiseClaimBodyLimit)
    .addHook('onRequest', disableCaching)
    .addHook('onResponse', logRequest);
  return app;
}
