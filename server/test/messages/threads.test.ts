import { describe, expect, it } from 'vitest';
import { Claim } from '../../src/claims/claim.entity.js';
import type { MessagePage, ThreadPage, ThreadResponse } from '../../src/messages/messages.schemas.js';
import { createFacility } from '../factories/facilities.js';
import { createNetworkPost } from '../factories/network-posts.js';
import { createRoomPost } from '../factories/rooms.js';
import { createThread, markThreadRead, sendMessage, startThread } from '../factories/threads.js';
import { createUser, type TestUser } from '../factories/users.js';
import { createClaimedFacility } from '../factories/workspaces.js';
import { clock, createClient, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

async function listThreads(user: TestUser, cursor?: string | null): Promise<ThreadPage> {
  return (await createClient(user).get('/threads').query({ cursor }).expect(200)).body as ThreadPage;
}

async function getUnreadCount(user: TestUser): Promise<unknown> {
  return (await createClient(user).get('/unread-message-count').expect(200)).body;
}

describe('starting a thread', () => {
  it('names the room and reaches its author', async () => {
    const claimed = await createClaimedFacility({ name: 'Casa Azul' });
    const room = await createRoomPost(claimed, { roomType: 'shared', monthlyRate: 3100 });

    const response = await startThread(await createUser(), 'room', room.id);

    expect(response.body).toMatchObject({
      counterpart: { id: claimed.owner.id },
      pendingTopic: { sourceType: 'room', facilityName: 'Casa Azul', room: { roomType: 'shared', monthlyRate: 3100 } },
      lastMessage: null,
    });
  });

  it('reaches the author of a network post', async () => {
    const claimed = await createClaimedFacility();
    const post = await createNetworkPost(claimed);

    const response = await startThread(await createUser(), 'post', post.id);

    expect((response.body as ThreadResponse).counterpart).toEqual({ id: claimed.owner.id, displayName: 'Test Owner' });
  });

  it('makes one thread when two owners start it at once', async () => {
    const [first, second] = [await createClaimedFacility(), await createClaimedFacility()];

    const responses = await Promise.all([
      startThread(first.owner, 'facility', second.facility.id).expect(200),
      startThread(second.owner, 'facility', first.facility.id).expect(200),
    ]);

    expect(new Set(responses.map(({ body }) => (body as ThreadResponse).id)).size).toBe(1);
  });

  it('refuses an unclaimed facility', async () => {
    const response = await startThread(await createUser(), 'facility', (await createFacility()).id);

    expect(response.body).toMatchObject({ status: 409, code: 'recipient_unavailable' });
  });

  it('refuses the room post of a former owner', async () => {
    const roomPost = await createRoomPost(await createClaimedFacility());
    await getManager().update(Claim, { userId: roomPost.authorId }, { status: 'revoked' });

    const response = await startThread(await createUser(), 'room', roomPost.id);

    expect(response.body).toMatchObject({ status: 409, code: 'recipient_unavailable' });
  });

  it('refuses a hidden room post', async () => {
    const room = await createRoomPost(await createClaimedFacility(), { isHidden: true });

    const response = await startThread(await createUser(), 'room', room.id);

    expect(response.body).toMatchObject({ status: 409, code: 'recipient_unavailable' });
  });

  it("refuses the caller's own facility", async () => {
    const { owner, facility } = await createClaimedFacility();

    const response = await startThread(owner, 'facility', facility.id);

    expect(response.body).toMatchObject({ status: 409, code: 'recipient_is_self' });
  });

  it('does not list an empty thread', async () => {
    const { owner } = await createThread();

    expect((await listThreads(owner)).items).toEqual([]);
  });

  it('attaches a topic only to a message that changes it', async () => {
    const { agent, threadId, ...claimed } = await createThread();
    const room = await createRoomPost(claimed);
    await sendMessage(agent, threadId);
    await startThread(agent, 'facility', claimed.facility.id);
    await sendMessage(agent, threadId);
    await startThread(agent, 'room', room.id);
    await sendMessage(agent, threadId);
    await sendMessage(agent, threadId);

    const response = await createClient(claimed.owner).get(`/threads/${threadId}/messages`);

    const sourceTypes = (response.body as MessagePage).items.map(({ topic }) => topic?.sourceType ?? null);
    expect(sourceTypes.toReversed()).toEqual(['facility', null, 'room', null]);
  });
});

describe('the thread list', () => {
  it('shows the last message and the unread count', async () => {
    const { owner, agent, threadId } = await createThread();
    await sendMessage(agent, threadId, 'First');
    await sendMessage(agent, threadId, 'Second');

    expect((await listThreads(owner)).items).toMatchObject([
      {
        counterpart: { displayName: 'Test Agent' },
        lastMessage: { text: 'Second', isOwn: false, sentAt: clock.getNow().toISOString() },
        unreadCount: 2,
      },
    ]);
  });

  it('pages from the most recently active thread', async () => {
    const { owner, facility } = await createClaimedFacility();
    const threadIds = [];
    for (let index = 0; index < 31; index++) {
      const agent = await createUser();
      const { id } = (await startThread(agent, 'facility', facility.id)).body as ThreadResponse;
      clock.advanceTime({ seconds: 1 });
      await sendMessage(agent, id);
      threadIds.unshift(id);
    }

    const firstPage = await listThreads(owner);
    const secondPage = await listThreads(owner, firstPage.nextCursor);

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(threadIds);
    expect(secondPage.nextCursor).toBeNull();
  });
});

describe('the unread count', () => {
  it("leaves out the user's own messages", async () => {
    const { owner, agent, threadId } = await createThread();
    await sendMessage(agent, threadId);
    await sendMessage(owner, threadId);

    expect(await getUnreadCount(owner)).toEqual({ unreadCount: 1 });
  });

  it('keeps a message that arrived after the read position', async () => {
    const { owner, agent, threadId } = await createThread();
    await sendMessage(agent, threadId);
    await sendMessage(agent, threadId);

    await markThreadRead(owner, threadId, 1).expect(204);

    expect(await getUnreadCount(owner)).toEqual({ unreadCount: 1 });
  });

  it('ignores an earlier read position that arrives late', async () => {
    const { owner, agent, threadId } = await createThread();
    await sendMessage(agent, threadId);
    await sendMessage(agent, threadId);
    await markThreadRead(owner, threadId, 2);

    await markThreadRead(owner, threadId, 1);

    expect(await getUnreadCount(owner)).toEqual({ unreadCount: 0 });
  });

  it('counts a message sent after a read position beyond the last message', async () => {
    const { owner, agent, threadId } = await createThread();
    await markThreadRead(owner, threadId, 50);

    await sendMessage(agent, threadId);

    expect(await getUnreadCount(owner)).toEqual({ unreadCount: 1 });
  });
});
