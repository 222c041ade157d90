import { describe, expect, it } from 'vitest';
import { Report } from '../../src/reports/report.entity.js';
import { RoomPost } from '../../src/rooms/room-post.entity.js';
import { User } from '../../src/users/user.entity.js';
import { createQuestion } from '../factories/content.js';
import { createRoomPost } from '../factories/rooms.js';
import { createUser, type TestUser } from '../factories/users.js';
import { createClaimedFacility } from '../factories/workspaces.js';
import { createClient, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

function submitReport(reporter: TestUser, targetType: string, targetId: string) {
  return createClient(reporter).post('/reports').send({ targetType, targetId, reason: 'spam' });
}

describe('report submission', () => {
  it('keeps a copy of a room post that its author deletes', async () => {
    const post = await createRoomPost(await createClaimedFacility(), { notes: 'Garden view' });
    await submitReport(await createUser(), 'room', post.id).expect(204);

    await getManager().delete(RoomPost, post.id);

    expect(await getManager().find(Report)).toMatchObject([
      { authorId: post.authorId, status: 'open', contentCopy: 'Test Facility\n1 × private, $4,000\nGarden view' },
    ]);
  });

  it("deletes the copy with its author's account", async () => {
    const author = await createUser();
    await submitReport(await createUser(), 'user', author.id).expect(204);

    await getManager().delete(User, author.id);

    expect(await getManager().count(Report)).toBe(0);
  });

  it('stores one report for simultaneous submissions', async () => {
    const [reporter, author] = [await createUser(), await createUser()];

    await Promise.all([1, 2].map(() => submitReport(reporter, 'user', author.id).expect(204)));

    expect(await getManager().count(Report)).toBe(1);
  });

  it('returns 404 for a room post that a moderator has hidden', async () => {
    const post = await createRoomPost(await createClaimedFacility(), { isHidden: true });

    const response = await submitReport(await createUser(), 'room', post.id);

    expect(response.status).toBe(404);
  });

  it.each([
    [true, 204],
    [false, 404],
  ])('answers a report of a locked question with examPrepAccess %s with %i', async (examPrepAccess, expectedStatus) => {
    const question = await createQuestion({ isFree: false, isSample: false });

    const response = await submitReport(await createUser({ examPrepAccess }), 'question', question.id);

    expect(response.status).toBe(expectedStatus);
  });

  it("refuses a report of the caller's own content", async () => {
    const claimedFacility = await createClaimedFacility();
    const post = await createRoomPost(claimedFacility);

    const response = await submitReport(claimedFacility.owner, 'room', post.id);

    expect(response.body).toMatchObject({ status: 409, code: 'own_account' });
  });

  it('refuses a targetId that is not a UUID', async () => {
    const response = await submitReport(await createUser(), 'room', 'not-a-uuid');

    expect(response.body).toMatchObject({ status: 422, fieldErrors: [{ field: 'targetId' }] });
  });
});
