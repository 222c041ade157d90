import { randomUUID } from 'node:crypto';
import type { ConversationResponse } from '../../src/assistant/assistant.schemas.js';
import { rebuildSearchIndex } from '../../src/assistant/retrieval/rebuild-search-index.js';
import type { LibraryItem } from '../../src/library/library-item.entity.js';
import { createLegalSection, createLibraryItem } from '../factories/content.js';
import { createUser, type TestUser } from '../factories/users.js';
import { createClaimedFacility } from '../factories/workspaces.js';
import { createClient, getManager, waitForJobs } from '../support/test-server.js';

export const QUESTION = 'When must the porch light be on?';

/** Creates an eligible owner, a legal section and a library item that both answer QUESTION. */
export async function createScenario(itemOverrides: Partial<LibraryItem> = {}) {
  const { owner, workspace } = await createClaimedFacility({}, await createUser({ aiEligible: true }));
  await createLegalSection();
  const item = await createLibraryItem(itemOverrides);
  await rebuildSearchIndex(getManager());
  return { owner, workspace, item, conversationId: randomUUID() };
}

export function postQuestion(user: TestUser, conversationId: string, overrides: object = {}) {
  return createClient(user)
    .post(`/assistant/conversations/${conversationId}/turns`)
    .send({ id: randomUUID(), question: QUESTION, ...overrides });
}

export async function getConversation(user: TestUser, id: string): Promise<ConversationResponse> {
  return (await createClient(user).get(`/assistant/conversations/${id}`).expect(200)).body as ConversationResponse;
}

export async function getLastTurn(user: TestUser, conversationId: string) {
  const turn = (await getConversation(user, conversationId)).turns.at(-1);
  if (!turn) throw new Error(`Conversation ${conversationId} has no turn`);
  return turn;
}

/** Returns the turn once its job has run. */
export async function askQuestion(user: TestUser, conversationId: string, overrides: object = {}) {
  await postQuestion(user, conversationId, overrides).expect(200);
  await waitForJobs();
  return getLastTurn(user, conversationId);
}
