import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config/config.js';

declare module 'fastify' {
  interface FastifyContextConfig {
    hasStrictRateLimit?: boolean;
  }
}

/** Limits the requests of each client address, per route and server instance. */
export async function addRateLimit(server: FastifyInstance, config: Config): Promise<void> {
  // The plugin counts separately for a route that has settings of its own.
  server.addHook('onRoute', (route) => {
    const max = route.config?.hasStrictRateLimit ? config.STRICT_RATE_LIMIT_PER_MINUTE : config.RATE_LIMIT_PER_MINUTE;
    route.config = { rateLimit: { max }, ...route.config };
  });
  await server.register(fastifyRateLimit, {
    timeWindow: '1 minute',
    addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
  });
}
