import { describe, expect, it } from 'vitest';
import { LibraryItem } from '../../src/library/library-item.entity.js';
import type { Library } from '../../src/library/library.schemas.js';
import { User } from '../../src/users/user.entity.js';
import { createChecklist, TICK } from '../factories/checklist-edits.js';
import { createLegalSection, createLibraryItem } from '../factories/content.js';
import { createUser, type TestUser } from '../factories/users.js';
import { createClaimedFacility, createMember, revokeMembership } from '../factories/workspaces.js';
import { clock, createClient, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

async function downloadLibrary(user: TestUser, workspaceId?: string): Promise<Library> {
  return (await createClient(user).get('/library/content').query({ workspaceId }).expect(200)).body;
}

async function getVersion(user: TestUser): Promise<string> {
  return (await createClient(user).get('/library/version').expect(200)).body.version;
}

describe('library download', () => {
  it('sends a readable item with its body and quote', async () => {
    await createLegalSection();
    await createLibraryItem({ tier: 'free' });

    const { items } = await downloadLibrary(await createUser());

    expect(items[0]?.content).toMatchObject({
      body: 'Switch the **porch light** on.',
      citations: [{ quote: expect.stringContaining('porch light on at night') }],
    });
  });

  it('sends the title of a locked item, but neither its body nor its quote', async () => {
    await createLegalSection();
    await createLibraryItem({ tier: 'premium' });

    const library = await downloadLibrary(await createUser());

    expect(library.items).toMatchObject([{ title: 'Test the porch light', content: null }]);
    expect(JSON.stringify(library)).not.toMatch(/Switch the|at night/);
  });

  it.each([
    ['owner', ['free', 'member']],
    ['manager', ['free', 'member']],
    ['staff', ['free']],
    ['revokedManager', ['free']],
    ['otherOwner', ['free']],
    ['purchaser', ['free', 'premium']],
  ] as const)('unlocks for %s the tiers %j', async (actor, expectedTiers) => {
    for (const tier of ['free', 'member', 'premium'] as const) await createLibraryItem({ id: tier, tier });
    const { owner, workspace } = await createClaimedFacility();
    const users = {
      owner,
      manager: await createMember(workspace, 'manager'),
      staff: await createMember(workspace, 'staff'),
      revokedManager: await createMember(workspace, 'manager'),
      otherOwner: (await createClaimedFacility()).owner,
      purchaser: await createUser({ examPrepAccess: true }),
    };
    await revokeMembership(workspace, users.revokedManager);

    const { items } = await downloadLibrary(users[actor], workspace.id);

    expect(items.filter(({ content }) => content).map(({ tier }) => tier)).toEqual(expectedTiers);
  });

  it('orders items by group and position, and leaves out retired ones', async () => {
    await createLibraryItem({ id: 'third', checklistGroup: { id: 'late', title: 'Late', position: 10 } });
    const checklistGroup = { id: 'early', title: 'Early', position: 2 };
    await createLibraryItem({ id: 'second', position: 1, checklistGroup });
    await createLibraryItem({ id: 'first', position: 0, checklistGroup });
    await createLibraryItem({ id: 'retired', retiredAt: clock.getNow() });

    const { items } = await downloadLibrary(await createUser());

    expect(items.map(({ id }) => id)).toEqual(['first', 'second', 'third']);
  });
});

describe('library version', () => {
  it('still equals that of the download after a tick', async () => {
    const { owner, sendChanges } = await createChecklist();
    const { version } = await downloadLibrary(owner);

    await sendChanges(TICK);

    expect(await getVersion(owner)).toBe(version);
  });

  it.each([
    ['an item changes', () => getManager().update(LibraryItem, 'porch-light', { body: 'Switch it off.' })],
    ['law is loaded', () => createLegalSection()],
    ['the user gains a tier', (user: User) => getManager().update(User, user.id, { examPrepAccess: true })],
  ])('changes when %s', async (_name, applyChange) => {
    await createLibraryItem({ id: 'porch-light' });
    const user = await createUser();
    const version = await getVersion(user);

    await applyChange(user);

    expect(await getVersion(user)).not.toBe(version);
  });
});
