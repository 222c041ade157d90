export const ACTORS = [
  'guest',
  'unrelatedUser',
  'staff',
  'manager',
  'owner',
  'otherOwner',
  'revokedMember',
  'moderator',
  'aiEligibleUser',
] as const;
export type Actor = (typeof ACTORS)[number];

const EVERYONE: readonly Actor[] = ACTORS;
const SIGNED_IN = ACTORS.filter((actor) => actor !== 'guest');

/** Who may call each operation of the OpenAPI file. The tests of each area cover access to single rows. */
export const ALLOWED_ACTORS: Record<string, readonly Actor[]> = {
  // Auth
  getHealth: EVERYONE,
  requestSignInCode: EVERYONE,
  signIn: EVERYONE,
  signOut: SIGNED_IN,
  signOutEverywhere: SIGNED_IN,
  // Account
  getProfile: SIGNED_IN,
  updateProfile: SIGNED_IN,
  // Directory and listings
  searchFacilities: SIGNED_IN,
  getFacility: SIGNED_IN,
  listCounties: SIGNED_IN,
  getDirectoryVersion: SIGNED_IN,
  downloadDirectory: SIGNED_IN,
  listSavedContacts: SIGNED_IN,
  getSavedContact: SIGNED_IN,
  saveContact: SIGNED_IN,
  removeSavedContact: SIGNED_IN,
  getListingState: SIGNED_IN,
  saveListing: SIGNED_IN,
  deleteListing: SIGNED_IN,
  requestListingAccess: SIGNED_IN,
  // Claims and moderation
  submitClaim: SIGNED_IN,
  listOwnClaims: SIGNED_IN,
  withdrawClaim: SIGNED_IN,
  getClaimState: SIGNED_IN,
  requestLicenseCheck: SIGNED_IN,
  transferOwnership: ['owner'],
  countReviewCases: ['moderator'],
  listReviewCases: ['moderator'],
  getClaimCase: ['moderator'],
  getProofPhoto: ['moderator'],
  getLicenseCheckCase: ['moderator'],
  getListingRequestCase: ['moderator'],
  getReportCase: ['moderator'],
  lookUpAccount: ['moderator'],
  listDecisions: ['moderator'],
  confirmClaim: ['moderator'],
  verifyLicense: ['moderator'],
  approveListingRequest: ['moderator'],
  rejectRequest: ['moderator'],
  resolveReport: ['moderator'],
  decideAccount: ['moderator'],
  // Members
  listOwnMemberships: SIGNED_IN,
  listMembers: ['owner', 'manager'],
  revokeMember: ['owner'],
  leaveWorkspace: ['owner', 'manager', 'staff'],
  inviteMember: ['owner', 'manager'],
  resendInvite: ['owner', 'manager'],
  cancelInvite: ['owner', 'manager'],
  // Rooms
  listRoomPosts: SIGNED_IN,
  getRoomEligibility: SIGNED_IN,
  listOwnRoomPosts: SIGNED_IN,
  getOwnRoomPost: SIGNED_IN,
  createRoomPost: SIGNED_IN,
  updateRoomPost: SIGNED_IN,
  confirmRoomAvailability: SIGNED_IN,
  closeRoomPost: SIGNED_IN,
  deleteRoomPost: SIGNED_IN,
  // Network and messages
  listNetworkPosts: SIGNED_IN,
  createNetworkPost: ['owner'],
  deleteNetworkPost: SIGNED_IN,
  countUnreadMessages: SIGNED_IN,
  listThreads: SIGNED_IN,
  startThread: SIGNED_IN,
  getThread: SIGNED_IN,
  markThreadRead: SIGNED_IN,
  listMessages: SIGNED_IN,
  listNewMessages: SIGNED_IN,
  sendMessage: SIGNED_IN,
  // Blocks and reports
  listBlockedUsers: SIGNED_IN,
  blockUser: SIGNED_IN,
  unblockUser: SIGNED_IN,
  submitReport: SIGNED_IN,
  // Sources
  getLegalSection: SIGNED_IN,
  // Library and attention
  // Training
  listTrainingModules: ['owner', 'manager'],
  countAssignments: ['owner', 'manager'],
  listAssignments: ['owner', 'manager'],
  assignModule: ['owner', 'manager'],
  getAssignment: ['owner', 'manager'],
  changeAssignmentDueDate: ['owner', 'manager'],
  removeAssignment: ['owner', 'manager'],
  getOwnTraining: SIGNED_IN,
  completeLesson: ['owner', 'manager', 'staff'],
  // Study
  listSampleQuestions: EVERYONE,
  selectSessionQuestions: SIGNED_IN,
  selectExamQuestions: [], // No actor has examPrepAccess.
  getStudyProgress: SIGNED_IN,
  recordStudyAttempts: SIGNED_IN,
  listRecordings: SIGNED_IN,
  getRecording: SIGNED_IN,
  getRecordingAudio: SIGNED_IN,
  // Assistant
};
