import { subDays } from 'date-fns';
import type { EntityManager } from 'typeorm';
import { Clock } from '../../src/common/clock.js';
import { Facility } from '../../src/directory/facility.entity.js';
import { hashEmail, Purchase } from '../../src/users/purchase.entity.js';
import { User } from '../../src/users/user.entity.js';
import { SEED_ACCOUNTS } from './accounts.js';
import { seedChecklists } from './seed-checklists.js';
import type { SeedContext, SeedUsers } from './seed-context.js';
import { seedConversations } from './seed-conversations.js';
import { seedFacilities } from './seed-facilities.js';
import { seedListings } from './seed-listings.js';
import { seedMessages } from './seed-messages.js';
import { seedNetwork } from './seed-network.js';
import { seedReviewQueue } from './seed-review-queue.js';
import { seedRooms } from './seed-rooms.js';
import { seedSavedContacts } from './seed-saved-contacts.js';
import { seedStudy } from './seed-study.js';
import { seedTraining } from './seed-training.js';
import { OTHER_OWNER_NAMES, seedWorkspaces } from './seed-workspaces.js';

const AREA_SEEDS: ((context: SeedContext) => Promise<void>)[] = [
  // Each area's seed builds on the context and on the seeds above it.
  seedPurchases,
  seedRooms,
  seedSavedContacts,
  seedListings,
  seedReviewQueue,
  seedTraining,
  seedStudy,
  seedNetwork,
  seedMessages,
  seedConversations,
  seedChecklists,
];

async function seedUsers(manager: EntityManager, now: Date): Promise<SeedUsers> {
  const entries = [];
  for (const [key, account] of Object.entries(SEED_ACCOUNTS)) {
    entries.push([key, await manager.save(manager.create(User, { ...account, createdAt: subDays(now, 210) }))]);
  }
  return Object.fromEntries(entries) as SeedUsers;
}

async function seedPurchases({ manager, users }: SeedContext): Promise<void> {
  await manager.insert(Purchase, { emailHash: hashEmail(users.learner.email) });
}

/** Adds the fictional data, unless the database already has it. */
export async function seedDatabase(manager: EntityManager): Promise<void> {
  if (await manager.existsBy(Facility, { ahcaFileNumber: 'seed-0' })) return;
  const clock = new Clock();
  const now = clock.getNow();
  const baseContext = { manager, now, today: clock.getToday(), users: await seedUsers(manager, now) };
  const facilities = await seedFacilities(manager, baseContext.today);
  const workspaces = await seedWorkspaces(baseContext, facilities);
  const context = { ...baseContext, workspaces, unclaimedFacilities: facilities.slice(OTHER_OWNER_NAMES.length) };
  for (const seedArea of AREA_SEEDS) await seedArea(context);
}
