import { AuthModule } from './auth/auth.module.js';
import { MembersModule } from './members/members.module.js';
import { UsersModule } from './users/users.module.js';

export const AREA_MODULES = [
  // Base
  AuthModule,
  MembersModule,
  UsersModule,
  // Features
  // Workflows that span areas
];
