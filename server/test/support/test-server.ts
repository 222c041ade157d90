import { ConsoleLogger, type LoggerService } from '@nestjs/common';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import supertest from 'supertest';
import { DataSource, type EntityManager } from 'typeorm';
import { afterAll, beforeAll, beforeEach, inject, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { buildDevConfig } from '../../dev/dev-config.js';
import { InboxTransport } from '../../dev/inbox-transport.js';
import { resetDatabase } from '../../dev/reset-database.js';
import { createServer } from '../../src/create-server.js';
import { TestClock } from './test-clock.js';

interface TestServerOptions {
  /** Returns settings that override the dev configuration. */
  getEnvironment?: () => Record<string, string>;
  /** False keeps the rows of a costly beforeAll for the whole file. */
  shouldResetDatabase?: boolean;
  logger?: LoggerService;
}

export const clock = new TestClock();
export const inbox = new InboxTransport();

let app: NestFastifyApplication;
let databaseUrl: string;

/** Runs the real server on a temporary database for the calling file, and empties that database before each test. */
export function useTestServer({ getEnvironment, shouldResetDatabase = true, logger }: TestServerOptions = {}): void {
  beforeAll(async () => {
    const templateUrl = inject('templateDatabaseUrl');
    databaseUrl = await createTemporaryDatabase(templateUrl, templateUrl);
    const config = buildDevConfig({ DATABASE_URL: databaseUrl, ...getEnvironment?.() });
    clock.resetTime();
    app = await createServer(
      { config, clock, mailTransport: inbox },
      logger ?? new ConsoleLogger({ logLevels: ['error'] }),
    );
    await app.listen(0, '127.0.0.1');
  });

  beforeEach(async () => {
    if (shouldResetDatabase) await resetDatabase(app.get(DataSource));
    clock.resetTime();
    inbox.clearMessages();
  });

  afterAll(async () => {
    await app.close();
    await dropDatabase(databaseUrl);
  });
}

export function getApp(): NestFastifyApplication {
  return app;
}

export function getDatabaseUrl(): string {
  return databaseUrl;
}

export function getManager(): EntityManager {
  return app.get(DataSource).manager;
}

/** Returns an HTTP client that is signed in as `user`, or a guest's client. */
export function createClient(user?: { token: string }) {
  const client = supertest.agent(app.getHttpServer());
  return user ? client.set('Authorization', `Bearer ${user.token}`) : client;
}

/** Resolves once the workers have finished every queued job. */
export async function waitForJobs(): Promise<void> {
  const sql = "SELECT 1 FROM pgboss.job WHERE state < 'completed' AND name NOT LIKE '%pgboss%'";
  await vi.waitUntil(async () => (await getManager().query<unknown[]>(sql)).length === 0, {
    timeout: 30_000,
    interval: 25,
  });
}

/** Runs the scheduled job `name` now, and waits for it and for the jobs that it enqueues. */
export async function runSweep(name: string): Promise<void> {
  await getManager().query("INSERT INTO pgboss.job (name, data, policy) VALUES ($1, '{}', 'standard')", [name]);
  await waitForJobs();
}
