import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Facility } from '../../src/directory/facility.entity.js';
import { postTarget } from '../../src/moderation/report-targets/post-target.js';
import type { NetworkPostPage } from '../../src/network/network.schemas.js';
import { createNetworkPost } from '../factories/network-posts.js';
import { blockUser, submitReport } from '../factories/safety.js';
import { createUser, type TestUser } from '../factories/users.js';
import { createClaimedFacility, revokeMembership } from '../factories/workspaces.js';
import { clock, createClient, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

type ClaimedFacility = Awaited<ReturnType<typeof createClaimedFacility>>;

async function listPosts(user: TestUser, query: object = {}): Promise<NetworkPostPage> {
  return (await createClient(user).get('/network-posts').query(query).expect(200)).body as NetworkPostPage;
}

function publishPost({ owner, workspace }: ClaimedFacility, text: string, id: string = randomUUID()) {
  return createClient(owner).post(`/workspaces/${workspace.id}/network-posts`).send({ id, text });
}

describe('posting', () => {
  it("shows a post to everyone with its facility's license number", async () => {
    const claimed = await createClaimedFacility({ name: 'Casa Azul', licenseNumber: '91234' });
    const id = randomUUID();

    await publishPost(claimed, ' We offer respite stays. ', id).expect(204);

    expect((await listPosts(await createUser())).items).toEqual([
      {
        id,
        text: 'We offer respite stays.',
        createdAt: clock.getNow().toISOString(),
        isOwn: false,
        author: { id: claimed.owner.id, displayName: 'Test Owner' },
        facility: { id: claimed.facility.id, name: 'Casa Azul', city: 'Hialeah', licenseNumber: '91234' },
      },
    ]);
  });

  it.each([
    [2000, 204],
    [2001, 422],
    [0, 422],
  ])('answers text of %i characters with %i', async (length, expectedStatus) => {
    const response = await publishPost(await createClaimedFacility(), 'a'.repeat(length));

    expect(response.status).toBe(expectedStatus);
  });

  it('keeps one post, with the latest text, after a retry', async () => {
    const claimed = await createClaimedFacility();
    const id = randomUUID();
    await publishPost(claimed, 'First', id);

    await publishPost(claimed, 'Edited', id).expect(204);

    expect((await listPosts(claimed.owner)).items).toMatchObject([{ text: 'Edited', isOwn: true }]);
  });

  it("refuses the id of another author's post", async () => {
    const post = await createNetworkPost(await createClaimedFacility());

    const response = await publishPost(await createClaimedFacility(), 'Other', post.id);

    expect(response.body).toMatchObject({ status: 409, code: 'id_conflict' });
  });

  it('lets the author delete a post', async () => {
    const claimed = await createClaimedFacility();
    const post = await createNetworkPost(claimed);

    await createClient(claimed.owner).delete(`/network-posts/${post.id}`).expect(204);

    expect((await listPosts(claimed.owner)).items).toEqual([]);
  });

  it('lets nobody else delete a post', async () => {
    const post = await createNetworkPost(await createClaimedFacility());
    const reader = await createUser();

    await createClient(reader).delete(`/network-posts/${post.id}`).expect(404);

    expect((await listPosts(reader)).items).toHaveLength(1);
  });
});

describe('the feed', () => {
  it('repeats no post when a new one arrives between pages', async () => {
    const claimed = await createClaimedFacility();
    for (let index = 0; index < 61; index++) await createNetworkPost(claimed);
    const firstPage = await listPosts(claimed.owner);
    clock.advanceTime({ seconds: 1 });
    await createNetworkPost(claimed);

    const secondPage = await listPosts(claimed.owner, { cursor: firstPage.nextCursor });
    const thirdPage = await listPosts(claimed.owner, { cursor: secondPage.nextCursor });

    const pages = [firstPage, secondPage, thirdPage];
    expect(pages.map(({ items }) => items.length)).toEqual([30, 30, 1]);
    expect(new Set(pages.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(61);
  });

  it('filters by county', async () => {
    await createNetworkPost(await createClaimedFacility({ county: 'Miami-Dade' }));
    const { id } = await createNetworkPost(await createClaimedFacility({ county: 'Lee' }));

    expect((await listPosts(await createUser(), { county: 'Lee' })).items).toMatchObject([{ id }]);
  });

  it("follows a change of the facility's county", async () => {
    const claimed = await createClaimedFacility({ county: 'Lee' });
    const { id } = await createNetworkPost(claimed);

    await getManager().update(Facility, claimed.facility.id, { county: 'Collier' });

    expect((await listPosts(claimed.owner, { county: 'Collier' })).items).toMatchObject([{ id }]);
    expect((await listPosts(claimed.owner, { county: 'Lee' })).items).toEqual([]);
  });

  it('hides posts both ways after a block', async () => {
    const [first, second] = [await createClaimedFacility(), await createClaimedFacility()];
    await createNetworkPost(first);
    await createNetworkPost(second);

    await blockUser(first.owner, second.owner);

    expect((await listPosts(first.owner)).items).toMatchObject([{ isOwn: true }]);
    expect((await listPosts(second.owner)).items).toMatchObject([{ isOwn: true }]);
  });

  it('hides a reported post from the reporter only', async () => {
    const post = await createNetworkPost(await createClaimedFacility());
    const reporter = await createUser();

    await submitReport(reporter, 'post', post.id).expect(204);

    expect((await listPosts(reporter)).items).toEqual([]);
    expect((await listPosts(await createUser())).items).toHaveLength(1);
  });

  it('leaves out a post that a moderator hid', async () => {
    const post = await createNetworkPost(await createClaimedFacility());

    await postTarget.hideContent?.(getManager(), post.id);

    expect((await listPosts(await createUser())).items).toEqual([]);
  });

  it('leaves out the posts of a former owner', async () => {
    const claimed = await createClaimedFacility();
    await createNetworkPost(claimed);

    await revokeMembership(claimed.workspace, claimed.owner);

    expect((await listPosts(await createUser())).items).toEqual([]);
  });
});
