import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { prepareDatabase } from '../../dev/prepare-database.js';
import { SEED_ACCOUNTS } from '../../dev/seed/accounts.js';
import { queryDatabase, startOwnerScenario, type Deployment } from './deployment.js';
import { createPrivateCluster, type PrivateCluster } from './private-cluster.js';
import { waitUntil, type ServerProcess } from './server-process.js';

type Scenario = Awaited<ReturnType<typeof startOwnerScenario>>;

const WRITER_COUNT = 4;
const INVITEE_EMAIL = 'invitee@example.com';
const INTACT_THREAD = { missingIds: [], extraRowCount: 0, hasSequenceGap: false };

// A test starts up to two server processes, which is slow on a busy machine.
vi.setConfig({ testTimeout: 180_000 });

let cluster: PrivateCluster;
let seededDatabaseUrl: string;

beforeAll(async () => {
  cluster = await createPrivateCluster();
  seededDatabaseUrl = await createTemporaryDatabase(cluster.url);
  await prepareDatabase(seededDatabaseUrl);
});

afterAll(() => cluster.remove());

/** Each writer sends messages until one fails. `injectFault` runs once 12 messages are acknowledged. */
async function writeUntilFailure({ server, sendMessage }: Scenario, injectFault: () => Promise<unknown>) {
  const acknowledgedIds: string[] = [];
  const writers = Array.from({ length: WRITER_COUNT }, async () => {
    for (;;) {
      const id = randomUUID();
      const response = await sendMessage(server, id).catch(() => undefined);
      if (!response?.ok) return { id, status: response?.status };
      acknowledgedIds.push(id);
    }
  });
  await waitUntil(() => acknowledgedIds.length >= 12);
  await injectFault();
  return { acknowledgedIds, failures: await Promise.all(writers) };
}

/** Retries the failed sends as the app does, then compares the thread's rows with the messages that were sent. */
async function retryAndCompareThread(
  { deployment, threadId, sendMessage }: Scenario,
  server: ServerProcess,
  { acknowledgedIds, failures }: Awaited<ReturnType<typeof writeUntilFailure>>,
) {
  for (const { id } of failures) await sendMessage(server, id).expect(200);
  const messages = await deployment.query<{ id: string; text: string; sequence_number: number }>(
    'SELECT id, text, sequence_number FROM messages WHERE thread_id = $1 ORDER BY sequence_number',
    [threadId],
  );
  const storedIds = messages.filter(({ text }) => text === 'Fault test').map(({ id }) => id);
  const sentIds = [...acknowledgedIds, ...failures.map(({ id }) => id)];
  return {
    missingIds: sentIds.filter((id) => !storedIds.includes(id)),
    extraRowCount: storedIds.length - sentIds.length,
    hasSequenceGap: messages.at(-1)?.sequence_number !== messages.length,
  };
}

/** Returns once the invite's job is running and waits for the SMTP server's greeting. */
async function startBlockedMailJob({ deployment, inviteMember }: Scenario): Promise<void> {
  deployment.smtpServer.pauseConnections();
  await inviteMember(INVITEE_EMAIL).expect(204);
  await waitUntil(() => deployment.smtpServer.countPausedConnections() > 0);
}

function waitForRow(deployment: Deployment, sql: string) {
  return waitUntil(async () => (await deployment.query(sql)).length > 0);
}

function waitForHealth(server: ServerProcess) {
  return waitUntil(async () => (await server.createClient().get('/health')).ok);
}

function hashTables(databaseUrl: string) {
  const hashSql = "SELECT md5(string_agg(t::text, '''' ORDER BY t::text)) FROM %I t";
  return queryDatabase(
    databaseUrl,
    `SELECT tablename, query_to_xml(format('${hashSql}', tablename), true, true, '')::text AS hash
      FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`,
  );
}

describe('a killed server', () => {
  it('loses no acknowledged write and duplicates no retried one', async () => {
    const scenario = await startOwnerScenario(seededDatabaseUrl);

    const writes = await writeUntilFailure(scenario, () => scenario.server.stop('SIGKILL'));
    const nextServer = await scenario.deployment.startServer();

    expect(await retryAndCompareThread(scenario, nextServer, writes)).toEqual(INTACT_THREAD);
  });

  it('leaves its running job to the next instance', async () => {
    const scenario = await startOwnerScenario(seededDatabaseUrl);
    const { deployment, server } = scenario;
    await startBlockedMailJob(scenario);

    await server.stop('SIGKILL');
    deployment.smtpServer.resumeConnections();
    await deployment.query("UPDATE pgboss.job SET started_on = started_on - expire_in WHERE state = 'active'");
    await deployment.startServer();
    await deployment.waitForJobs();

    expect(deployment.listMail(INVITEE_EMAIL)).toHaveLength(1);
  });
});

describe('a server that receives SIGTERM', () => {
  it('finishes the request in flight and exits with code 0', async () => {
    const { deployment, server, sendMessage } = await startOwnerScenario(seededDatabaseUrl);
    const lockHolder = new pg.Client(deployment.databaseUrl);
    await lockHolder.connect();
    onTestFinished(() => lockHolder.end());
    await lockHolder.query('BEGIN; SELECT 1 FROM threads FOR UPDATE');
    const status = sendMessage(server).then((response) => response.status);
    await waitForRow(deployment, "SELECT 1 FROM pg_stat_activity WHERE wait_event_type = 'Lock'");

    const exitCode = server.stop('SIGTERM');
    await waitUntil(() =>
      server
        .createClient()
        .get('/health')
        .then(
          () => false,
          () => true,
        ),
    );
    await lockHolder.query('COMMIT');

    expect({ status: await status, exitCode: await exitCode }).toEqual({ status: 200, exitCode: 0 });
  });
});

describe('a PostgreSQL restart', () => {
  it.each(['fast', 'immediate'] as const)('in %s mode gives 503s and loses no acknowledged write', async (mode) => {
    const scenario = await startOwnerScenario(seededDatabaseUrl);

    const writes = await writeUntilFailure(scenario, () => cluster.stop(mode));
    const responseWhileDown = await Promise.resolve(scenario.sendMessage(scenario.server)).finally(cluster.start);
    await waitForHealth(scenario.server);

    expect(writes.failures.map(({ status }) => status)).toEqual(Array(WRITER_COUNT).fill(503));
    expect(responseWhileDown.body).toMatchObject({ status: 503, code: 'service_unavailable' });
    expect(await retryAndCompareThread(scenario, scenario.server, writes)).toEqual(INTACT_THREAD);
  });

  it('records a job that finished while the database was down, without running it again', async () => {
    const scenario = await startOwnerScenario(seededDatabaseUrl);
    const { deployment, server } = scenario;
    await startBlockedMailJob(scenario);

    await cluster.stop('fast');
    deployment.smtpServer.resumeConnections();
    await waitUntil(() => deployment.listMail(INVITEE_EMAIL).length > 0).finally(cluster.start);
    await waitForHealth(server);
    await deployment.waitForJobs();

    expect(deployment.listMail(INVITEE_EMAIL)).toHaveLength(1);
  });
});

describe('an SMTP outage', () => {
  it('delays the mail of an acknowledged request until the SMTP server is back', async () => {
    const { deployment, inviteMember } = await startOwnerScenario(seededDatabaseUrl);
    deployment.smtpServer.refuseConnections();

    await inviteMember(INVITEE_EMAIL).expect(204);
    await waitForRow(deployment, "SELECT 1 FROM pgboss.job WHERE name = 'send-invite' AND state = 'retry'");
    deployment.smtpServer.resumeConnections();
    await deployment.waitForJobs();

    expect(deployment.listMail(INVITEE_EMAIL)).toHaveLength(1);
  });
});

describe('a database dump', () => {
  it('restores every row, the sessions and the queued mail to a working server', async () => {
    const { deployment, server, token, inviteMember } = await startOwnerScenario(seededDatabaseUrl);
    deployment.smtpServer.refuseConnections();
    await inviteMember(INVITEE_EMAIL).expect(204);
    await server.stop('SIGTERM');
    deployment.smtpServer.resumeConnections();
    const restoredUrl = await createTemporaryDatabase(cluster.url);

    await cluster.runTool('pg_dump', '--format=custom', '--file=sabal.dump', deployment.databaseUrl);
    await cluster.runTool('pg_restore', '--no-owner', '--single-transaction', `--dbname=${restoredUrl}`, 'sabal.dump');

    expect(await hashTables(restoredUrl)).toEqual(await hashTables(deployment.databaseUrl));
    const restoredServer = await deployment.startServer(restoredUrl);
    const search = await restoredServer.createClient(token).get('/facilities?query=casa mirasol').expect(200);
    expect(search.body.items[0].name).toBe('Casa Mirasol');
    await deployment.signIn(restoredServer, SEED_ACCOUNTS.agent);
    await waitUntil(() => deployment.listMail(INVITEE_EMAIL).length > 0);
  });
});
