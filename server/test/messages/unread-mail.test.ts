import { describe, expect, it } from 'vitest';
import { UnreadMailService } from '../../src/messages/unread-mail.service.js';
import { User } from '../../src/users/user.entity.js';
import { blockUser } from '../factories/safety.js';
import { createThread, markThreadRead, sendMessage } from '../factories/threads.js';
import { clock, getApp, getManager, inbox, runSweep, useTestServer, waitForJobs } from '../support/test-server.js';

useTestServer();

async function createUnreadThread() {
  const thread = await createThread();
  await sendMessage(thread.agent, thread.threadId, 'Is the garden room free?').expect(200);
  return thread;
}

function runSweepAfter(minutes: number): Promise<void> {
  clock.advanceTime({ minutes });
  return runSweep('queue-unread-message-mail');
}

describe('the e-mail for an unread message', () => {
  it('names the sender after 10 minutes, without the text', async () => {
    const { owner } = await createUnreadThread();

    await runSweepAfter(10);

    const mails = inbox.listMessages(owner.email);
    expect(mails).toHaveLength(1);
    expect(mails[0]?.text).toContain('Test Agent');
    expect(JSON.stringify(mails)).not.toContain('garden');
  });

  it('is not sent after 9 minutes', async () => {
    const { owner } = await createUnreadThread();

    await runSweepAfter(9);

    expect(inbox.listMessages(owner.email)).toEqual([]);
  });

  it('is sent once while the thread stays unread', async () => {
    const { owner, agent, threadId } = await createUnreadThread();
    await runSweepAfter(10);
    await sendMessage(agent, threadId);

    await runSweepAfter(10);

    expect(inbox.listMessages(owner.email)).toHaveLength(1);
  });

  it('is sent again for a message that follows a read', async () => {
    const { owner, agent, threadId } = await createUnreadThread();
    await runSweepAfter(10);
    await markThreadRead(owner, threadId, 1);
    await sendMessage(agent, threadId);

    await runSweepAfter(10);

    expect(inbox.listMessages(owner.email)).toHaveLength(2);
  });

  it('is sent once by simultaneous sweeps', async () => {
    const { owner } = await createUnreadThread();
    clock.advanceTime({ minutes: 10 });

    await Promise.all([1, 2, 3].map(() => getApp().get(UnreadMailService).queueDueMail()));
    await waitForJobs();

    expect(inbox.listMessages(owner.email)).toHaveLength(1);
  });

  it("is in the recipient's language", async () => {
    const { owner } = await createUnreadThread();
    await getManager().update(User, { id: owner.id }, { language: 'es' });

    await runSweepAfter(10);

    expect(inbox.listMessages(owner.email)).toMatchObject([{ subject: 'Tiene un mensaje sin leer en Sabal' }]);
  });

  it.each<[string, (thread: Awaited<ReturnType<typeof createThread>>) => PromiseLike<unknown>]>([
    ['read the message', ({ owner, threadId }) => markThreadRead(owner, threadId, 1)],
    ['blocked the sender', ({ owner, agent }) => blockUser(owner, agent)],
    ['turned it off', ({ owner }) => getManager().update(User, { id: owner.id }, { isMessageEmailEnabled: false })],
  ])('is not sent when the recipient has %s', async (_name, applyChange) => {
    const thread = await createUnreadThread();
    await applyChange(thread);

    await runSweepAfter(10);

    expect(inbox.listMessages(thread.owner.email)).toEqual([]);
  });
});
