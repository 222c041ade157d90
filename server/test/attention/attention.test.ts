import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { AttentionItem } from '../../src/attention/attention.schemas.js';
import type { Facility } from '../../src/directory/facility.entity.js';
import { RoomPost } from '../../src/rooms/room-post.entity.js';
import { Assignment } from '../../src/training/assignment.entity.js';
import { createChecklist, TICK } from '../factories/checklist-edits.js';
import { createLibraryItem, createTrainingModule } from '../factories/content.js';
import { createUser, type TestUser } from '../factories/users.js';
import { createClaimedFacility, createMember, revokeMembership } from '../factories/workspaces.js';
import { clock, createClient, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

const DUE_YESTERDAY = { field: 'due_date', value: '2027-01-14' } as const;

async function listItems(user: TestUser): Promise<AttentionItem[]> {
  return (await createClient(user).get('/attention-items').expect(200)).body.items;
}

async function createOwnerWithRoomPost(facilityOverrides: Partial<Facility> = {}) {
  const { owner, facility } = await createClaimedFacility(facilityOverrides);
  await getManager().insert(RoomPost, {
    facilityId: facility.id,
    authorId: owner.id,
    roomType: 'private',
    count: 1,
    monthlyRate: 4200,
    availableFrom: '2027-01-15',
    notes: '',
    status: 'open',
    createdAt: clock.getNow(),
    updatedAt: clock.getNow(),
  });
  return owner;
}

describe('license attention on 2027-01-15', () => {
  it.each([
    ['LICENSED', '2027-05-16', []],
    ['LICENSED', '2027-05-15', [{ kind: 'license_renewal', dueOn: '2027-03-16' }]],
    [
      'LICENSED',
      '2027-01-15',
      [
        { kind: 'license_renewal', dueOn: '2026-11-16' },
        { kind: 'license_expiry', dueOn: '2027-01-15' },
      ],
    ],
    ['LICENSED', '2027-01-14', [{ kind: 'license_date_passed', dueOn: '2027-01-14' }]],
    ['IN REVIEW', '2027-05-15', []],
    ['IN REVIEW', '2027-01-14', [{ kind: 'license_in_review', dueOn: null }]],
    ['LICENSED', null, []],
  ])('lists for status %s and expiry %s the items %j', async (ahcaStatus, listedLicenseExpires, expectedItems) => {
    const { owner } = await createClaimedFacility({ ahcaStatus, listedLicenseExpires });

    expect(await listItems(owner)).toMatchObject(expectedItems);
  });
});

describe('checklist attention', () => {
  it.each([
    ['was due yesterday', [DUE_YESTERDAY], 1],
    ['is due today', [{ field: 'due_date', value: '2027-01-15' }], 0],
    ['is done', [DUE_YESTERDAY, TICK], 0],
    ['does not apply', [DUE_YESTERDAY, { field: 'not_applicable', value: true }], 0],
  ] as const)('counts an item that %s', async (_name, changes, expectedCount) => {
    const { manager, sendChanges } = await createChecklist();

    await sendChanges(...changes);

    expect(await listItems(manager)).toHaveLength(expectedCount);
  });

  it('lists a recurring item once its interval has passed', async () => {
    const { owner, item, sendChanges } = await createChecklist({ recurrence: { count: 1, unit: 'week' } });
    await sendChanges(TICK);

    clock.advanceTime({ days: 8 });

    expect(await listItems(owner)).toMatchObject([{ kind: 'checklist', refId: item.id, dueOn: '2027-01-22' }]);
  });

  it('shows nothing of a facility to its staff or a revoked manager', async () => {
    const { manager, workspace, sendChanges } = await createChecklist();
    const staff = await createMember(workspace, 'staff');
    await sendChanges(DUE_YESTERDAY);

    await revokeMembership(workspace, manager);

    expect([await listItems(staff), await listItems(manager)]).toEqual([[], []]);
  });
});

describe('Law Watch attention', () => {
  it('lists the readable entries of the last year', async () => {
    await createLibraryItem({ id: 'recent', section: 'lawwatch', tier: 'free', publishedOn: '2026-01-15' });
    await createLibraryItem({ id: 'old', section: 'lawwatch', tier: 'free', publishedOn: '2026-01-14' });
    await createLibraryItem({ id: 'locked', section: 'lawwatch', tier: 'member' });

    expect(await listItems(await createUser())).toMatchObject([{ kind: 'law_watch', refId: 'recent' }]);
  });

  it('drops an entry for its reader alone', async () => {
    const entry = await createLibraryItem({ section: 'lawwatch', tier: 'free' });
    const reader = await createUser();

    await createClient(reader).put(`/library/reads/${entry.id}`).expect(204);

    expect(await listItems(reader)).toHaveLength(0);
    expect(await listItems(await createUser())).toHaveLength(1);
  });
});

describe('room post attention', () => {
  it.each([
    [14, []],
    [15, [{ kind: 'room_post', sinceOn: '2027-01-15' }]],
  ])('lists after %i days the items %j', async (days, expectedItems) => {
    const owner = await createOwnerWithRoomPost();

    clock.advanceTime({ days });

    expect(await listItems(owner)).toMatchObject(expectedItems);
  });

  it('leaves out a post that closed with the license', async () => {
    const owner = await createOwnerWithRoomPost({ listedLicenseExpires: '2027-01-20' });

    clock.advanceTime({ days: 15 });

    expect(await listItems(owner)).toMatchObject([{ kind: 'license_date_passed' }]);
  });
});

it('puts overdue items first, across facilities and kinds', async () => {
  const { owner, workspace, sendChanges } = await createChecklist();
  const other = await createClaimedFacility({ listedLicenseExpires: '2027-04-15' }, owner);
  await createLibraryItem({ section: 'lawwatch' });
  await sendChanges(DUE_YESTERDAY);
  await getManager().insert(Assignment, {
    requestId: randomUUID(),
    workspaceId: other.workspace.id,
    moduleId: (await createTrainingModule()).id,
    userId: (await createMember(other.workspace, 'staff', { displayName: 'Test Staff' })).id,
    dueDate: '2027-01-10',
    assignedAt: clock.getNow(),
  });

  expect(await listItems(owner)).toMatchObject([
    { kind: 'training', workspaceId: other.workspace.id, assigneeName: 'Test Staff' },
    { kind: 'checklist', workspaceId: workspace.id },
    { kind: 'license_renewal', workspaceId: other.workspace.id },
    { kind: 'law_watch', workspaceId: null },
  ]);
});
