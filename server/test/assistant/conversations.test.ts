import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { ConversationPage } from '../../src/assistant/assistant.schemas.js';
import { Conversation } from '../../src/assistant/conversation.entity.js';
import { Turn } from '../../src/assistant/turn.entity.js';
import { assistantAnswerTarget } from '../../src/moderation/report-targets/assistant-answer-target.js';
import { Report } from '../../src/reports/report.entity.js';
import { createDraftTemplate } from '../factories/content.js';
import { submitReport } from '../factories/safety.js';
import { createUser, type TestUser } from '../factories/users.js';
import { revokeMembership } from '../factories/workspaces.js';
import { clock, createClient, getManager, useTestServer, waitForJobs } from '../support/test-server.js';
import { askQuestion, createScenario, getConversation, getLastTurn, postQuestion, QUESTION } from './scenario.js';

useTestServer();

/** Inserts a conversation with one turn per status, and no job. */
async function createConversation(user: TestUser, statuses: Turn['status'][]): Promise<string> {
  const [id, now] = [randomUUID(), clock.getNow()];
  await getManager().insert(Conversation, { id, userId: user.id, title: QUESTION, createdAt: now, lastAskedAt: now });
  const turns = statuses.map((status, position) => ({ conversationId: id, position, status, askedAt: now }));
  await getManager().insert(
    Turn,
    turns.map((turn) => ({ ...turn, question: QUESTION })),
  );
  return id;
}

async function listConversations(user: TestUser, query: object = {}): Promise<ConversationPage> {
  return (await createClient(user).get('/assistant/conversations').query(query).expect(200)).body as ConversationPage;
}

describe('answers without a model', () => {
  it('answers with the guidance and the quote', async () => {
    const { owner, workspace, item, conversationId } = await createScenario();

    const { answer } = await askQuestion(owner, conversationId, { workspaceId: workspace.id });

    expect(answer).toMatchObject({
      guidance: [{ id: item.id, summary: 'The porch light works.' }],
      citations: [{ citation: '999.01(1)', quote: '(1) A facility must keep its porch light on at night.' }],
      modelText: null,
    });
  });

  it('cites nothing for an off-topic question', async () => {
    const { owner, conversationId } = await createScenario();

    const turn = await askQuestion(owner, conversationId, { question: 'Who won the baseball championship?' });

    expect(turn).toMatchObject({ status: 'answered', answer: { citations: [], guidance: [] } });
  });

  it('answers a follow-up on the subject of the previous question', async () => {
    const { owner, conversationId } = await createScenario();
    await askQuestion(owner, conversationId);

    const { answer } = await askQuestion(owner, conversationId, { question: 'How long is that?' });

    expect(answer?.citations).toMatchObject([{ citation: '999.01(1)' }]);
  });

  it('returns a cited draft for a draft request', async () => {
    const { owner, conversationId } = await createScenario();
    const { title, body } = await createDraftTemplate();

    const { answer } = await askQuestion(owner, conversationId, { question: 'Write a porch repair notice' });

    expect(answer).toMatchObject({ draft: { title, body }, citations: [{ citation: '999.01(1)' }] });
  });
});

describe('locked text', () => {
  it.each(['an existing', 'an unknown'])('gives no member guidance to a non-member of %s workspace', async (kind) => {
    const { workspace, conversationId } = await createScenario();
    const workspaceId = kind === 'an existing' ? workspace.id : randomUUID();

    const { answer } = await askQuestion(await createUser({ aiEligible: true }), conversationId, { workspaceId });

    expect(answer).toMatchObject({ guidance: [], citations: [{ citation: '999.01(1)' }] });
  });

  it('withholds saved guidance once the membership ends', async () => {
    const { owner, workspace, conversationId } = await createScenario();
    await askQuestion(owner, conversationId, { workspaceId: workspace.id });

    await revokeMembership(workspace, owner);

    expect((await getLastTurn(owner, conversationId)).answer).toMatchObject({ guidance: [], hasLockedText: true });
  });
});

describe('turns', () => {
  it('stores a replayed question once', async () => {
    const { owner, conversationId } = await createScenario();
    const id = randomUUID();

    await Promise.all([1, 2].map(() => postQuestion(owner, conversationId, { id }).expect(200)));
    await waitForJobs();

    expect((await getConversation(owner, conversationId)).turns).toMatchObject([{ id, status: 'answered' }]);
  });

  it('refuses a question while an answer is pending', async () => {
    const { owner } = await createScenario();

    const response = await postQuestion(owner, await createConversation(owner, ['pending']));

    expect(response.body).toMatchObject({ status: 409, code: 'answer_pending' });
  });

  it('fails a turn whose job was lost', async () => {
    const { owner } = await createScenario();
    const id = await createConversation(owner, ['pending']);

    clock.advanceTime({ minutes: 3 });

    expect(await getConversation(owner, id)).toMatchObject({ turnCount: 0, turns: [{ status: 'failed' }] });
  });

  it('accepts one of two simultaneous questions as turn 50, in place of a failed turn', async () => {
    const { owner } = await createScenario();
    const id = await createConversation(owner, [...Array<'answered'>(49).fill('answered'), 'failed']);

    const responses = await Promise.all([postQuestion(owner, id), postQuestion(owner, id)]);
    await waitForJobs();

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200, 409]));
    expect((await getConversation(owner, id)).turns).toHaveLength(50);
  });

  it('refuses turn 51', async () => {
    const { owner } = await createScenario();
    const id = await createConversation(owner, Array<'answered'>(50).fill('answered'));

    expect((await postQuestion(owner, id)).body).toMatchObject({ status: 409, code: 'turn_limit_reached' });
  });

  it.each([' ', 'a'.repeat(1001), 'a\0'])('refuses invalid question %#', async (question) => {
    const user = await createUser({ aiEligible: true });

    expect((await postQuestion(user, randomUUID(), { question })).status).toBe(422);
  });
});

describe('conversations', () => {
  it('pages through conversations of the same time without a repeat', async () => {
    const user = await createUser({ aiEligible: true });
    const ids = await Promise.all(Array.from({ length: 31 }, () => createConversation(user, ['answered'])));

    const firstPage = await listConversations(user);
    const secondPage = await listConversations(user, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(ids.toSorted().toReversed());
  });

  it('deletes a conversation with its turns', async () => {
    const user = await createUser({ aiEligible: true });
    const id = await createConversation(user, ['answered']);

    await createClient(user).delete(`/assistant/conversations/${id}`).expect(204);

    expect([(await listConversations(user)).items, await getManager().count(Turn)]).toEqual([[], 0]);
  });

  it('keeps a conversation from other accounts', async () => {
    const { owner, conversationId } = await createScenario();
    const turn = await askQuestion(owner, conversationId);
    const otherUser = await createUser({ aiEligible: true });

    const responses = [
      await createClient(otherUser).get(`/assistant/conversations/${conversationId}`),
      await createClient(otherUser).delete(`/assistant/conversations/${conversationId}`),
      await submitReport(otherUser, 'assistant_answer', turn.id),
      await postQuestion(otherUser, conversationId),
    ];

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 409]);
    expect((await listConversations(otherUser)).items).toEqual([]);
  });

  it('copies a reported answer to the queue and hides it from the reporter', async () => {
    const { owner, conversationId } = await createScenario();
    const { id } = await askQuestion(owner, conversationId);

    await submitReport(owner, 'assistant_answer', id).expect(204);

    expect(await getManager().find(Report)).toMatchObject([{ contentCopy: `${QUESTION}\n\n999.01(1)` }]);
    expect(await getLastTurn(owner, conversationId)).toMatchObject({ status: 'hidden', answer: null });
  });

  it('withholds an answer that a moderator hid', async () => {
    const { owner, conversationId } = await createScenario();
    const { id } = await askQuestion(owner, conversationId);

    await assistantAnswerTarget.hideContent?.(getManager(), id);

    expect(await getLastTurn(owner, conversationId)).toMatchObject({ status: 'hidden', answer: null });
  });
});
