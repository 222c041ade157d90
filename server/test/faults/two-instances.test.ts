import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, inject, it } from 'vitest';
import { prepareDatabase } from '../../dev/prepare-database.js';
import { SEED_ACCOUNTS } from '../../dev/seed/accounts.js';
import { createDeployment, submitCode, type Deployment } from './deployment.js';
import type { ServerProcess } from './server-process.js';

let deployment: Deployment;
let servers: [ServerProcess, ServerProcess];
let ownerToken: string;
let moderatorToken: string;

beforeAll(async () => {
  deployment = await createDeployment(inject('templateDatabaseUrl'));
  await prepareDatabase(deployment.databaseUrl);
  servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
  [ownerToken, moderatorToken] = await Promise.all([
    deployment.signIn(servers[0], SEED_ACCOUNTS.owner),
    deployment.signIn(servers[1], SEED_ACCOUNTS.moderator),
  ]);
});

afterAll(() => deployment.remove());

/** Sends one request per input, all at once and alternating between the instances. Returns the sorted statuses. */
async function sendConcurrently<Input>(
  inputs: Input[],
  send: (server: ServerProcess, input: Input) => PromiseLike<{ status: number }>,
): Promise<number[]> {
  const responses = await Promise.all(inputs.map((input, index) => send(servers[index % 2 ? 1 : 0], input)));
  return responses.map(({ status }) => status).toSorted((first, second) => first - second);
}

async function findWorkspaceId(facilityName: string): Promise<string | undefined> {
  const sql = 'SELECT w.id FROM workspaces w JOIN facilities f ON f.id = w.facility_id WHERE f.name = $1';
  return (await deployment.query<{ id: string }>(sql, [facilityName]))[0]?.id;
}

async function inviteConcurrently(emails: string[]): Promise<number[]> {
  const path = `/workspaces/${await findWorkspaceId('Mirasol Gardens')}/invites`;
  return sendConcurrently(emails, (server, email) =>
    server.createClient(ownerToken).post(path).send({ id: randomUUID(), email, role: 'staff', language: 'en' }),
  );
}

describe('two instances on one database', () => {
  it('both start without an error when neither finds the job queues', () => {
    expect(servers.map((server) => server.getOutput()).join('')).not.toContain('"level":"error"');
  });

  it('confirm only one of two competing claims', async () => {
    const claims = await deployment.query<{ id: string; facility_id: string }>(
      `SELECT id, facility_id FROM claims WHERE facility_id =
        (SELECT facility_id FROM claims WHERE status = 'pending' GROUP BY 1 HAVING count(*) = 2)`,
    );

    const statuses = await sendConcurrently([...claims, ...claims.toReversed()], (server, { id }) =>
      server.createClient(moderatorToken).post(`/moderation/claims/${id}/confirmation`).send({}),
    );

    expect(statuses).toEqual([204, 409, 409, 409]);
    const sql = 'SELECT m.role FROM memberships m JOIN workspaces w ON w.id = m.workspace_id WHERE w.facility_id = $1';
    expect(await deployment.query(sql, [claims[0]?.facility_id])).toEqual([{ role: 'owner' }]);
  });

  it('transfer a workspace to only one successor', async () => {
    const workspaceId = await findWorkspaceId('Casa Mirasol');
    const membersSql = "SELECT id FROM memberships WHERE workspace_id = $1 AND status = 'active'";
    const successors = await deployment.query<{ id: string }>(`${membersSql} AND role <> 'owner'`, [workspaceId]);

    const statuses = await sendConcurrently(successors, (server, { id }) =>
      server.createClient(ownerToken).post(`/workspaces/${workspaceId}/ownership-transfer`).send({ membershipId: id }),
    );

    expect(statuses).toEqual([204, 403, 403]);
    expect(await deployment.query(`${membersSql} AND role = 'owner'`, [workspaceId])).toHaveLength(1);
  });

  it('invite an address once', async () => {
    const statuses = await inviteConcurrently(Array<string>(4).fill('twice@example.com'));

    expect(statuses).toEqual([204, 422, 422, 422]);
  });

  it('run each job once', async () => {
    const emails = Array.from({ length: 30 }, (_, index) => `invitee${index}@example.com`);

    await inviteConcurrently(emails);
    await deployment.waitForJobs();

    expect(emails.map((email) => deployment.listMail(email).length)).toEqual(emails.map(() => 1));
  });

  it('accept a sign-in code once', async () => {
    const code = await deployment.requestCode(servers[0], 'once@example.com');

    const statuses = await sendConcurrently([code, code, code, code], (server) =>
      submitCode(server, 'once@example.com', code),
    );

    expect(statuses).toEqual([200, 422, 422, 422]);
  });

  it('share the limit of five wrong guesses', async () => {
    const email = 'guess@example.com';
    const code = await deployment.requestCode(servers[0], email);
    const wrongCodes = Array<string>(8).fill(code === '000000' ? '000001' : '000000');

    await sendConcurrently(wrongCodes, (server, wrongCode) => submitCode(server, email, wrongCode));

    const storedCodes = await deployment.query('SELECT wrong_guess_count FROM sign_in_codes WHERE email = $1', [email]);
    expect(storedCodes).toEqual([{ wrong_guess_count: 5 }]);
    expect((await submitCode(servers[1], email, code)).status).toBe(422);
  });
});
