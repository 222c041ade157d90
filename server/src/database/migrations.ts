import { CreateExtensions1799500000000 } from './migrations/1799500000000-create-extensions.js';
import { CreateSchema1799500001000 } from './migrations/1799500001000-create-schema.js';
import { CreateFacilitySearchIndex1799500021000 } from './migrations/1799500021000-create-facility-search-index.js';
import { CreateDirectoryRevisionTrigger1799500022000 } from './migrations/1799500022000-create-directory-revision-trigger.js';
import { CreatePostCountyTriggers1799500023000 } from './migrations/1799500023000-create-post-county-triggers.js';
import { UpdateSearchAndQueueIndexes1799600000000 } from './migrations/1799600000000-update-search-and-queue-indexes.js';
import { AddListingRevokedAction1799600100000 } from './migrations/1799600100000-add-listing-revoked-action.js';

/** Every migration, oldest first. TypeORM runs them in the order of their timestamps. */
export const MIGRATIONS = [
  // A released migration is never edited; a later one changes what it created.
  CreateExtensions1799500000000,
  CreateSchema1799500001000,
  CreateFacilitySearchIndex1799500021000,
  CreateDirectoryRevisionTrigger1799500022000,
  CreatePostCountyTriggers1799500023000,
  UpdateSearchAndQueueIndexes1799600000000,
  AddListingRevokedAction1799600100000,
];
