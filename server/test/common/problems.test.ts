import { describe, expect, it, vi } from 'vitest';
import { createUser } from '../factories/users.js';
import { signInWithCode } from '../support/sign-in.js';
import { createClient, inbox, useTestServer } from '../support/test-server.js';

const logger = { log: vi.fn(), warn: vi.fn(), error: vi.fn() };

useTestServer({ logger, getEnvironment: () => ({ STRICT_RATE_LIMIT_PER_MINUTE: '5' }) });

describe('logs', () => {
  it('hold no address, code, token or query text', async () => {
    const { body } = await signInWithCode('ana@example.com');
    const code = inbox.listMessages('ana@example.com')[0]?.subject.slice(0, 6);

    await createClient(body).get('/profile?search=private-text');

    const loggedText = JSON.stringify([logger.log.mock.calls, logger.error.mock.calls]);
    expect(loggedText).toContain('"route":"/profile"');
    expect(loggedText).not.toMatch(new RegExp(`ana@example|${code}|${body.token}|private-text`));
  });
});

describe('error responses', () => {
  it('use application/problem+json for an unknown route', async () => {
    const response = await createClient().get('/unknown');

    expect([response.type, response.body.code]).toEqual(['application/problem+json', 'not_found']);
  });

  it('name the invalid field', async () => {
    const response = await createClient(await createUser())
      .patch('/profile')
      .send({ displayName: 'a'.repeat(61) });

    expect(response.body).toMatchObject({ status: 422, fieldErrors: [{ field: 'displayName', code: 'too_large' }] });
  });

  it('refuse a NUL character in text', async () => {
    const response = await createClient(await createUser())
      .patch('/profile')
      .send({ displayName: 'a\0b' });

    expect(response.body).toMatchObject({ status: 422, fieldErrors: [{ field: 'displayName', code: 'invalid' }] });
  });

  it('refuse malformed JSON', async () => {
    const response = await createClient().post('/auth/sessions').type('json').send('{"email":');

    expect(response.body).toMatchObject({ status: 400, code: 'malformed_request' });
  });

  it.each([
    ['a malformed escape', '%zz', 400],
    ['a parameter over 100 characters', 'a'.repeat(101), 414],
  ])('refuse a path with %s', async (_description, parameter, status) => {
    const response = await createClient().get(`/facilities/${parameter}`);

    expect(response.body).toMatchObject({ status, code: 'malformed_request' });
  });

  it('refuse a body over 100 KB', async () => {
    const response = await createClient()
      .post('/auth/sessions')
      .send({ email: 'a'.repeat(200_000) });

    expect(response.body).toMatchObject({ status: 413, code: 'payload_too_large' });
  });

  it('refuse requests over the rate limit', async () => {
    for (let requestIndex = 0; requestIndex < 5; requestIndex++) await createClient().post('/auth/codes');

    const response = await createClient().post('/auth/codes');

    expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
  });
});
