import type { ServerResponse } from 'node:http';
import { describe, expect, it, vi } from 'vitest';
import { createDraftTemplate } from '../factories/content.js';
import type { TestUser } from '../factories/users.js';
import { revokeMembership } from '../factories/workspaces.js';
import { replyWithJson, replyWithText, useModelStub, type ModelHandler } from '../support/model-stub.js';
import { createClient, useTestServer, waitForJobs } from '../support/test-server.js';
import { askQuestion, createScenario, getLastTurn, postQuestion, QUESTION } from './scenario.js';

const stub = useModelStub();
useTestServer({
  getEnvironment: () => ({
    ASSISTANT_MODEL_URL: `${stub.url}/`,
    ASSISTANT_MODEL_NAME: 'test-model',
    ASSISTANT_MODEL_API_KEY: 'test-key',
    ASSISTANT_MODEL_TIMEOUT_SECONDS: '3',
  }),
});

function saveConsent(user: TestUser, isGranted: boolean) {
  return createClient(user).put('/assistant/model-consent').send({ isGranted }).expect(204);
}

async function createConsentedScenario(handleRequest: ModelHandler) {
  const scenario = await createScenario();
  await saveConsent(scenario.owner, true);
  stub.handleRequest = handleRequest;
  return scenario;
}

describe('consent', () => {
  it.each([
    ['undecided', []],
    ['declined', [true, false]],
  ])('sends nothing to the model while consent is %s', async (modelConsent, decisions) => {
    const { owner, conversationId } = await createScenario();
    for (const isGranted of decisions) await saveConsent(owner, isGranted);

    const { answer } = await askQuestion(owner, conversationId);

    expect(stub.requests).toEqual([]);
    expect(answer).toMatchObject({ citations: [{ citation: '999.01(1)' }], hasModelFailed: false });
    expect((await createClient(owner).get('/assistant/setup')).body).toMatchObject({ modelConsent });
  });
});

describe('answers with a model', () => {
  it('sends the question and the readable passages as a chat completion', async () => {
    const { owner, item, conversationId } = await createConsentedScenario(replyWithText('At night [1].'));

    await askQuestion(owner, conversationId);

    const content: unknown = expect.stringContaining(`porch light on at night.\n\nQuestion: ${QUESTION}`);
    const messages = [{ role: 'system' }, { role: 'user', content }];
    const body = { model: 'test-model', stream: false, max_tokens: 900, messages };
    expect(stub.requests).toMatchObject([{ url: '/v1/chat/completions', authorization: 'Bearer test-key', body }]);
    expect(JSON.stringify(stub.requests)).not.toContain(item.summary);
  });

  it('responds with a pending turn while the model works, and with its text afterwards', async () => {
    const heldResponses: ServerResponse[] = [];
    const { owner, conversationId } = await createConsentedScenario((response) => heldResponses.push(response));

    const { body } = await postQuestion(owner, conversationId).expect(200);
    const heldResponse = await vi.waitUntil(() => heldResponses[0], { timeout: 30_000 });
    replyWithText('<think>Source 1.</think>At **night** [1]. Also at noon [7].')(heldResponse);
    await waitForJobs();

    expect(body).toMatchObject({ turns: [{ status: 'pending', answer: null }] });
    const expectedAnswer = { modelText: 'At **night**.', citations: [{ citation: '999.01(1)' }] };
    expect((await getLastTurn(owner, conversationId)).answer).toMatchObject(expectedAnswer);
  });

  it('finds no source when every citation is invented', async () => {
    const { owner, conversationId } = await createConsentedScenario(replyWithText('At noon, per s. 429.999, F.S.'));

    const { answer } = await askQuestion(owner, conversationId);

    expect(answer).toMatchObject({ modelText: null, citations: [] });
  });

  it.each<[string, ModelHandler]>([
    ['never responds', () => undefined],
    ['stalls in the body', (response) => response.write('{"choices":')],
    ['closes the connection', (response) => response.destroy()],
    ['is loading', replyWithJson(503, { error: { code: 503, message: 'Loading model', type: 'unavailable_error' } })],
    ['sends no JSON', (response) => response.end('<html>')],
    ['sends no content', replyWithText(null)],
    ['sends a NUL character', replyWithText('At\0night [1].')],
    ['reaches max_tokens', replyWithText('At night [1], unless', 'length')],
    ['sends too many bytes', replyWithText(`<think>${'a'.repeat(70_000)}</think>At night [1].`)],
  ])('falls back to the passages when the server %s', async (_description, handleRequest) => {
    const { owner, conversationId } = await createConsentedScenario(handleRequest);

    const { answer } = await askQuestion(owner, conversationId);

    expect(answer).toMatchObject({ modelText: null, hasModelFailed: true, citations: [{ citation: '999.01(1)' }] });
  });

  it('withholds text worded from member guidance once the membership ends, in the export too', async () => {
    const { owner, workspace, conversationId } = await createConsentedScenario(replyWithText('Member wording [1].'));
    await askQuestion(owner, conversationId, { workspaceId: workspace.id });

    await revokeMembership(workspace, owner);

    const { text: exportText } = await createClient(owner).get('/account/export').expect(200);
    expect((await getLastTurn(owner, conversationId)).answer).toMatchObject({ modelText: null, hasLockedText: true });
    expect(exportText).toContain(QUESTION);
    expect(exportText).not.toContain('Member wording');
  });
});

describe('drafts with a model', () => {
  it.each([
    ["Dear [Resident's name], the porch closes on May 3.", true],
    ['Dear Ana Ruiz, the porch closes on [Date].', false],
    ["Dear [Resident's name], s. 429.999 closes the porch.", false],
  ])('takes "%s" in place of the template: %s', async (text, isModelWritten) => {
    const { owner, conversationId } = await createConsentedScenario(replyWithText(text));
    const template = await createDraftTemplate();

    const { answer } = await askQuestion(owner, conversationId, { question: 'Draft a porch repair notice for May 3' });

    expect(answer?.draft).toMatchObject({ body: isModelWritten ? text : template.body, isModelWritten });
  });
});
