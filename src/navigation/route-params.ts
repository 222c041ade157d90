import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

import type { QuizKind } from '@/lib/quiz';
import type { SessionScope } from '@/lib/study-progress';

export interface TabParams {
  Home: undefined;
  Directory: undefined;
  Rooms: undefined;
  Network: undefined;
  Study: undefined;
}

export interface GuestParams {
  Welcome: undefined;
  SignIn: { isNewAccount: boolean };
  EnterCode: { email: string };
  Register: { email: string; code: string };
  SampleQuiz: undefined;
}

/** The screens that a signed-in user can push. Params hold ids, and the screen reads the rest from its query. */
export interface AccountParams {
  // Account
  Settings: undefined;
  Profile: undefined;
  ModeAndFocus: undefined;
  NotificationSettings: undefined;
  LegalNotices: undefined;
  DeleteAccount: undefined;
  // Directory and listings
  FacilityDetail: { facilityId: string };
  SavedContacts: undefined;
  ContactNote: { facilityId: string };
  ListingAccessForm: { facilityId: string };
  ListingEditor: { facilityId: string };
  ListingGrants: { facilityId: string };
  // Claims and moderation
  ClaimForm: { facilityId: string };
  MyClaims: undefined;
  LicenseCheck: { facilityId: string };
  ReviewQueue: undefined;
  ClaimCase: { caseId: string };
  LicenseCheckCase: { caseId: string };
  ListingRequestCase: { caseId: string };
  ReportCase: { caseId: string };
  RejectRequest: { kind: 'claim' | 'license_check' | 'listing_request'; requestId: string; name: string };
  AccountLookup: undefined;
  DecisionLog: undefined;
  // Members
  Members: undefined;
  InviteMember: { workspaceId: string };
  TransferOwnership: { workspaceId: string };
  // Rooms
  MyRoomPosts: undefined;
  RoomEditor: { postId: string } | undefined;
  // Network and messages
  Messages: undefined;
  Chat: { threadId: string };
  ComposePost: undefined;
  // Blocks and reports
  BlockedAccounts: undefined;
  // Library and sources
  Library: { section?: 'survey' | 'checklist' | 'lawwatch' } | undefined;
  LibraryItem: { itemId: string };
  SourceReader: { citation: string };
  // Attention and reminders
  Attention: undefined;
  Reminders: undefined;
  /** `reminderId` edits a reminder. The rest prefill a new one; `path` is the deep link that it opens, such as `library/x`. */
  ReminderEditor: { reminderId?: string; note?: string; date?: string; facilityId?: string; path?: string } | undefined;
  StudyReminder: undefined;
  // Training
  TrainingAdmin: undefined;
  MyTraining: undefined;
  ModulePreview: { workspaceId: string; moduleId: string };
  LessonPreview: { workspaceId: string; moduleId: string; lessonId: string };
  AssignModule: { workspaceId: string; moduleId?: string; userId?: string };
  AssignmentDetail: { workspaceId: string; assignmentId: string };
  OwnAssignment: { assignmentId: string };
  Lesson: { assignmentId: string; lessonId: string };
  // Study
  StudySetup: { scope: SessionScope };
  StudySession: undefined;
  PracticeExam: undefined;
  ExamSession: undefined;
  QuestionReview: { kind: QuizKind; questionId: string };
  Recordings: undefined;
  RecordingPlayer: { recordingId: string };
  // Assistant
  Conversations: undefined;
  /** Without `conversationId` it starts a new conversation. */
  Conversation: { conversationId?: string };
  DraftEditor: { conversationId: string; turnId: string };
}

/** React Navigation needs a type alias: an interface has no implicit index signature. */
type ParamList<Params> = { [Name in keyof Params]: Params[Name] };

export type TabParamList = ParamList<TabParams>;
export type StackParamList = ParamList<
  GuestParams & AccountParams & { Root: NavigatorScreenParams<TabParamList> | undefined }
>;

export interface RouteProps<Name extends keyof StackParamList> {
  route: RouteProp<StackParamList, Name>;
}

/** Metro inlines imports, so a screen's modules are evaluated when its function is first called. */
export type ScreenTable<Params> = {
  [Name in keyof Params & keyof StackParamList]: () => React.ComponentType<RouteProps<Name>>;
};
