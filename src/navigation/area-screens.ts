import type { ComponentType } from 'react';

import { DeleteAccountScreen } from '@/screens/account/delete-account-screen';
import { LegalNoticesScreen } from '@/screens/account/legal-notices-screen';
import { ModeAndFocusScreen } from '@/screens/account/mode-and-focus-screen';
import { NotificationSettingsScreen } from '@/screens/account/notification-settings-screen';
import { ProfileScreen } from '@/screens/account/profile-screen';
import { SettingsScreen } from '@/screens/account/settings-screen';
import { ConversationScreen } from '@/screens/assistant/conversation-screen';
import { ConversationsScreen } from '@/screens/assistant/conversations-screen';
import { DraftEditorScreen } from '@/screens/assistant/draft-editor-screen';
import { AttentionScreen } from '@/screens/attention/attention-screen';
import { EnterCodeScreen } from '@/screens/auth/enter-code-screen';
import { RegisterScreen } from '@/screens/auth/register-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { WelcomeScreen } from '@/screens/auth/welcome-screen';
import { ClaimFormScreen } from '@/screens/claims/claim-form-screen';
import { LicenseCheckScreen } from '@/screens/claims/license-check-screen';
import { MyClaimsScreen } from '@/screens/claims/my-claims-screen';
import { TransferOwnershipScreen } from '@/screens/claims/transfer-ownership-screen';
import { ContactNoteScreen } from '@/screens/directory/contact-note-screen';
import { DirectoryScreen } from '@/screens/directory/directory-screen';
import { FacilityDetailScreen } from '@/screens/directory/facility-detail-screen';
import { SavedContactsScreen } from '@/screens/directory/saved-contacts-screen';
import { HomeScreen } from '@/screens/home/home-screen';
import { LibraryItemScreen } from '@/screens/library/library-item-screen';
import { LibraryScreen } from '@/screens/library/library-screen';
import { ListingAccessFormScreen } from '@/screens/listings/listing-access-form-screen';
import { ListingEditorScreen } from '@/screens/listings/listing-editor-screen';
import { ListingGrantsScreen } from '@/screens/listings/listing-grants-screen';
import { InviteMemberScreen } from '@/screens/members/invite-member-screen';
import { MembersScreen } from '@/screens/members/members-screen';
import { ChatScreen } from '@/screens/messages/chat-screen';
import { MessagesScreen } from '@/screens/messages/messages-screen';
import { AccountLookupScreen } from '@/screens/moderation/account-lookup-screen';
import { ClaimCaseScreen } from '@/screens/moderation/claim-case-screen';
import { DecisionLogScreen } from '@/screens/moderation/decision-log-screen';
import { LicenseCheckCaseScreen } from '@/screens/moderation/license-check-case-screen';
import { ListingRequestCaseScreen } from '@/screens/moderation/listing-request-case-screen';
import { RejectRequestScreen } from '@/screens/moderation/reject-request-screen';
import { ReportCaseScreen } from '@/screens/moderation/report-case-screen';
import { ReviewQueueScreen } from '@/screens/moderation/review-queue-screen';
import { ComposePostScreen } from '@/screens/network/compose-post-screen';
import { NetworkScreen } from '@/screens/network/network-screen';
import { ReminderEditorScreen } from '@/screens/reminders/reminder-editor-screen';
import { RemindersScreen } from '@/screens/reminders/reminders-screen';
import { StudyReminderScreen } from '@/screens/reminders/study-reminder-screen';
import { MyRoomPostsScreen } from '@/screens/rooms/my-room-posts-screen';
import { RoomEditorScreen } from '@/screens/rooms/room-editor-screen';
import { RoomsScreen } from '@/screens/rooms/rooms-screen';
import { BlockedAccountsScreen } from '@/screens/safety/blocked-accounts-screen';
import { SourceReaderScreen } from '@/screens/sources/source-reader-screen';
import { ExamSessionScreen } from '@/screens/study/exam-session-screen';
import { PracticeExamScreen } from '@/screens/study/practice-exam-screen';
import { QuestionReviewScreen } from '@/screens/study/question-review-screen';
import { RecordingPlayerScreen } from '@/screens/study/recording-player-screen';
import { RecordingsScreen } from '@/screens/study/recordings-screen';
import { SampleQuizScreen } from '@/screens/study/sample-quiz-screen';
import { StudyScreen } from '@/screens/study/study-screen';
import { StudySessionScreen } from '@/screens/study/study-session-screen';
import { StudySetupScreen } from '@/screens/study/study-setup-screen';
import { AssignModuleScreen } from '@/screens/training/assign-module-screen';
import { AssignmentDetailScreen } from '@/screens/training/assignment-detail-screen';
import { LessonPreviewScreen } from '@/screens/training/lesson-preview-screen';
import { LessonScreen } from '@/screens/training/lesson-screen';
import { ModulePreviewScreen } from '@/screens/training/module-preview-screen';
import { MyTrainingScreen } from '@/screens/training/my-training-screen';
import { OwnAssignmentScreen } from '@/screens/training/own-assignment-screen';
import { TrainingAdminScreen } from '@/screens/training/training-admin-screen';

import type { AccountParams, GuestParams, ScreenTable, TabParams } from './route-params';

export const TAB_SCREENS: Record<keyof TabParams, () => ComponentType> = {
  Home: () => HomeScreen,
  Directory: () => DirectoryScreen,
  Rooms: () => RoomsScreen,
  Network: () => NetworkScreen,
  Study: () => StudyScreen,
};

export const GUEST_SCREENS: ScreenTable<GuestParams> = {
  Welcome: () => WelcomeScreen,
  SignIn: () => SignInScreen,
  EnterCode: () => EnterCodeScreen,
  Register: () => RegisterScreen,
  SampleQuiz: () => SampleQuizScreen,
};

export const ACCOUNT_SCREENS: ScreenTable<AccountParams> = {
  // Account
  Settings: () => SettingsScreen,
  Profile: () => ProfileScreen,
  ModeAndFocus: () => ModeAndFocusScreen,
  NotificationSettings: () => NotificationSettingsScreen,
  LegalNotices: () => LegalNoticesScreen,
  DeleteAccount: () => DeleteAccountScreen,
  // Directory and listings
  FacilityDetail: () => FacilityDetailScreen,
  SavedContacts: () => SavedContactsScreen,
  ContactNote: () => ContactNoteScreen,
  ListingAccessForm: () => ListingAccessFormScreen,
  ListingEditor: () => ListingEditorScreen,
  ListingGrants: () => ListingGrantsScreen,
  // Claims and moderation
  ClaimForm: () => ClaimFormScreen,
  LicenseCheck: () => LicenseCheckScreen,
  MyClaims: () => MyClaimsScreen,
  TransferOwnership: () => TransferOwnershipScreen,
  AccountLookup: () => AccountLookupScreen,
  ClaimCase: () => ClaimCaseScreen,
  DecisionLog: () => DecisionLogScreen,
  LicenseCheckCase: () => LicenseCheckCaseScreen,
  ListingRequestCase: () => ListingRequestCaseScreen,
  RejectRequest: () => RejectRequestScreen,
  ReportCase: () => ReportCaseScreen,
  ReviewQueue: () => ReviewQueueScreen,
  // Members
  InviteMember: () => InviteMemberScreen,
  Members: () => MembersScreen,
  // Rooms
  MyRoomPosts: () => MyRoomPostsScreen,
  RoomEditor: () => RoomEditorScreen,
  // Network and messages
  Messages: () => MessagesScreen,
  Chat: () => ChatScreen,
  ComposePost: () => ComposePostScreen,
  // Blocks and reports
  BlockedAccounts: () => BlockedAccountsScreen,
  // Library and sources
  Library: () => LibraryScreen,
  LibraryItem: () => LibraryItemScreen,
  SourceReader: () => SourceReaderScreen,
  // Attention and reminders
  Reminders: () => RemindersScreen,
  ReminderEditor: () => ReminderEditorScreen,
  StudyReminder: () => StudyReminderScreen,
  Attention: () => AttentionScreen,
  // Training
  AssignModule: () => AssignModuleScreen,
  AssignmentDetail: () => AssignmentDetailScreen,
  LessonPreview: () => LessonPreviewScreen,
  Lesson: () => LessonScreen,
  ModulePreview: () => ModulePreviewScreen,
  MyTraining: () => MyTrainingScreen,
  OwnAssignment: () => OwnAssignmentScreen,
  TrainingAdmin: () => TrainingAdminScreen,
  // Study
  StudySetup: () => StudySetupScreen,
  StudySession: () => StudySessionScreen,
  PracticeExam: () => PracticeExamScreen,
  ExamSession: () => ExamSessionScreen,
  QuestionReview: () => QuestionReviewScreen,
  Recordings: () => RecordingsScreen,
  RecordingPlayer: () => RecordingPlayerScreen,
  // Assistant
  DraftEditor: () => DraftEditorScreen,
  Conversations: () => ConversationsScreen,
  Conversation: () => ConversationScreen,
};
