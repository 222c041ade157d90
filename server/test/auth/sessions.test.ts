import { describe, expect, it } from 'vitest';
import { createUser } from '../factories/users.js';
import { signInWithCode } from '../support/sign-in.js';
import { clock, createClient, useTestServer } from '../support/test-server.js';

useTestServer();

describe('sessions', () => {
  it('expires after 90 idle days', async () => {
    const user = await createUser();
    clock.advanceTime({ hours: 90 * 24 });

    expect((await createClient(user).get('/profile')).status).toBe(401);
  });

  it('stays valid while it is used', async () => {
    const user = await createUser();
    clock.advanceTime({ days: 80 });
    await createClient(user).get('/profile');
    clock.advanceTime({ days: 80 });

    expect((await createClient(user).get('/profile')).status).toBe(200);
  });

  it('ends at sign-out', async () => {
    const user = await createUser();

    await createClient(user).delete('/auth/sessions/current');

    expect((await createClient(user).get('/profile')).status).toBe(401);
  });

  it('ends on another phone at sign-out everywhere', async () => {
    const user = await createUser();
    const { body: otherPhone } = await signInWithCode(user.email);

    await createClient(user).delete('/auth/sessions');

    expect((await createClient(otherPhone).get('/profile')).status).toBe(401);
  });
});
