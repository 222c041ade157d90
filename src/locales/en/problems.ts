export const problems = {
  offline: "Sabal can't be reached. Check your connection and try again.",
  timeout: 'There was no answer in 15 seconds. Try again.',
  unexpected: 'Something went wrong. Try again.',
  malformed_request: "That couldn't be sent. Update the app and try again.",
  unauthenticated: 'You were signed out. Sign in again.',
  forbidden: "You don't have access to this.",
  not_found: 'This is no longer available.',
  id_conflict: "That couldn't be saved. Go back and try again.",
  payload_too_large: 'That is too large to send.',
  validation_failed: 'Check what you entered and try again.',
  rate_limited: 'Too many tries. Wait a minute and try again.',
  internal_error: 'The problem is on our side. Try again in a moment.',
  service_unavailable: 'Sabal is unavailable right now. Try again in a moment.',
  required: 'This is required.',
  invalid: 'Check this entry.',
  too_small: 'This is too short or too low.',
  too_large: 'This is too long or too high.',
  wrong_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  too_many_codes: 'Too many tries for this address. Try again later.',
  registration_required: 'Tell us your name to finish creating your account.',
  account_suspended: 'This account is suspended. Reply to our e-mail if you think that is a mistake.',
  deletion_pending: 'This account is being deleted.',
  // Account
  // Directory and listings
  listing_access_exists: 'You already asked for access to this listing.',
  listing_access_required: 'You need approved access to edit this listing.',
  too_many_listing_requests: 'You have too many requests in review. Wait for a decision first.',
  too_many_contacts: 'Your saved contacts are full. Remove one to save another.',
  // Claims and moderation
  unreadable_photo: "That photo couldn't be read. Take or choose another one.",
  claim_exists: 'You already have a claim on this facility.',
  too_many_claims: 'You have 20 claims waiting. Send more once they are reviewed.',
  claim_not_confirmed: 'You need a confirmed claim on this facility first.',
  license_check_pending: 'A license check for this facility is already waiting.',
  already_decided: 'This has already been decided.',
  own_case: 'This involves you, so another moderator has to decide it.',
  facility_owned: 'This facility has an owner. Check who it is before you replace them.',
  account_unavailable: 'That account is suspended or being deleted.',
  successor_not_active: 'That person is no longer a member. Choose someone else.',
  license_not_verifiable: 'A date can be verified only while the state lists the license as active.',
  action_not_applicable: "That action doesn't apply to this report.",
  // Members
  already_member: 'This person is already a member of this facility.',
  already_invited: 'This address already has an invite. You can resend it from Members.',
  invite_not_pending: 'This invite was already accepted or cancelled.',
  invite_sent_recently: 'This invite just went out. Wait 10 minutes before you resend it.',
  resend_limit_reached: 'This invite was resent 5 times. Check that the address is right.',
  too_many_invites: 'A facility can send 50 invites a day. Try again tomorrow.',
  member_limit_reached: 'A facility can have 500 members and invites. Remove some first.',
  owner_cannot_leave: 'Transfer ownership before you leave this facility.',
  // Rooms
  // Network and messages
  recipient_unavailable: "Messages aren't available here. Try calling the facility.",
  recipient_is_self: "This is yours, so there's no one to message.",
  // Blocks and reports
  own_account: "You can't block or report yourself.",
  // Library and sources
  // Training
  module_not_published: 'This module can no longer be assigned. Choose another.',
  assignee_not_member: 'Someone you chose is no longer a member. Choose again.',
  already_assigned: 'Everyone you chose is already working on this module.',
  assignment_complete: 'This training is complete, so it stays in the record as it is.',
  due_date_out_of_range: 'Choose a date from today to two years ahead.',
  // Study
  // Assistant
};
