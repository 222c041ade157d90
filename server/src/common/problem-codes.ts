/** The stable codes of error responses and of their field errors. The app has a translation for each. */
export const PROBLEM_CODES = [
  // Any route
  'malformed_request',
  'unauthenticated',
  'forbidden',
  'not_found',
  'id_conflict',
  'payload_too_large',
  'validation_failed',
  'rate_limited',
  'internal_error',
  'service_unavailable',
  // Any field
  'required',
  'invalid',
  'too_small',
  'too_large',
  // Auth
  'wrong_code',
  'too_many_codes',
  'registration_required',
  'account_suspended',
  // Account
  'deletion_pending',
  'ownership_transfer_required',
  // Directory and listings
  'listing_access_exists',
  'listing_access_required',
  'too_many_listing_requests',
  'too_many_contacts',
  // Claims and moderation
  'unreadable_photo',
  'claim_exists',
  'too_many_claims',
  'claim_not_confirmed',
  'license_check_pending',
  'already_decided',
  'own_case',
  'facility_owned',
  'account_unavailable',
  'successor_not_active',
  'license_not_verifiable',
  'action_not_applicable',
  // Members
  'already_member',
  'already_invited',
  'invite_not_pending',
  'invite_sent_recently',
  'resend_limit_reached',
  'too_many_invites',
  'member_limit_reached',
  'owner_cannot_leave',
  // Rooms
  'claim_required',
  'license_expired',
  'license_inactive',
  'room_post_closed',
  'too_many_room_posts',
  'date_too_late',
  // Network and messages
  'recipient_unavailable',
  'recipient_is_self',
  // Blocks and reports
  'own_account',
  // Training
  'module_not_published',
  'assignee_not_member',
  'already_assigned',
  'assignment_complete',
  'due_date_out_of_range',
  // Assistant
  'answer_pending',
  'turn_limit_reached',
] as const;

export type ProblemCode = (typeof PROBLEM_CODES)[number];
