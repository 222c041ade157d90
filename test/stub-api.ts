import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface StubRequest {
  /** Such as `GET /profile`. */
  route: string;
  query: URLSearchParams;
  token: string | undefined;
  body: unknown;
}

export interface StubResponse {
  status?: number;
  body?: unknown;
}

/** Responses by route, such as `GET /profile`. Any other route is a 404. */
export type StubRoutes = Record<
  string,
  StubResponse | ((request: StubRequest) => StubResponse | Promise<StubResponse>)
>;

async function parseRequest(message: IncomingMessage): Promise<StubRequest> {
  const [path = '', queryString] = (message.url ?? '').split('?');
  const bodyText = await text(message);
  return {
    route: `${message.method ?? ''} ${path}`,
    query: new URLSearchParams(queryString),
    token: message.headers.authorization?.replace('Bearer ', ''),
    body: bodyText ? JSON.parse(bodyText) : undefined,
  };
}

const runningServers: ReturnType<typeof createServer>[] = [];

afterEach(() => {
  for (const server of runningServers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

/** Serves `routes` over real HTTP on loopback until the test ends. A test can change `routes` while it runs. */
export async function startStubApi(routes: StubRoutes) {
  const requests: StubRequest[] = [];
  const state = { isReachable: true };

  async function createResponse(message: IncomingMessage): Promise<StubResponse> {
    const request = await parseRequest(message);
    requests.push(request);
    const handler = routes[request.route] ?? { status: 404, body: { status: 404, code: 'not_found' } };
    return typeof handler === 'function' ? handler(request) : handler;
  }

  const server = createServer((message, response) => {
    if (!state.isReachable) {
      response.destroy();
      return;
    }
    void createResponse(message).then(({ status = 200, body = {} }) => {
      response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
    });
  });
  runningServers.push(server.listen(0, '127.0.0.1'));
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, routes, requests, state };
}

export type StubApi = Awaited<ReturnType<typeof startStubApi>>;
