import { IsNull, type FindOptionsWhere } from 'typeorm';
import type { User } from './user.entity.js';

/** Matches the accounts that can use the app: neither suspended nor awaiting deletion. */
export const AVAILABLE_USER = {
  suspendedAt: IsNull(),
  deletionRequestedAt: IsNull(),
} satisfies FindOptionsWhere<User>;
