import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, beforeEach } from 'vitest';

export type ModelHandler = (response: ServerResponse) => void;

export function replyWithJson(status: number, body: object): ModelHandler {
  return (response) => response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

export function replyWithText(content: string | null, finishReason = 'stop'): ModelHandler {
  const choices = [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }];
  return replyWithJson(200, { object: 'chat.completion', choices });
}

/** Runs a stand-in for a chat-completions server on loopback. Call it before useTestServer. */
export function useModelStub() {
  const stub = {
    url: '',
    requests: [] as { url?: string; authorization?: string; body: unknown }[],
    handleRequest: replyWithText(null),
  };
  const server = createServer((request, response) => {
    void json(request).then((body) => {
      stub.requests.push({ url: request.url, authorization: request.headers.authorization, body });
      stub.handleRequest(response);
    });
  });
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    stub.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
  });
  beforeEach(() => {
    stub.requests = [];
  });
  afterAll(() => {
    server.close().closeAllConnections();
  });
  return stub;
}
