import type { EntityManager } from 'typeorm';
import type { Facility } from '../../src/directory/facility.entity.js';
import type { Workspace } from '../../src/members/workspace.entity.js';
import type { User } from '../../src/users/user.entity.js';
import type { SEED_ACCOUNTS } from './accounts.js';

export type SeedUsers = Record<keyof typeof SEED_ACCOUNTS, User>;

export interface OwnedFacility {
  facility: Facility;
  workspace: Workspace;
  owner: User;
}

export interface SeedWorkspaces {
  /** Owned by `owner`, with `manager`, `staff` and `secondStaff`. */
  casaMirasol: OwnedFacility;
  /** The second facility of `owner`. */
  mirasolGardens: OwnedFacility;
  /** Owned by `otherOwner`. */
  egretPointe: OwnedFacility;
  /** Owned by `expiredOwner`. Its license expired yesterday. */
  marlinCourt: OwnedFacility;
  /** Facilities across the state whose owners have no test account. */
  others: OwnedFacility[];
}

/** What the seed of each area builds on. Dates are relative to `now`. */
export interface SeedContext {
  manager: EntityManager;
  now: Date;
  today: string;
  users: SeedUsers;
  workspaces: SeedWorkspaces;
  unclaimedFacilities: Facility[];
}
