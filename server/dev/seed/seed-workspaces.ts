import { subDays } from 'date-fns';
import { addToDate } from '../../src/common/calendar-date.js';
import type { Facility } from '../../src/directory/facility.entity.js';
import { Membership } from '../../src/members/membership.entity.js';
import type { Workspace } from '../../src/members/workspace.entity.js';
import { User } from '../../src/users/user.entity.js';
import { insertOwnership } from './insert-ownership.js';
import type { OwnedFacility, SeedContext, SeedWorkspaces } from './seed-context.js';
import { buildSeedFacility, GENERATED_FACILITY_COUNT, getCyclicItem, saveSeedFacilities } from './seed-facilities.js';

type BaseContext = Pick<SeedContext, 'manager' | 'now' | 'today' | 'users'>;

export const OTHER_OWNER_NAMES = [
  'Lucía Ferrer',
  'Gordon Achebe',
  'Mireille Joseph',
  'Patrice Lindqvist',
  'Noor Haddad',
  'Evelyn Stroud',
];
const HIALEAH = { city: 'Hialeah', county: 'Miami-Dade', zip: '33012', ahcaStatus: 'LICENSED' };

async function seedOwnership(
  { manager, now }: BaseContext,
  facility: Facility,
  owner: User,
  ageDays = 200,
): Promise<OwnedFacility> {
  const workspace = await insertOwnership(manager, facility, owner, subDays(now, ageDays));
  return { facility, workspace, owner };
}

async function seedTeam({ manager, now, users }: BaseContext, { id: workspaceId }: Workspace): Promise<void> {
  const members = [
    [users.manager, 'manager'],
    [users.staff, 'staff'],
    [users.secondStaff, 'staff'],
  ] as const;
  for (const [index, [user, role]] of members.entries()) {
    await manager.insert(Membership, {
      workspaceId,
      userId: user.id,
      invitedEmail: user.email,
      role,
      status: 'active',
      createdAt: subDays(now, 90 - index),
    });
  }
  await manager.insert(Membership, {
    workspaceId,
    invitedEmail: 'tasha@sabal.example',
    role: 'staff',
    status: 'invited',
    createdAt: subDays(now, 2),
  });
}

async function seedOtherOwners(context: BaseContext, facilities: Facility[]): Promise<OwnedFacility[]> {
  const { manager, now } = context;
  const ownedFacilities = [];
  for (const [index, displayName] of OTHER_OWNER_NAMES.entries()) {
    const owner = manager.create(User, {
      email: `owner${index + 1}@sabal.example`,
      displayName,
      mode: 'owner',
      createdAt: now,
    });
    ownedFacilities.push(await seedOwnership(context, getCyclicItem(facilities, index), await manager.save(owner)));
  }
  return ownedFacilities;
}

/** Gives the first of `facilities` to owners without a test account, and adds the test accounts' own facilities. */
export async function seedWorkspaces(context: BaseContext, facilities: Facility[]): Promise<SeedWorkspaces> {
  const { manager, today, users } = context;
  const namedFacilities: Partial<Facility>[] = [
    {
      name: 'Casa Mirasol',
      beds: 6,
      licenseNumber: '90412',
      phone: '3055550142',
      listedSpecialties: ['lmh'],
      listedLicenseExpires: addToDate(today, { days: 90 }),
    },
    { name: 'Mirasol Gardens', beds: 14, city: 'Miami Lakes', zip: '33014', phone: '3055550143' },
    {
      name: 'Egret Pointe Senior Living',
      beds: 84,
      city: 'Hialeah Gardens',
      phone: '3055550187',
      listedSpecialties: ['ecc', 'lns'],
    },
    { name: 'Marlin Court', beds: 12, phone: '3055550130', listedLicenseExpires: addToDate(today, { days: -1 }) },
  ];
  const saved = await saveSeedFacilities(
    manager,
    namedFacilities.map((values, index) =>
      buildSeedFacility(GENERATED_FACILITY_COUNT + index, today, { ...HIALEAH, ...values }),
    ),
  );
  const casaMirasol = await seedOwnership(context, getCyclicItem(saved, 0), users.owner);
  await seedTeam(context, casaMirasol.workspace);
  return {
    casaMirasol,
    mirasolGardens: await seedOwnership(context, getCyclicItem(saved, 1), users.owner, 40),
    egretPointe: await seedOwnership(context, getCyclicItem(saved, 2), users.otherOwner),
    marlinCourt: await seedOwnership(context, getCyclicItem(saved, 3), users.expiredOwner),
    others: await seedOtherOwners(context, facilities),
  };
}
