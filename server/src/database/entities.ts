import { Conversation } from '../assistant/conversation.entity.js';
import { DraftTemplate } from '../assistant/draft-template.entity.js';
import { ModelConsent } from '../assistant/model/model-consent.entity.js';
import { SearchDocument } from '../assistant/retrieval/search-document.entity.js';
import { SearchTerm } from '../assistant/retrieval/search-term.entity.js';
import { SearchWord } from '../assistant/retrieval/search-word.entity.js';
import { Turn } from '../assistant/turn.entity.js';
import { Session } from '../auth/session.entity.js';
import { SignInCode } from '../auth/sign-in-code.entity.js';
import { Block } from '../blocks/block.entity.js';
import { Claim } from '../claims/claim.entity.js';
import { LicenseCheck } from '../claims/license-check.entity.js';
import { ProofPhoto } from '../claims/proof-photo.entity.js';
import { DirectoryRevision } from '../directory/directory-revision.entity.js';
import { Facility } from '../directory/facility.entity.js';
import { SavedContact } from '../directory/saved-contact.entity.js';
import { ChecklistEdit } from '../library/checklist-edit.entity.js';
import { LawWatchRead } from '../library/law-watch-read.entity.js';
import { LibraryItem } from '../library/library-item.entity.js';
import { ListingAccessRequest } from '../listings/listing-access-request.entity.js';
import { Listing } from '../listings/listing.entity.js';
import { Membership } from '../members/membership.entity.js';
import { Workspace } from '../members/workspace.entity.js';
import { Message } from '../messages/message.entity.js';
import { ThreadMember } from '../messages/thread-member.entity.js';
import { Thread } from '../messages/thread.entity.js';
import { Decision } from '../moderation/decision.entity.js';
import { NetworkPost } from '../network/network-post.entity.js';
import { Report } from '../reports/report.entity.js';
import { RoomPost } from '../rooms/room-post.entity.js';
import { LegalParagraph } from '../sources/legal-paragraph.entity.js';
import { LegalSection } from '../sources/legal-section.entity.js';
import { LatestAttempt } from '../study/latest-attempt.entity.js';
import { Question } from '../study/question.entity.js';
import { Recording } from '../study/recording.entity.js';
import { StudyAttempt } from '../study/study-attempt.entity.js';
import { Assignment } from '../training/assignment.entity.js';
import { LessonCompletion } from '../training/lesson-completion.entity.js';
import { TrainingModule } from '../training/training-module.entity.js';
import { Purchase } from '../users/purchase.entity.js';
import { User } from '../users/user.entity.js';

export const ENTITIES = [
  Assignment,
  Block,
  ChecklistEdit,
  Claim,
  Conversation,
  Decision,
  DirectoryRevision,
  DraftTemplate,
  Facility,
  LatestAttempt,
  LawWatchRead,
  LegalParagraph,
  LegalSection,
  LessonCompletion,
  LibraryItem,
  LicenseCheck,
  Listing,
  ListingAccessRequest,
  Membership,
  Message,
  ModelConsent,
  NetworkPost,
  ProofPhoto,
  Purchase,
  Question,
  Recording,
  Report,
  RoomPost,
  SavedContact,
  SearchDocument,
  SearchTerm,
  SearchWord,
  Session,
  SignInCode,
  StudyAttempt,
  Thread,
  ThreadMember,
  TrainingModule,
  Turn,
  User,
  Workspace,
];
