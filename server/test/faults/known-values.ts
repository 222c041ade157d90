import sharp from 'sharp';
import { SEED_ACCOUNTS } from '../../dev/seed/accounts.js';
import { selectIds } from '../support/seeded-server.js';
import type { KnownValues } from './request-arbitraries.js';

const OWNER_ID = `(SELECT id FROM users WHERE email = '${SEED_ACCOUNTS.owner.email}')`;
const WORKSPACE_ID =
  "(SELECT w.id FROM workspaces w JOIN facilities f ON f.id = facility_id WHERE name = 'Casa Mirasol')";
const MEMBERS = `memberships WHERE workspace_id = ${WORKSPACE_ID} AND role <> 'owner'`;

/** Each query selects ids that the seeded owner, made a moderator, can act on. A field may name several kinds. */
const QUERIES_BY_FIELD: Record<string, string[]> = {
  workspaceId: [`SELECT ${WORKSPACE_ID} AS id`],
  facilityId: [
    `SELECT facility_id AS id FROM workspaces WHERE id = ${WORKSPACE_ID}`,
    'SELECT id FROM facilities ORDER BY ahca_file_number DESC LIMIT 1',
  ],
  userId: [`SELECT user_id AS id FROM ${MEMBERS} AND status = 'active'`],
  userIds: [`SELECT user_id AS id FROM ${MEMBERS} AND status = 'active'`],
  membershipId: [`SELECT id FROM ${MEMBERS} AND status = 'active'`],
  inviteId: [`SELECT id FROM ${MEMBERS} AND status = 'invited'`],
  claimId: ["SELECT id FROM claims WHERE status = 'pending' ORDER BY created_at"],
  checkId: ["SELECT id FROM license_checks WHERE status = 'pending'"],
  requestId: ["SELECT id FROM listing_access_requests WHERE status = 'pending'"],
  grantId: ["SELECT id FROM listing_access_requests WHERE status = 'approved'"],
  reportId: ["SELECT id FROM reports WHERE status = 'open'"],
  threadId: [`SELECT thread_id AS id FROM thread_members WHERE user_id = ${OWNER_ID}`],
  postId: [
    `SELECT id FROM room_posts WHERE author_id = ${OWNER_ID} AND status = 'open' LIMIT 1`,
    `SELECT id FROM network_posts WHERE author_id = ${OWNER_ID} LIMIT 1`,
  ],
  sourceId: [`SELECT id FROM network_posts WHERE author_id <> ${OWNER_ID} LIMIT 1`],
  targetId: [`SELECT id FROM network_posts WHERE author_id <> ${OWNER_ID} LIMIT 1`],
  assignmentId: [`SELECT id FROM assignments WHERE workspace_id = ${WORKSPACE_ID} AND user_id = ${OWNER_ID}`],
  moduleId: ['SELECT id FROM training_modules ORDER BY id'],
  lessonId: ["SELECT lessons->0->>'id' AS id FROM training_modules ORDER BY training_modules.id LIMIT 1"],
  itemId: [
    'SELECT item_id AS id FROM checklist_edits ORDER BY 1 LIMIT 1',
    "SELECT id FROM library_items WHERE id = 'memory-care-license-act'",
  ],
  conversationId: [`SELECT id FROM conversations WHERE user_id = ${OWNER_ID}`],
  questionId: ['SELECT id FROM questions ORDER BY id LIMIT 20'],
  recordingId: ['SELECT id FROM recordings ORDER BY id'],
  citation: ['SELECT citation AS id FROM legal_sections ORDER BY 1'],
};

export async function loadKnownValues(): Promise<KnownValues> {
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  const knownValues: KnownValues = {
    photo: [photo.toString('base64')],
    email: [SEED_ACCOUNTS.agent.email, 'new@example.com'],
    cursor: [undefined],
    replacedOwnerId: [undefined],
    previousEditId: [undefined],
  };
  for (const [field, queries] of Object.entries(QUERIES_BY_FIELD)) {
    knownValues[field] = (await Promise.all(queries.map((sql) => selectIds(sql)))).flat();
  }
  return knownValues;
}

/** One id from each table that has a UUID key, most of them other people's: wrong references and id collisions. */
export function loadExistingIds(): Promise<string[]> {
  const tables = [
    'users',
    'facilities',
    'memberships',
    'claims',
    'messages',
    'room_posts',
    'network_posts',
    'checklist_edits',
    'conversations',
    'conversation_turns',
  ];
  return selectIds(tables.map((table) => `(SELECT id FROM ${table} LIMIT 1)`).join(' UNION ALL '));
}
