import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { SERVER_DIRECTORY } from '../../src/config/server-directory.js';
import { createUser } from '../factories/users.js';
import { createClaimedFacility, createMember } from '../factories/workspaces.js';
import { clock, createClient, inbox, useTestServer, waitForJobs } from '../support/test-server.js';

useTestServer({
  getEnvironment: () => ({ OPERATOR_NAME: 'Palm & <Pine> LLC', APP_STORE_URL: 'https://store.example/sabal' }),
});

function submitForm(path: string, fields: Record<string, string>) {
  return createClient().post(path).type('form').send(fields);
}

async function deleteThroughPage(email: string) {
  await submitForm('/legal/delete-account', { email });
  await waitForJobs();
  const code = inbox.listMessages(email)[0]?.subject.slice(0, 6) ?? '';
  return submitForm('/legal/delete-account/code', { email, code });
}

describe('public pages', () => {
  it.each(['terms', 'privacy', 'support'])('name the operator on the %s page, as text', async (page) => {
    const response = await createClient().get(`/legal/${page}`);

    expect([response.type, response.text]).toEqual([
      'text/html',
      expect.stringContaining('Palm &amp; &lt;Pine&gt; LLC'),
    ]);
  });

  it('link to the configured app store', async () => {
    expect((await createClient().get('/get')).text).toContain('href="https://store.example/sabal">App Store');
  });

  it('state the same backup retention as the operations guide', async () => {
    const guide = await readFile(join(SERVER_DIRECTORY, '../docs/operations.md'), 'utf8');
    const retention = /delete it within (\d+ days)/.exec(guide)?.[1];

    expect((await createClient().get('/legal/privacy')).text).toContain(`backups for up to ${retention}`);
  });

  it('come in Spanish', async () => {
    expect((await createClient().get('/legal/terms?language=es')).text).toContain('<h1>Términos de uso</h1>');
  });
});

describe('the deletion page', () => {
  it('requests deletion with the e-mailed code', async () => {
    const user = await createUser();

    await deleteThroughPage(user.email);

    expect((await createClient(user).get('/profile')).status).toBe(401);
  });

  it('leaves the account alone after a wrong code', async () => {
    const user = await createUser();

    const response = await submitForm('/legal/delete-account/code', { email: user.email, code: '123456' });

    expect(response.text).toContain('That code is wrong');
    expect((await createClient(user).get('/profile')).status).toBe(200);
  });

  it('tells an owner with members to transfer ownership', async () => {
    const { owner, workspace } = await createClaimedFacility();
    await createMember(workspace, 'manager');

    expect((await deleteThroughPage(owner.email)).text).toContain('transfer ownership');
  });

  it('requests deletion for a suspended account, which cannot sign in', async () => {
    const user = await createUser({ suspendedAt: clock.getNow() });

    expect((await deleteThroughPage(user.email)).text).toContain('Your account will be erased');
  });

  it('refers a suspended owner with members to support', async () => {
    const { owner, workspace } = await createClaimedFacility({}, await createUser({ suspendedAt: clock.getNow() }));
    await createMember(workspace, 'manager');

    expect((await deleteThroughPage(owner.email)).text).toContain('If your account is suspended, the Support link');
  });

  it('shows a typed address as text', async () => {
    const response = await submitForm('/legal/delete-account', { email: '"><script>' });

    expect(response.text).toContain('value="&quot;&gt;&lt;script&gt;"');
  });
});
