import { AccountModule } from './account/account.module.js';
import { AssistantModule } from './assistant/assistant.module.js';
import { AttentionModule } from './attention/attention.module.js';
import { AuthModule } from './auth/auth.module.js';
import { BlocksModule } from './blocks/blocks.module.js';
import { ClaimsModule } from './claims/claims.module.js';
import { DirectoryModule } from './directory/directory.module.js';
import { LegalPagesModule } from './legal-pages/legal-pages.module.js';
import { LibraryModule } from './library/library.module.js';
import { ListingsModule } from './listings/listings.module.js';
import { MembersModule } from './members/members.module.js';
import { MessagesModule } from './messages/messages.module.js';
import { ModerationModule } from './moderation/moderation.module.js';
import { NetworkModule } from './network/network.module.js';
import { OwnershipModule } from './ownership/ownership.module.js';
import { RoomsModule } from './rooms/rooms.module.js';
import { SourcesModule } from './sources/sources.module.js';
import { StudyModule } from './study/study.module.js';
import { StaffTrainingModule } from './training/staff-training.module.js';
import { UsersModule } from './users/users.module.js';

export const AREA_MODULES = [
  // Base
  AuthModule,
  BlocksModule,
  ClaimsModule,
  DirectoryModule,
  MembersModule,
  SourcesModule,
  UsersModule,
  // Features
  AssistantModule,
  LibraryModule,
  ListingsModule,
  MessagesModule,
  NetworkModule,
  RoomsModule,
  StaffTrainingModule,
  StudyModule,
  // Workflows that span areas
  AccountModule,
  AttentionModule,
  LegalPagesModule,
  ModerationModule,
  OwnershipModule,
];
