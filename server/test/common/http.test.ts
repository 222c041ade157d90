import { describe, expect, it, vi } from 'vitest';
import { DirectoryService } from '../../src/directory/directory.service.js';
import { createFacility } from '../factories/facilities.js';
import { createUser } from '../factories/users.js';
import { createClient, getApp, useTestServer } from '../support/test-server.js';

useTestServer({
  logger: { log: vi.fn(), warn: vi.fn(), error: vi.fn() },
  getEnvironment: () => ({ STRICT_RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: '1' }),
});

function requestCode(forwardedAddresses: string) {
  return createClient()
    .post('/auth/codes')
    .set('X-Forwarded-For', forwardedAddresses)
    .send({ email: 'ana@example.com', language: 'en' });
}

describe('responses', () => {
  it.each(['/operator', '/profile', '/unknown'])('forbid caching and sniffing of %s', async (path) => {
    const response = await createClient().get(path);

    expect(response.headers).toMatchObject({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });

  it('omit a property that their schema does not name', async () => {
    const version = { version: 'v1', listAsOf: null, secret: 'private' };
    vi.spyOn(getApp().get(DirectoryService), 'getDirectoryVersion').mockResolvedValueOnce(version);

    const response = await createClient(await createUser()).get('/directory/version');

    expect(response.body).toEqual({ version: 'v1', listAsOf: null });
  });

  it('become a 500 problem when they violate their schema', async () => {
    const version = { version: 'v1', listAsOf: 'not a date' };
    vi.spyOn(getApp().get(DirectoryService), 'getDirectoryVersion').mockResolvedValueOnce(version);

    const response = await createClient(await createUser()).get('/directory/version');

    expect(response.body).toMatchObject({ status: 500, code: 'internal_error' });
  });

  it('are compressed above 32 KB', async () => {
    await createFacility({ street: 'a'.repeat(40_000) });

    const response = await createClient(await createUser())
      .get('/directory/download')
      .set('Accept-Encoding', 'gzip');

    expect([response.headers['content-encoding'], response.body.items.length]).toEqual(['gzip', 1]);
  });
});

describe('web pages', () => {
  it.each(['/legal/privacy/', '/Legal/Privacy'])('open as %s', async (path) => {
    const response = await createClient().get(path);

    expect([response.status, response.type]).toEqual([200, 'text/html']);
  });
});

describe('the rate limit behind one proxy', () => {
  it('counts each client address separately', async () => {
    await requestCode('192.0.2.1');

    expect((await requestCode('192.0.2.2')).status).toBe(204);
  });

  it('counts each route separately', async () => {
    await requestCode('192.0.2.4');

    expect((await createClient().post('/auth/sessions').set('X-Forwarded-For', '192.0.2.4')).status).toBe(422);
  });

  it('ignores an address that the client wrote', async () => {
    await requestCode('198.51.100.1, 192.0.2.3');

    expect((await requestCode('198.51.100.2, 192.0.2.3')).status).toBe(429);
  });
});
