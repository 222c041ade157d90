import type { EntityManager } from 'typeorm';
import { Conversation } from '../assistant/conversation.entity.js';
import { ModelConsent } from '../assistant/model/model-consent.entity.js';
import { readTurns } from '../assistant/read-turns.js';
import { Block } from '../blocks/block.entity.js';
import { Claim } from '../claims/claim.entity.js';
import { LicenseCheck } from '../claims/license-check.entity.js';
import { SavedContact } from '../directory/saved-contact.entity.js';
import { ChecklistEdit } from '../library/checklist-edit.entity.js';
import { LawWatchRead } from '../library/law-watch-read.entity.js';
import { ListingAccessRequest } from '../listings/listing-access-request.entity.js';
import { Listing } from '../listings/listing.entity.js';
import { Membership } from '../members/membership.entity.js';
import { Message } from '../messages/message.entity.js';
import { NetworkPost } from '../network/network-post.entity.js';
import { Report } from '../reports/report.entity.js';
import { RoomPost } from '../rooms/room-post.entity.js';
import { StudyAttempt } from '../study/study-attempt.entity.js';
import { Assignment } from '../training/assignment.entity.js';
import { LessonCompletion } from '../training/lesson-completion.entity.js';

const WITH_FACILITY = { relations: { facility: true } };

/** What the user wrote or did. What other people wrote, reported or blocked is theirs, and stays out. */
export const EXPORT_QUERIES: Record<string, (manager: EntityManager, userId: string) => Promise<object[]>> = {
  memberships: (manager, userId) =>
    manager.find(Membership, { where: { userId }, relations: { workspace: { facility: true } } }),
  claims: (manager, userId) => manager.find(Claim, { where: { userId }, ...WITH_FACILITY }),
  licenseChecks: (manager, userId) => manager.findBy(LicenseCheck, { userId }),
  listingAccessRequests: (manager, userId) => manager.findBy(ListingAccessRequest, { userId }),
  listings: (manager, userId) => manager.findBy(Listing, { accessRequest: { userId } }),
  savedContacts: (manager, userId) => manager.find(SavedContact, { where: { userId }, ...WITH_FACILITY }),
  roomPosts: (manager, authorId) => manager.findBy(RoomPost, { authorId }),
  networkPosts: (manager, authorId) => manager.findBy(NetworkPost, { authorId }),
  sentMessages: (manager, senderId) => manager.find(Message, { where: { senderId }, order: { sentAt: 'ASC' } }),
  blocks: (manager, blockerId) => manager.findBy(Block, { blockerId }),
  conversations: (manager, userId) => manager.findBy(Conversation, { userId }),
  conversationTurns: readTurns,
  modelConsents: (manager, userId) => manager.findBy(ModelConsent, { userId }),
  reports: (manager, reporterId) =>
    manager.find(Report, {
      where: { reporterId },
      select: { id: true, targetType: true, reason: true, createdAt: true },
    }),
  checklistEdits: (manager, userId) => manager.find(ChecklistEdit, { where: { userId }, order: { editedAt: 'ASC' } }),
  lawWatchReads: (manager, userId) => manager.findBy(LawWatchRead, { userId }),
  studyAttempts: (manager, userId) => manager.find(StudyAttempt, { where: { userId }, order: { answeredAt: 'ASC' } }),
  trainingAssignments: (manager, userId) => manager.findBy(Assignment, { userId }),
  lessonCompletions: (manager, userId) => manager.findBy(LessonCompletion, { assignment: { userId } }),
};
