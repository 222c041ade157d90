import { randomUUID } from 'node:crypto';
import type { ThreadResponse } from '../../src/messages/messages.schemas.js';
import type { ThreadSource } from '../../src/messages/topic.js';
import { createClient } from '../support/test-server.js';
import { createUser, type TestUser } from './users.js';
import { createClaimedFacility } from './workspaces.js';

export function startThread(user: TestUser, sourceType: ThreadSource['sourceType'], sourceId: string) {
  return createClient(user).post('/threads').send({ sourceType, sourceId });
}

export function sendMessage(sender: TestUser, threadId: string, text = 'Test message', id: string = randomUUID()) {
  return createClient(sender).post(`/threads/${threadId}/messages`).send({ id, text });
}

export function markThreadRead(user: TestUser, threadId: string, sequenceNumber: number) {
  return createClient(user).put(`/threads/${threadId}/read-position`).send({ sequenceNumber });
}

/** Creates an empty thread that an agent started from an owner's facility. */
export async function createThread() {
  const claimedFacility = await createClaimedFacility();
  const agent = await createUser({ displayName: 'Test Agent' });
  const response = await startThread(agent, 'facility', claimedFacility.facility.id).expect(200);
  return { ...claimedFacility, agent, threadId: (response.body as ThreadResponse).id };
}
