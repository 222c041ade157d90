import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { SEED_ACCOUNTS } from '../../dev/seed/accounts.js';
import { REGISTRATION } from '../support/sign-in.js';
import { startSmtpServer } from '../support/smtp-server.js';
import { startServerProcess, waitUntil, type ServerProcess } from './server-process.js';

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

export async function queryDatabase<Row extends object>(databaseUrl: string, sql: string, values: unknown[] = []) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** A copy of the database at `templateUrl` with an SMTP server. `remove` also kills the servers started on it. */
export async function createDeployment(templateUrl: string) {
  const databaseUrl = await createTemporaryDatabase(templateUrl, templateUrl);
  const smtpServer = await startSmtpServer();
  const serverStarts: Promise<ServerProcess>[] = [];
  const query = <Row extends object>(sql: string, values?: unknown[]) => queryDatabase<Row>(databaseUrl, sql, values);
  const listMail = (email: string) => smtpServer.messages.filter(({ recipients }) => recipients.includes(email));

  const requestCode = async (server: ServerProcess, email: string) => {
    const mailCount = listMail(email).length;
    await server.createClient().post('/auth/codes').send({ email, language: 'en' }).expect(204);
    const findCode = () =>
      listMail(email)
        .slice(mailCount)
        .flatMap(({ source }) => /^Subject: (\d{6}) /m.exec(source)?.[1] ?? [])[0];
    return waitUntil(findCode);
  };

  return {
    databaseUrl,
    smtpServer,
    query,
    listMail,
    requestCode,
    startServer: (serverDatabaseUrl = databaseUrl) => {
      const serverStart = startServerProcess(serverDatabaseUrl, smtpServer.url);
      serverStarts.push(serverStart);
      return serverStart;
    },
    /** Returns the session token. */
    signIn: async (server: ServerProcess, { email }: { email: string }): Promise<string> =>
      (await submitCode(server, email, await requestCode(server, email)).expect(200)).body.token,
    waitForJobs: () =>
      waitUntil(async () => {
        const jobs = await query("SELECT 1 FROM pgboss.job WHERE state < 'completed' AND name LIKE 'send-%'");
        return jobs.length === 0;
      }),
    remove: async () => {
      await Promise.allSettled(serverStarts.map(async (serverStart) => (await serverStart).stop()));
      await smtpServer.stop();
      await dropDatabase(databaseUrl);
    },
  };
}

export function submitCode(server: ServerProcess, email: string, code: string) {
  return server.createClient().post('/auth/sessions').send({ email, code, language: 'en', registration: REGISTRATION });
}

/** Starts one server on a copy of a seeded database for the current test, with the seeded owner signed in. */
export async function startOwnerScenario(seededDatabaseUrl: string) {
  const deployment = await createDeployment(seededDatabaseUrl);
  onTestFinished(deployment.remove, 60_000);
  const server = await deployment.startServer();
  const token = await deployment.signIn(server, SEED_ACCOUNTS.owner);
  const threadId: string = (await server.createClient(token).get('/threads').expect(200)).body.items[0].id;
  const { workspaceId } = (await server.createClient(token).get('/memberships').expect(200)).body.items[0];
  return {
    deployment,
    server,
    token,
    threadId,
    sendMessage: (target: ServerProcess, id: string = randomUUID()) =>
      target.createClient(token).post(`/threads/${threadId}/messages`).send({ id, text: 'Fault test' }),
    inviteMember: (email: string) =>
      server
        .createClient(token)
        .post(`/workspaces/${workspaceId}/invites`)
        .send({ id: randomUUID(), email, role: 'staff', language: 'en' }),
  };
}
