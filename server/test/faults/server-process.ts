import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import supertest from 'supertest';
import { vi } from 'vitest';
import { buildDevConfig } from '../../dev/dev-config.js';
import { SERVER_DIRECTORY } from '../../src/config/server-directory.js';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

export function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  return vi.waitUntil(getValue, { timeout: 50_000, interval: 50 });
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts the built server, which `npm test` builds first, as a child process on loopback. */
export async function startServerProcess(databaseUrl: string, smtpUrl: string) {
  const config = buildDevConfig({ DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl, PORT: '0' });
  const env = Object.fromEntries(Object.entries(config).map(([name, value]) => [name, String(value)]));
  const child = spawn(process.execPath, [join(SERVER_DIRECTORY, 'dist/src/main.js')], { env });
  const exit = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => (output += String(chunk)));

  const stop = async (signal: NodeJS.Signals = 'SIGKILL') => {
    child.kill(signal);
    await exit;
    return child.exitCode;
  };
  const url = await waitUntil(() => {
    if (child.exitCode !== null)
      throw new Error(`The server exited with code ${child.exitCode}:\n${output.slice(-2000)}`);
    return /"event":"listening","url":"([^"]+)"/.exec(output)?.[1];
  }).catch(async (error: unknown) => {
    await stop();
    throw error;
  });

  return {
    stop,
    getOutput: () => output,
    createClient: (token?: string) =>
      token ? supertest.agent(url).set('Authorization', `Bearer ${token}`) : supertest.agent(url),
  };
}
