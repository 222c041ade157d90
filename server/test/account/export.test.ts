import { beforeAll, describe, expect, it } from 'vitest';
import { Not } from 'typeorm';
import { SEED_ACCOUNTS } from '../../dev/seed/accounts.js';
import type { AccountExport } from '../../src/account/account.schemas.js';
import { User } from '../../src/users/user.entity.js';
import { selectIds, useSeededServer } from '../support/seeded-server.js';
import { createClient, getManager } from '../support/test-server.js';
import { recordFullActivity } from './activity.js';

/** The export's record for each foreign key to users. */
const RECORDS_BY_FOREIGN_KEY: Record<string, string> = {
  'assignments.user_id': 'trainingAssignments',
  'blocks.blocker_id': 'blocks',
  'checklist_edits.user_id': 'checklistEdits',
  'claims.user_id': 'claims',
  'conversations.user_id': 'conversations',
  'law_watch_reads.user_id': 'lawWatchReads',
  'license_checks.user_id': 'licenseChecks',
  'listing_access_requests.user_id': 'listingAccessRequests',
  'memberships.user_id': 'memberships',
  'messages.sender_id': 'sentMessages',
  'model_consents.user_id': 'modelConsents',
  'network_posts.author_id': 'networkPosts',
  'reports.reporter_id': 'reports',
  'room_posts.author_id': 'roomPosts',
  'saved_contacts.user_id': 'savedContacts',
  'study_attempts.user_id': 'studyAttempts',
};

/** The reason for each foreign key to users that the export leaves out. */
const OMITTED_FOREIGN_KEYS: Record<string, string> = {
  'blocks.blocked_id': 'A block is not disclosed',
  'decisions.moderator_id': 'The decisions are about other people',
  'decisions.subject_id': "The log is the moderators'; each request has its own outcome",
  'latest_attempts.user_id': 'Derived from study_attempts',
  'reports.author_id': 'It would disclose who reported the user',
  'sessions.user_id': 'Credentials',
  'thread_members.user_id': 'Read state, derived from the messages',
  'threads.first_user_id': 'Each sent message names its thread',
  'threads.second_user_id': 'Each sent message names its thread',
};

let activity: Awaited<ReturnType<typeof recordFullActivity>>;
let accountExport: AccountExport;

useSeededServer();

beforeAll(async () => {
  activity = await recordFullActivity(SEED_ACCOUNTS.owner);
  accountExport = (await createClient(activity.user).get('/account/export').expect(200)).body;
});

describe('the account export', () => {
  it('exports or deliberately omits every foreign key to users', async () => {
    const foreignKeys = await selectIds(
      `SELECT conrelid::regclass || '.' || attname AS id FROM pg_constraint
        JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1] WHERE confrelid = 'users'::regclass`,
    );

    expect(foreignKeys.toSorted()).toEqual(
      Object.keys({ ...RECORDS_BY_FOREIGN_KEY, ...OMITTED_FOREIGN_KEYS }).toSorted(),
    );
  });

  it.each(Object.entries(RECORDS_BY_FOREIGN_KEY))("has exactly the user's rows of %s", async (foreignKey, name) => {
    const [table] = foreignKey.split('.');

    const rows = await selectIds(`SELECT 1 AS id FROM ${table} WHERE ${foreignKey} = $1`, [activity.user.id]);

    expect(accountExport.records[name]).toHaveLength(rows.length);
  });

  it('has rows of every kind for a user who has done everything', () => {
    const emptyRecords = Object.entries(accountExport.records).filter(([, rows]) => rows.length === 0);

    expect(emptyRecords).toEqual([]);
  });

  it("has the user's profile and text", () => {
    expect(accountExport.profile).toMatchObject({ email: activity.user.email, displayName: activity.user.displayName });
    expect(accountExport.records.sentMessages).toContainEqual(expect.objectContaining({ text: activity.text }));
  });

  it('has no proof photo, as the privacy notice says', () => {
    const json = JSON.stringify(accountExport);
    const encodings = activity.photos.flatMap((jpeg) => [jpeg.toString('base64'), JSON.stringify(jpeg)]);

    expect(encodings).not.toEqual([]);
    expect(encodings.filter((encoding) => json.includes(encoding))).toEqual([]);
  });

  it("has no other person's name, address or message, and names no moderator, reporter or blocker", async () => {
    const { user, moderator, counterpart, counterpartText } = activity;
    const otherUsers = await getManager().findBy(User, { id: Not(user.id) });
    const identities = otherUsers.flatMap(({ displayName, email }) => [displayName, email]);
    const json = JSON.stringify(accountExport);

    const leaks = [...identities, counterpartText, moderator.id, counterpart.owner.id].filter((value) =>
      json.includes(value),
    );

    expect(leaks).toEqual([]);
  });
});
