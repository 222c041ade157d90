import { describe, expect, it } from 'vitest';
import { Facility } from '../../src/directory/facility.entity.js';
import { User } from '../../src/users/user.entity.js';
import { createRoomPost } from '../factories/rooms.js';
import { createUser } from '../factories/users.js';
import { createClaimedFacility } from '../factories/workspaces.js';
import { clock, createClient, getManager, useTestServer } from '../support/test-server.js';
import { getPage, listBoardIds } from './room-requests.js';

useTestServer();

async function createPostAndViewer() {
  const claimed = await createClaimedFacility();
  return { owner: claimed.owner, post: await createRoomPost(claimed), viewer: await createUser() };
}

async function countWaitingLocks(): Promise<number> {
  const rows = await getManager().query<unknown[]>(
    `SELECT 1 FROM pg_locks WHERE NOT granted AND relation = 'room_posts'::regclass
     AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`,
  );
  return rows.length;
}

describe('room board', () => {
  it('applies the county, room type and price filters together', async () => {
    const claimed = await createClaimedFacility();
    const expectedPost = await createRoomPost(claimed, { monthlyRate: 4000 });
    await createRoomPost(claimed, { monthlyRate: 4001 });
    await createRoomPost(claimed, { monthlyRate: 0 });
    await createRoomPost(claimed, { roomType: 'shared' });
    await createRoomPost(await createClaimedFacility({ county: 'Broward' }));

    const ids = await listBoardIds(claimed.owner, { county: 'Miami-Dade', roomType: 'private', maxRate: 4000 });

    expect(ids).toEqual([expectedPost.id]);
  });

  it("follows a change of the facility's county", async () => {
    const claimed = await createClaimedFacility({ county: 'Lee' });
    const { id } = await createRoomPost(claimed);

    await getManager().update(Facility, claimed.facility.id, { county: 'Collier' });

    expect(await listBoardIds(claimed.owner, { county: 'Collier' })).toEqual([id]);
    expect(await listBoardIds(claimed.owner, { county: 'Lee' })).toEqual([]);
  });

  it('lists a post that is created during a county change under the new county', async () => {
    const claimed = await createClaimedFacility({ county: 'Lee' });

    const { pendingPost } = await getManager().transaction(async (manager) => {
      await manager.update(Facility, claimed.facility.id, { county: 'Collier' });
      const insertion = createRoomPost(claimed);
      await expect.poll(countWaitingLocks, { timeout: 10_000 }).toBe(1);
      return { pendingPost: insertion };
    });
    const { id } = await pendingPost;

    expect(await listBoardIds(claimed.owner, { county: 'Collier' })).toEqual([id]);
  });

  it.each([{ status: 'closed' as const }, { isHidden: true }])('omits a post with %j', async (overrides) => {
    await createRoomPost(await createClaimedFacility(), overrides);

    expect(await listBoardIds(await createUser())).toEqual([]);
  });

  it.each(['suspendedAt', 'deletionRequestedAt'])('omits the posts of an author with %s', async (column) => {
    const { owner, viewer } = await createPostAndViewer();

    await getManager().update(User, owner.id, { [column]: clock.getNow() });

    expect(await listBoardIds(viewer)).toEqual([]);
  });

  it('omits the posts of an author whom the viewer blocked', async () => {
    const { owner, viewer } = await createPostAndViewer();

    await createClient(viewer).put(`/blocks/${owner.id}`);

    expect(await listBoardIds(viewer)).toEqual([]);
  });

  it('omits the posts of an author who blocked the viewer', async () => {
    const { owner, viewer } = await createPostAndViewer();

    await createClient(owner).put(`/blocks/${viewer.id}`);

    expect(await listBoardIds(viewer)).toEqual([]);
  });

  it('omits a reported post for its reporter only', async () => {
    const { post, viewer } = await createPostAndViewer();

    await createClient(viewer).post('/reports').send({ targetType: 'room', targetId: post.id, reason: 'spam' });

    expect(await listBoardIds(viewer)).toEqual([]);
    expect(await listBoardIds(await createUser())).toEqual([post.id]);
  });

  it('pages 61 posts of one instant as 30, 30 and 1 while a new post arrives', async () => {
    const claimed = await createClaimedFacility();
    await Promise.all(Array.from({ length: 61 }, () => createRoomPost(claimed)));

    const firstPage = await getPage(claimed.owner, '/room-posts');
    clock.advanceTime({ minutes: 1 });
    await createRoomPost(claimed);
    const secondPage = await getPage(claimed.owner, '/room-posts', { cursor: firstPage.nextCursor });
    const thirdPage = await getPage(claimed.owner, '/room-posts', { cursor: secondPage.nextCursor });

    const pages = [firstPage, secondPage, thirdPage];
    expect(pages.map(({ items }) => items.length)).toEqual([30, 30, 1]);
    expect(new Set(pages.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(61);
  });

  it("pages an author's open posts before newer closed ones", async () => {
    const claimed = await createClaimedFacility();
    await createRoomPost(claimed);
    clock.advanceTime({ days: 1 });
    await Promise.all(Array.from({ length: 30 }, () => createRoomPost(claimed, { status: 'closed' })));

    const firstPage = await getPage(claimed.owner, '/room-posts/mine');
    const secondPage = await getPage(claimed.owner, '/room-posts/mine', { cursor: firstPage.nextCursor });

    expect(firstPage.items[0]?.status).toBe('open');
    expect(secondPage).toMatchObject({ items: [{ status: 'closed' }], nextCursor: null });
  });
});
