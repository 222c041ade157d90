import { describe, expect, it } from 'vitest';
import { SEED_ACCOUNTS } from '../../dev/seed/accounts.js';
import { PURGE_DELAY_DAYS } from '../../src/account/purge.service.js';
import type { TestUser } from '../factories/users.js';
import { selectIds, signInSeedAccount, useSeededServer } from '../support/seeded-server.js';
import { clock, createClient, getManager, runSweep, waitForJobs } from '../support/test-server.js';
import { recordFullActivity } from './activity.js';

useSeededServer();

async function purgeAccount(user: TestUser): Promise<void> {
  await createClient(user).post('/account/deletion').expect(204);
  await waitForJobs();
  clock.advanceTime({ days: PURGE_DELAY_DAYS + 1 });
  await runSweep('purge-deleted-accounts');
}

/** Returns the tables of `schemas` that have a row with any of `values`, in a column of any type. */
async function findTablesContaining(values: string[], schemas = ['public', 'pgboss']): Promise<string[]> {
  const tables = await selectIds(
    "SELECT format('%I.%I', schemaname, tablename) AS id FROM pg_tables WHERE schemaname = ANY($1) ORDER BY 1",
    [schemas],
  );
  const patterns = values.map((value) => `%${value}%`);
  const queries = tables.map(
    (table) => `(SELECT '${table}' AS id FROM ${table} t WHERE to_jsonb(t)::text LIKE ANY($1) LIMIT 1)`,
  );
  return selectIds(queries.join(' UNION ALL '), [patterns]);
}

/** Returns the messages and posts that the seed gave the user. */
function listSeededTexts({ id }: TestUser): Promise<string[]> {
  return selectIds(
    `SELECT text AS id FROM messages WHERE sender_id = $1 AND length(text) > 30
      UNION SELECT text FROM network_posts WHERE author_id = $1`,
    [id],
  );
}

/** Returns the rows that belong to the workspaces of other owners, without the column that names their user. */
async function readOtherWorkspaces(userId: string): Promise<string[]> {
  const workspaceIds = "SELECT workspace_id FROM memberships WHERE role = 'owner' AND user_id <> $1";
  const historyQueries = ['checklist_edits', 'assignments', 'network_posts'].map(
    (table) => `SELECT (to_jsonb(t) - 'user_id')::text AS id FROM ${table} t WHERE workspace_id IN (${workspaceIds})`,
  );
  const queries = [
    ...historyQueries,
    `SELECT t::text FROM workspaces t WHERE id IN (${workspaceIds})`,
    `SELECT t::text FROM memberships t WHERE workspace_id IN (${workspaceIds}) AND user_id <> $1`,
    `SELECT t::text FROM lesson_completions t
      WHERE assignment_id IN (SELECT id FROM assignments WHERE workspace_id IN (${workspaceIds}))`,
  ];
  return selectIds(`${queries.join(' UNION ALL ')} ORDER BY 1`, [userId]);
}

describe('the purge', () => {
  it.each([SEED_ACCOUNTS.manager, SEED_ACCOUNTS.agent, SEED_ACCOUNTS.otherOwner])(
    'leaves no name, address, text or photo of the $label in any table',
    async (account) => {
      const { user, text, photos } = await recordFullActivity(account);
      const photoHexStrings = photos.map((photo) => photo.toString('hex'));
      const traces = [user.displayName, user.email, text, ...photoHexStrings, ...(await listSeededTexts(user))];
      const tablesBefore = await findTablesContaining(traces);

      await purgeAccount(user);

      expect(tablesBefore).toEqual(expect.arrayContaining(['public.proof_photos', 'public.reports', 'public.users']));
      expect(await findTablesContaining(traces)).toEqual([]);
      // A finished job keeps the ids of its payload until pg-boss deletes it.
      expect(await findTablesContaining([user.id], ['public'])).toEqual([]);
    },
  );

  it.each([SEED_ACCOUNTS.secondStaff, SEED_ACCOUNTS.expiredOwner])(
    "of the $label keeps other people's workspaces, with their history",
    async (account) => {
      const user = await signInSeedAccount(account);
      const rowsBefore = await readOtherWorkspaces(user.id);

      await purgeAccount(user);

      expect(await findTablesContaining([user.email])).toEqual([]);
      expect(await readOtherWorkspaces(user.id)).toEqual(rowsBefore);
    },
  );

  it('has an index for every foreign key that a deletion follows', async () => {
    const unindexedKeys = await getManager().query(
      `SELECT conrelid::regclass::text AS table_name, pg_get_constraintdef(oid) AS definition FROM pg_constraint
        WHERE contype = 'f' AND connamespace = 'public'::regnamespace
          AND (confdeltype IN ('c', 'n') OR confrelid IN (SELECT conrelid FROM pg_constraint WHERE confdeltype = 'c')
            OR confrelid IN ('users'::regclass, 'workspaces'::regclass))
          AND NOT EXISTS (SELECT 1 FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL)`,
    );

    expect(unindexedKeys).toEqual([]);
  });
});
