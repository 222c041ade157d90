import type { TestUser } from '../factories/users.js';
import { createClient, inbox, waitForJobs } from './test-server.js';

export function confirmClaim(moderator: TestUser, claim: { id: string }, body = {}) {
  return createClient(moderator).post(`/moderation/claims/${claim.id}/confirmation`).send(body);
}

export function rejectRequest(moderator: TestUser, kind: string, request: { id: string }, reason = 'Too blurry.') {
  return createClient(moderator).post('/moderation/rejections').send({ kind, requestId: request.id, reason });
}

export function resolveReport(moderator: TestUser, report: { id: string }, action: string) {
  return createClient(moderator).post(`/moderation/reports/${report.id}/resolution`).send({ action });
}

export async function getClaimState(user: TestUser, facility: { id: string }) {
  return (await createClient(user).get(`/facilities/${facility.id}/claim-state`).expect(200)).body;
}

export async function listMemberships(user: TestUser): Promise<{ workspaceId: string; role: string }[]> {
  return (await createClient(user).get('/memberships').expect(200)).body.items;
}

export async function waitForMail({ email }: { email: string }) {
  await waitForJobs();
  return inbox.listMessages(email);
}
