import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { MessageList, MessagePage } from '../../src/messages/messages.schemas.js';
import { messageTarget } from '../../src/moderation/report-targets/message-target.js';
import { User } from '../../src/users/user.entity.js';
import { blockUser, submitReport } from '../factories/safety.js';
import { createThread, markThreadRead, sendMessage, startThread } from '../factories/threads.js';
import { createUser, type TestUser } from '../factories/users.js';
import { clock, createClient, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

async function listNewMessages(user: TestUser, threadId: string, after = 0) {
  const response = await createClient(user).get(`/threads/${threadId}/new-messages`).query({ after }).expect(200);
  return (response.body as MessageList).items;
}

async function listThreadStatuses(user: TestUser, threadId: string): Promise<number[]> {
  const responses = [
    await createClient(user).get(`/threads/${threadId}`),
    await createClient(user).get(`/threads/${threadId}/messages`),
    await createClient(user).get(`/threads/${threadId}/new-messages?after=0`),
    await markThreadRead(user, threadId, 1),
    await sendMessage(user, threadId),
  ];
  return responses.map(({ status }) => status);
}

async function createThreadWithMessage() {
  const thread = await createThread();
  const messageId = randomUUID();
  await sendMessage(thread.agent, thread.threadId, 'Hello', messageId).expect(200);
  return { ...thread, messageId };
}

describe('sending', () => {
  it('makes one message from simultaneous retries', async () => {
    const { owner, agent, threadId } = await createThread();
    const id = randomUUID();

    await Promise.all([1, 2, 3].map(() => sendMessage(agent, threadId, 'Hello', id).expect(200)));
    await sendMessage(agent, threadId, 'Next');

    expect(await listNewMessages(owner, threadId)).toMatchObject([
      { id, sequenceNumber: 1 },
      { text: 'Next', sequenceNumber: 2 },
    ]);
  });

  it('loses none for a polling reader when two people send at once', async () => {
    const { owner, agent, threadId } = await createThread();
    const texts = Array.from({ length: 20 }, (_, index) => `Message ${index}`);
    const received: MessageList['items'] = [];

    const sends = texts.map((text, index) => sendMessage(index % 2 ? owner : agent, threadId, text).expect(200));
    const allSent = Promise.all(sends);
    while (received.at(-1)?.sequenceNumber !== texts.length) {
      received.push(...(await listNewMessages(owner, threadId, received.at(-1)?.sequenceNumber)));
    }
    await allSent;

    expect(received).toHaveLength(texts.length);
    expect(new Set(received.map(({ text }) => text))).toEqual(new Set(texts));
  });

  it("does not return another sender's message for its id", async () => {
    const { owner, threadId, messageId } = await createThreadWithMessage();

    const response = await sendMessage(owner, threadId, 'Other', messageId);

    expect(response.body).toMatchObject({ status: 409, code: 'id_conflict' });
  });

  it.each([
    [' \n ', 'too_small'],
    ['a'.repeat(2001), 'too_large'],
  ])('refuses text outside the limits (%#)', async (text, code) => {
    const { agent, threadId } = await createThread();

    const response = await sendMessage(agent, threadId, text);

    expect(response.body).toMatchObject({ status: 422, fieldErrors: [{ field: 'text', code }] });
  });
});

describe('reading', () => {
  it('pages back without a repeat when a message arrives between pages', async () => {
    const { owner, agent, threadId } = await createThread();
    for (let index = 0; index < 32; index++) await sendMessage(agent, threadId);
    const path = `/threads/${threadId}/messages`;
    const firstPage = (await createClient(owner).get(path)).body as MessagePage;
    await sendMessage(agent, threadId);

    const response = await createClient(owner).get(path).query({ cursor: firstPage.nextCursor });

    expect(response.body).toMatchObject({ items: [{ sequenceNumber: 2 }, { sequenceNumber: 1 }], nextCursor: null });
  });

  it.each(['-1', '1.5', '99999999999', 'abc'])('refuses after=%s', async (after) => {
    const { agent, threadId } = await createThread();

    const response = await createClient(agent).get(`/threads/${threadId}/new-messages`).query({ after });

    expect(response.status).toBe(422);
  });

  it('keeps a third user out of the thread', async () => {
    const { threadId } = await createThreadWithMessage();

    expect(await listThreadStatuses(await createUser(), threadId)).toEqual([404, 404, 404, 404, 404]);
  });
});

describe('blocks', () => {
  it.each(['owner', 'agent'] as const)('closes the thread to the %s when the owner blocks the agent', async (role) => {
    const thread = await createThreadWithMessage();

    await blockUser(thread.owner, thread.agent);

    expect(await listThreadStatuses(thread[role], thread.threadId)).toEqual([404, 404, 404, 404, 404]);
    expect((await createClient(thread[role]).get('/threads')).body).toMatchObject({ items: [] });
    expect((await createClient(thread[role]).get('/unread-message-count')).body).toEqual({ unreadCount: 0 });
  });

  it('answers a blocked user as it answers for an account awaiting deletion', async () => {
    const { owner, agent, facility } = await createThread();
    await blockUser(owner, agent);
    const blockedResponse = await startThread(agent, 'facility', facility.id).expect(409);
    await getManager().update(User, { id: owner.id }, { deletionRequestedAt: clock.getNow() });

    const deletedResponse = await startThread(await createUser(), 'facility', facility.id);

    expect(blockedResponse.body).toEqual(deletedResponse.body);
  });

  it('restores the history after an unblock', async () => {
    const { owner, agent, threadId } = await createThreadWithMessage();
    await blockUser(owner, agent);

    await createClient(owner).delete(`/blocks/${agent.id}`);

    expect(await listNewMessages(owner, threadId)).toMatchObject([{ text: 'Hello' }]);
  });
});

describe('reports', () => {
  it('hides a reported message from the reporter only', async () => {
    const { owner, agent, threadId, messageId } = await createThreadWithMessage();

    await submitReport(owner, 'message', messageId).expect(204);

    const thread = await createClient(owner).get(`/threads/${threadId}`);
    expect(thread.body).toMatchObject({ lastMessage: { text: null }, unreadCount: 0 });
    expect(await listNewMessages(owner, threadId)).toMatchObject([{ text: null }]);
    expect(await listNewMessages(agent, threadId)).toMatchObject([{ text: 'Hello' }]);
  });

  it('hides a message that a moderator hid from both people', async () => {
    const { owner, agent, threadId, messageId } = await createThreadWithMessage();

    await messageTarget.hideContent?.(getManager(), messageId);

    expect(await listNewMessages(owner, threadId)).toMatchObject([{ text: null }]);
    expect(await listNewMessages(agent, threadId)).toMatchObject([{ text: null }]);
  });

  it('refuses a report from outside the thread', async () => {
    const { messageId } = await createThreadWithMessage();

    const response = await submitReport(await createUser(), 'message', messageId);

    expect(response.status).toBe(404);
  });
});
