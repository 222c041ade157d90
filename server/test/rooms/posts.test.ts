import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { RoomPost } from '../../src/rooms/room-post.entity.js';
import { MAX_OPEN_POSTS_PER_FACILITY } from '../../src/rooms/room-posts.service.js';
import { createRoomPost } from '../factories/rooms.js';
import { createUser } from '../factories/users.js';
import { createClaimedFacility } from '../factories/workspaces.js';
import { clock, createClient, getManager, useTestServer } from '../support/test-server.js';
import { getPage, listBoardIds, ROOM_TERMS, sendRoomPost } from './room-requests.js';

useTestServer();

describe('room posts', () => {
  it("shows a new post on the board of the facility's county", async () => {
    await sendRoomPost(await createClaimedFacility()).expect(200);

    const { items } = await getPage(await createUser(), '/room-posts', { county: 'Miami-Dade' });

    expect(items).toMatchObject([{ ...ROOM_TERMS, status: 'open', facility: { licenseNumber: '90001' } }]);
  });

  it('stores one post for a repeated id', async () => {
    const claimed = await createClaimedFacility();
    const id = randomUUID();

    await Promise.all([1, 2].map(() => sendRoomPost(claimed, { id }).expect(200)));

    expect(await listBoardIds(claimed.owner)).toEqual([id]);
  });

  it('stores the rate that was edited before a retry', async () => {
    const claimed = await createClaimedFacility();
    const id = randomUUID();
    await sendRoomPost(claimed, { id, monthlyRate: 4200 });

    const response = await sendRoomPost(claimed, { id, monthlyRate: 4500 });

    expect(response.body.monthlyRate).toBe(4500);
  });

  it('accepts the upper limit of every field', async () => {
    const limits = { count: 50, monthlyRate: 50_000, availableFrom: '2028-01-15', notes: 'n'.repeat(500) };

    const response = await sendRoomPost(await createClaimedFacility(), limits);

    expect(response.body).toMatchObject(limits);
  });

  it.each([
    ['count', 0],
    ['count', 51],
    ['monthlyRate', -1],
    ['monthlyRate', 50_001],
    ['monthlyRate', 4200.5],
    ['availableFrom', '2028-01-16'],
    ['availableFrom', '2027-02-30'],
    ['notes', 'NUL \0'],
  ])('refuses the %s %j', async (field, value) => {
    const response = await sendRoomPost(await createClaimedFacility(), { [field]: value });

    expect(response.body).toMatchObject({ status: 422, fieldErrors: [{ field }] });
  });

  it('keeps the limit of open posts under simultaneous requests', async () => {
    const claimed = await createClaimedFacility();

    await Promise.all(Array.from({ length: MAX_OPEN_POSTS_PER_FACILITY + 3 }, () => sendRoomPost(claimed)));

    expect(await getManager().count(RoomPost)).toBe(MAX_OPEN_POSTS_PER_FACILITY);
  });

  it('updates the terms', async () => {
    const claimed = await createClaimedFacility();
    const post = await createRoomPost(claimed);

    const response = await createClient(claimed.owner).put(`/room-posts/${post.id}`).send(ROOM_TERMS);

    expect(response.body).toMatchObject(ROOM_TERMS);
  });

  it('moves a confirmed post to the top of the board', async () => {
    const claimed = await createClaimedFacility();
    const olderPost = await createRoomPost(claimed);
    clock.advanceTime({ days: 1 });
    const newerPost = await createRoomPost(claimed);
    clock.advanceTime({ days: 1 });

    await createClient(claimed.owner).post(`/room-posts/${olderPost.id}/confirm`).expect(200);

    expect(await listBoardIds(claimed.owner)).toEqual([olderPost.id, newerPost.id]);
  });

  it.each([
    ['put', '', 409],
    ['post', '/confirm', 409],
    ['post', '/close', 200],
    ['delete', '', 204],
  ] as const)(
    'answers %s /room-posts/:postId%s with %i once eligibility has ended',
    async (method, path, expectedStatus) => {
      const claimed = await createClaimedFacility({ licenseStatus: 'revoked' });
      const post = await createRoomPost(claimed);

      const response = await createClient(claimed.owner)[method](`/room-posts/${post.id}${path}`).send(ROOM_TERMS);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it.each([
    ['put', ''],
    ['post', '/confirm'],
    ['post', '/close'],
    ['delete', ''],
  ] as const)("leaves another user's post unchanged on %s /room-posts/:postId%s", async (method, path) => {
    const post = await createRoomPost(await createClaimedFacility());
    clock.advanceTime({ hours: 1 });

    await createClient(await createUser())
      [method](`/room-posts/${post.id}${path}`)
      .send(ROOM_TERMS);

    expect(await getManager().find(RoomPost)).toEqual([post]);
  });
});
