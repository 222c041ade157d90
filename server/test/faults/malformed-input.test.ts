import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { DataSource, type EntityMetadata } from 'typeorm';
import { beforeAll, describe, expect, it } from 'vitest';
import { resetDatabase } from '../../dev/reset-database.js';
import { SEED_ACCOUNTS } from '../../dev/seed/accounts.js';
import { Facility } from '../../src/directory/facility.entity.js';
import { User } from '../../src/users/user.entity.js';
import { createClaim } from '../factories/cases.js';
import { createFacility } from '../factories/facilities.js';
import type { TestUser } from '../factories/users.js';
import { OPERATIONS } from '../support/openapi-operations.js';
import { signInSeedAccount, useSeededServer } from '../support/seeded-server.js';
import { createClient, getApp, getManager } from '../support/test-server.js';
import { loadExistingIds, loadKnownValues } from './known-values.js';
import {
  buildRequestSchema,
  buildValidArbitrary,
  listBoundaryValues,
  listFields,
  malformedValueArbitrary,
  replaceField,
  type GeneratedRequest,
  type KnownValues,
  type Operation,
} from './request-arbitraries.js';

const SEED = 429;
const MAX_VALID_REQUEST_COUNT = 100;
const MALFORMED_VALUES_PER_FIELD = 5;
/** A rule refuses these for the seeded owner, or they need a mailed code. They still reach their service. */
const REFUSED_OPERATION_IDS = ['checkSignInCode', 'signIn', 'leaveWorkspace', 'requestDeletion'];
const STATE_DEPENDENT_STATUSES = [401, 403, 404, 409, 429];
const MALFORMED_BODIES: [contentType: string, body: string][] = [
  ['application/json', '{"id":'],
  ['application/json', 'null'],
  ['application/json', '{"__proto__":{"id":1},"constructor":{"prototype":1}}'],
  ['application/json', `${'['.repeat(40_000)}${']'.repeat(40_000)}`],
  ['application/json', JSON.stringify({ text: 'x'.repeat(200_000) })],
  ['application/json; charset=utf-99', '{}'],
  ['application/x-www-form-urlencoded', 'email=%ff&email=%00&id[a]=1'],
  ['text/plain', 'text'],
];

let actor: TestUser;
let knownValues: KnownValues;
let existingIds: string[];
let isSeedChanged = false;

useSeededServer();

function isUserData(entity: EntityMetadata): boolean {
  const isRoot = entity.target === User || entity.target === Facility || entity.tableName === 'sign_in_codes';
  return isRoot || entity.foreignKeys.some(({ referencedEntityMetadata }) => isUserData(referencedEntityMetadata));
}

function listUserTables(): string[] {
  return getApp()
    .get(DataSource)
    .entityMetadatas.filter(isUserData)
    .map(({ tableName }) => tableName);
}

/** One statement fills every table, because foreign keys are checked at its end. */
async function restoreSeed(): Promise<void> {
  await resetDatabase(getApp().get(DataSource), isUserData);
  const inserts = listUserTables().map((table) => `copy_${table} AS (INSERT INTO ${table} TABLE seed_${table})`);
  await getManager().query(`WITH ${inserts.join(', ')} SELECT 1`);
  isSeedChanged = false;
}

beforeAll(async () => {
  actor = await signInSeedAccount(SEED_ACCOUNTS.owner);
  await getManager().update(User, { id: actor.id }, { role: 'moderator', examPrepAccess: true });
  await createClaim(actor, await createFacility());
  const { workspaceId, moduleId } = await loadKnownValues();
  await createClient(actor)
    .post(`/workspaces/${String(workspaceId?.[0])}/assignments`)
    .send({
      id: randomUUID(),
      moduleId: moduleId?.[0],
      userIds: [actor.id],
      dueDate: new Date().toISOString().slice(0, 10),
    })
    .expect(200);
  knownValues = await loadKnownValues();
  existingIds = await loadExistingIds();
  for (const table of listUserTables()) await getManager().query(`CREATE TABLE seed_${table} AS TABLE ${table}`);
});

/** URLSearchParams also encodes unpaired surrogates, on which encodeURIComponent throws. */
function encodeParameter(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return new URLSearchParams({ value: text }).toString().slice('value='.length);
}

function createRequest({ method, path }: Operation, request: GeneratedRequest) {
  const query = Object.entries(request.query).flatMap(([name, values]) =>
    [values ?? []].flat().map((value) => `${name}=${encodeParameter(value)}`),
  );
  const url = path.replace(/\{(\w+)\}/g, (_match, name: string) => encodeParameter(request.path[name]));
  return createClient(actor)[method](query.length > 0 ? `${url}?${query.join('&')}` : url);
}

async function sendRequest(operation: Operation, request: GeneratedRequest): Promise<number> {
  const { status } = await createRequest(operation, request).send(request.body as object | undefined);
  if (operation.method !== 'get' && status < 300) isSeedChanged = true;
  return status;
}

/** An earlier success may have used up the row, as a decision does, so a refused request is repeated on the seed. */
async function sendMutatedRequest(operation: Operation, request: GeneratedRequest): Promise<number> {
  const status = await sendRequest(operation, request);
  if (!isSeedChanged || !STATE_DEPENDENT_STATUSES.includes(status)) return status;
  await restoreSeed();
  return sendRequest(operation, request);
}

/** Returns the first generated request that succeeds, or else the last one. */
async function findAcceptedRequest(operation: Operation, requests: GeneratedRequest[]) {
  let result = { request: { path: {}, query: {} } as GeneratedRequest, status: 0 };
  for (const request of requests) {
    result = { request, status: await sendRequest(operation, request) };
    if (result.status < 300 || result.status >= 500) break;
  }
  return result;
}

/** A new client id keeps the server from treating a mutated request as a replay. */
function renewClientIds(request: GeneratedRequest): GeneratedRequest {
  const idFields = ['id', 'editId'].filter((field) => Object.hasOwn(request.body ?? {}, field));
  return idFields.reduce(
    (result, field) => replaceField(result, ['body', field], randomUUID()) as GeneratedRequest,
    request,
  );
}

async function listServerErrors(operation: Operation, validRequest: GeneratedRequest): Promise<string[]> {
  const serverErrors = [];
  for (const [index, field] of listFields(buildRequestSchema(operation)).entries()) {
    const malformedValues = fc.sample(malformedValueArbitrary, {
      seed: SEED + index,
      numRuns: MALFORMED_VALUES_PER_FIELD,
    });
    for (const value of [...listBoundaryValues(field, existingIds), ...malformedValues]) {
      const request = replaceField(renewClientIds(validRequest), field.path, value) as GeneratedRequest;
      const status = await sendMutatedRequest(operation, request);
      if (status >= 500) serverErrors.push(`${field.path.join('.')} = ${JSON.stringify(value)?.slice(0, 100)}`);
    }
  }
  for (const [contentType, body] of operation.requestBody ? MALFORMED_BODIES : []) {
    const { status } = await createRequest(operation, validRequest).set('Content-Type', contentType).send(body);
    if (status >= 500) serverErrors.push(`${contentType} body = ${body.slice(0, 40)}`);
  }
  return serverErrors;
}

describe('malformed and oversized input', () => {
  it.each(OPERATIONS)('never gives a 500 from $operationId', async (operation) => {
    if (isSeedChanged) await restoreSeed();
    const isRefused = REFUSED_OPERATION_IDS.includes(operation.operationId);
    const arbitrary = buildValidArbitrary(buildRequestSchema(operation), knownValues);
    const requests = fc.sample(arbitrary, { seed: SEED, numRuns: isRefused ? 1 : MAX_VALID_REQUEST_COUNT });
    const { request, status } = await findAcceptedRequest(operation, requests as GeneratedRequest[]);

    const serverErrors = await listServerErrors(operation, request);

    expect(serverErrors).toEqual([]);
    expect(status, 'the status of the request before its mutation').toBeLessThan(isRefused ? 500 : 300);
  });
});
