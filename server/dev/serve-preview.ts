import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { SERVER_DIRECTORY } from '../src/config/server-directory.js';

export const PREVIEW_ROUTE = '/*';

const SERVER_PAGE_PATTERN = /^\/(legal\/|get$)/;

/** Serves the exported browser preview. A navigation to any path but the server's own pages is a deep link. */
export async function servePreview(server: FastifyInstance): Promise<void> {
  await server.register(fastifyStatic, { root: join(SERVER_DIRECTORY, '../dev/dist'), serve: false });
  server.addHook('onRequest', (request, reply, done) => {
    const isDeepLink =
      request.headers['sec-fetch-dest'] === 'document' &&
      !SERVER_PAGE_PATTERN.test(request.routeOptions.url ?? '') &&
      !request.url.endsWith('.json');
    if (!isDeepLink) return done();
    reply.raw.removeHeader('Content-Security-Policy');
    reply.sendFile('index.html');
  });
  // Compressing the bundle would slow every page load.
  server.get<{ Params: { '*': string } }>(PREVIEW_ROUTE, { compress: false }, ({ params }, reply) =>
    reply.sendFile(params['*']),
  );
}
