import { describe, expect, it } from 'vitest';
import { Report, type ReportTargetType } from '../../src/reports/report.entity.js';
import { createQuestion } from '../factories/content.js';
import { createNetworkPost } from '../factories/network-posts.js';
import { createThread, sendMessage } from '../factories/threads.js';
import { createModerator, createUser, type TestUser } from '../factories/users.js';
import { createClaimedFacility } from '../factories/workspaces.js';
import { resolveReport } from '../support/moderation.js';
import { createClient, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

async function reportAndHide(reporter: TestUser, targetType: ReportTargetType, targetId: string): Promise<void> {
  await createClient(reporter).post('/reports').send({ targetType, targetId, reason: 'other' }).expect(204);
  const report = await getManager().findOneByOrFail(Report, { targetId });
  await resolveReport(await createModerator(), report, 'hide').expect(204);
}

describe('hiding reported content', () => {
  it("removes a network post from another reader's feed, and no other post", async () => {
    const claimedFacility = await createClaimedFacility();
    const reportedPost = await createNetworkPost(claimedFacility);
    const otherPost = await createNetworkPost(claimedFacility);

    await reportAndHide(await createUser(), 'post', reportedPost.id);

    const response = await createClient(await createUser()).get('/network-posts');
    expect(response.body.items).toMatchObject([{ id: otherPost.id }]);
  });

  it("withholds a message's text from its sender, in the thread and in the thread list", async () => {
    const { agent, owner, threadId } = await createThread();
    const { body: message } = await sendMessage(agent, threadId);

    await reportAndHide(owner, 'message', message.id);

    const client = createClient(agent);
    expect((await client.get(`/threads/${threadId}/messages`)).body.items).toMatchObject([{ text: null }]);
    expect((await client.get('/threads')).body.items).toMatchObject([{ lastMessage: { text: null } }]);
  });

  it("removes a question from another learner's sessions", async () => {
    await createQuestion({ id: 'reported' });
    await createQuestion({ id: 'other' });

    await reportAndHide(await createUser(), 'question', 'reported');

    const query = { scope: 'all', questionCount: 10 };
    const response = await createClient(await createUser())
      .get('/study/session-questions')
      .query(query);
    expect(response.body.items).toMatchObject([{ id: 'other' }]);
  });

  it('replaces a sample question with a free one', async () => {
    for (const id of ['first', 'reported', 'second']) await createQuestion({ id, isSample: true });
    await createQuestion({ id: 'a-locked-question', isFree: false });
    await createQuestion({ id: 'free' });

    await reportAndHide(await createUser(), 'question', 'reported');

    const response = await createClient().get('/study/sample-questions');
    expect(response.body.items).toMatchObject([{ id: 'first' }, { id: 'second' }, { id: 'free' }]);
  });
});
