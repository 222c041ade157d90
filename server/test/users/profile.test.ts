import { describe, expect, it } from 'vitest';
import { createUser } from '../factories/users.js';
import { runCli } from '../support/run-cli.js';
import { createClient, useTestServer } from '../support/test-server.js';

useTestServer();

describe('profile', () => {
  it('stores the mode and focus areas', async () => {
    const client = createClient(await createUser({ mode: null }));

    await client.patch('/profile').send({ mode: 'placement', focus: ['network'] });

    expect((await client.get('/profile')).body).toMatchObject({ mode: 'placement', focus: ['network'] });
  });

  it('ignores a role or entitlement in an update', async () => {
    const client = createClient(await createUser());

    await client.patch('/profile').send({ role: 'moderator', aiEligible: true, examPrepAccess: true });

    expect((await client.get('/profile')).body).toMatchObject({
      role: 'user',
      aiEligible: false,
      examPrepAccess: false,
    });
  });
});

describe('update-user', () => {
  it('makes a moderator', async () => {
    const user = await createUser();

    await runCli('update-user', user.email.toUpperCase(), '--role', 'moderator');

    expect((await createClient(user).get('/profile')).body.role).toBe('moderator');
  });

  it('refuses an address without an account', async () => {
    const result = await runCli('update-user', 'unknown@example.com', '--ai-eligible', 'true');

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('No account has the email') });
  });
});
