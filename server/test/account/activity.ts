import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { MoreThanOrEqual } from 'typeorm';
import { SEED_ACCOUNTS } from '../../dev/seed/accounts.js';
import { ProofPhoto } from '../../src/claims/proof-photo.entity.js';
import type { Facility } from '../../src/directory/facility.entity.js';
import { Workspace } from '../../src/members/workspace.entity.js';
import { buildChecklistEdit, TICK } from '../factories/checklist-edits.js';
import { createLibraryItem, createQuestion } from '../factories/content.js';
import { createFacility } from '../factories/facilities.js';
import { createRoomPost } from '../factories/rooms.js';
import { answerQuestion } from '../factories/study.js';
import { sendMessage, startThread } from '../factories/threads.js';
import { createAssignment } from '../factories/training.js';
import { createUser, type TestUser } from '../factories/users.js';
import { createClaimedFacility } from '../factories/workspaces.js';
import { confirmClaim, rejectRequest } from '../support/moderation.js';
import { signInSeedAccount } from '../support/seeded-server.js';
import { signInWithCode } from '../support/sign-in.js';
import { clock, createClient, getManager, waitForJobs } from '../support/test-server.js';

interface Activity {
  user: TestUser;
  moderator: TestUser;
  /** An owner who talks to, reports, invites and blocks `user`. */
  counterpart: Awaited<ReturnType<typeof createClaimedFacility>>;
  /** Every text that `user` writes. It is unique, so that a search finds each copy. */
  text: string;
  counterpartText: string;
}

const LICENSE = { listedLicenseExpires: '2199-01-01' };

function submitReport(reporter: TestUser, targetType: string, targetId: string) {
  return createClient(reporter).post('/reports').send({ targetType, targetId, reason: 'other' }).expect(204);
}

async function submitClaim({ user }: Activity, facility: Facility) {
  const uniqueImage = sharp(randomBytes(16 * 16 * 3), { raw: { width: 16, height: 16, channels: 3 } });
  const photo = (await uniqueImage.jpeg().toBuffer()).toString('base64');
  const claim = { id: randomUUID(), facilityId: facility.id, claimantRole: 'owner', licenseNumber: '90001', photo };
  await createClient(user).post('/claims').send(claim).expect(200);
  return claim;
}

async function actAsOwner(activity: Activity): Promise<void> {
  const { user, moderator, counterpart, text } = activity;
  const client = createClient(user);
  const facility = await createFacility(LICENSE);
  const facilityId = facility.id;
  await rejectRequest(moderator, 'claim', await submitClaim(activity, facility), `Not ${user.displayName}`).expect(204);
  await confirmClaim(moderator, await submitClaim(activity, facility)).expect(204);
  await client.post('/license-checks').send({ id: randomUUID(), facilityId, note: text }).expect(200);

  const accessRequest = { id: randomUUID(), note: text };
  await client.post(`/facilities/${facilityId}/listing/access-requests`).send(accessRequest).expect(200);
  await createClient(moderator).post(`/moderation/listing-requests/${accessRequest.id}/approval`).expect(204);
  const listing = { description: text, phone: null, website: null, languages: [], paymentTypes: [] };
  await client.put(`/facilities/${facilityId}/listing`).send(listing).expect(200);

  const workspace = await getManager().findOneByOrFail(Workspace, { facilityId });
  const workspacePath = `/workspaces/${workspace.id}`;
  const invite = { id: randomUUID(), email: `${text}@example.com`, role: 'staff', language: 'en' };
  await client.post(`${workspacePath}/invites`).send(invite).expect(204);
  const { id: itemId } = await createLibraryItem();
  await client.post(`${workspacePath}/checklist/${itemId}/edits`).send(buildChecklistEdit(TICK)).expect(200);
  const { id: assignmentId } = await createAssignment(workspace, user);
  const edit = { editId: randomUUID(), editedAt: clock.getNow(), sentAt: clock.getNow() };
  await client.put(`${workspacePath}/assignments/${assignmentId}/completed-lessons/lights`).send(edit).expect(200);

  const post = { id: randomUUID(), text };
  await client.post(`${workspacePath}/network-posts`).send(post).expect(204);
  await submitReport(counterpart.owner, 'post', post.id);
  await submitReport(counterpart.owner, 'room', (await createRoomPost({ owner: user, facility }, { notes: text })).id);
}

async function interactWithCounterpart({ user, counterpart, text, counterpartText }: Activity): Promise<void> {
  const { owner, facility, workspace } = counterpart;
  await createClient(user).put(`/saved-contacts/${facility.id}`).send({ note: text }).expect(200);
  const threadId: string = (await startThread(user, 'facility', facility.id).expect(200)).body.id;
  await submitReport(owner, 'message', (await sendMessage(user, threadId, text).expect(200)).body.id);
  await submitReport(user, 'message', (await sendMessage(owner, threadId, counterpartText).expect(200)).body.id);
  await submitReport(owner, 'user', user.id);

  const invitesPath = `/workspaces/${workspace.id}/invites`;
  const invite = { id: randomUUID(), email: user.email, role: 'staff', language: 'en' };
  await createClient(owner).post(invitesPath).send(invite).expect(204);
  await createClient(owner).delete(`${invitesPath}/${invite.id}`).expect(204);
  await createClient(user)
    .put(`/blocks/${(await createUser()).id}`)
    .expect(204);
  await createClient(owner).put(`/blocks/${user.id}`).expect(204);
}

async function actAsLearner({ user }: Activity): Promise<void> {
  await answerQuestion(user, await createQuestion(), 'correct');
  await createClient(user).put('/library/reads/memory-care-license-act').expect(204);
}

async function askAssistant({ user, moderator, text }: Activity): Promise<void> {
  for (const action of user.aiEligible ? ['ai_disabled', 'ai_enabled'] : ['ai_enabled']) {
    await createClient(moderator).post(`/moderation/accounts/${user.id}/decisions`).send({ action }).expect(204);
  }
  const turn = { id: randomUUID(), question: `${text}: when is the entrance checked?` };
  await createClient(user).post(`/assistant/conversations/${randomUUID()}/turns`).send(turn).expect(200);
  await waitForJobs();
  await submitReport(user, 'assistant_answer', turn.id);
  await createClient(user).put('/assistant/model-consent').send({ isGranted: true }).expect(204);
}

/** Adds to a seeded account every kind of record that a user can cause. */
export async function recordFullActivity(account: { email: string }) {
  const startTime = clock.getNow();
  const user = await signInSeedAccount(account);
  const activity: Activity = {
    user,
    moderator: await signInSeedAccount(SEED_ACCOUNTS.moderator),
    counterpart: await createClaimedFacility(LICENSE),
    text: `text-${randomUUID()}`,
    counterpartText: `text-${randomUUID()}`,
  };
  await signInWithCode(user.email);
  await actAsOwner(activity);
  await interactWithCounterpart(activity);
  await actAsLearner(activity);
  await askAssistant(activity);
  const photos = await getManager().findBy(ProofPhoto, {
    claim: { userId: user.id, createdAt: MoreThanOrEqual(startTime) },
  });
  return { ...activity, photos: photos.map(({ jpeg }) => jpeg) };
}
