import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import { Claim } from '../../src/claims/claim.entity.js';
import { LicenseCheck } from '../../src/claims/license-check.entity.js';
import { ProofPhoto } from '../../src/claims/proof-photo.entity.js';
import type { Facility } from '../../src/directory/facility.entity.js';
import { Decision } from '../../src/moderation/decision.entity.js';
import { Report } from '../../src/reports/report.entity.js';
import { User } from '../../src/users/user.entity.js';
import { drawProofPhoto } from './draw-proof-photo.js';
import type { SeedContext } from './seed-context.js';
import { getCyclicItem } from './seed-facilities.js';

function seedUser({ manager, now }: SeedContext, displayName: string, email: string): Promise<User> {
  return manager.save(manager.create(User, { email, displayName, mode: 'owner', createdAt: subDays(now, 9) }));
}

async function seedClaim(
  { manager, now }: SeedContext,
  facility: Facility,
  user: User,
  ageDays: number,
  overrides: Partial<Claim> = {},
): Promise<Claim> {
  const claim = await manager.save(
    manager.create(Claim, {
      facilityId: facility.id,
      userId: user.id,
      claimantRole: 'owner',
      licenseNumber: facility.licenseNumber,
      status: 'pending',
      createdAt: subDays(now, ageDays),
      ...overrides,
    }),
  );
  const jpeg = await drawProofPhoto(facility, user.displayName, claim.licenseNumber);
  await manager.insert(ProofPhoto, { claimId: claim.id, jpeg });
  return claim;
}

/** Two competing claims, one on a renewal in review, and one on a facility that has an owner. */
async function seedPendingClaims(context: SeedContext): Promise<void> {
  const { unclaimedFacilities, users, workspaces } = context;
  const contestedFacility = getCyclicItem(unclaimedFacilities, 10);
  await seedClaim(context, contestedFacility, await seedUser(context, 'Odalys Brito', 'odalys@sabal.example'), 4);
  await seedClaim(context, contestedFacility, await seedUser(context, 'Martin Vance', 'martin@sabal.example'), 1, {
    claimantRole: 'administrator',
    licenseNumber: '90131',
  });
  await seedClaim(context, getCyclicItem(unclaimedFacilities, 11), users.otherOwner, 2);
  const buyer = await seedUser(context, 'Imani Fowler', 'imani@sabal.example');
  await seedClaim(context, getCyclicItem(workspaces.others, 5).facility, buyer, 0);
}

async function seedLicenseChecks({ manager, now, workspaces }: SeedContext): Promise<void> {
  const notes = ['We added a limited nursing license in November. It does not show yet.', ''];
  for (const [index, note] of notes.entries()) {
    const { facility, owner } = getCyclicItem(workspaces.others, index + 1);
    const createdAt = subDays(now, 3 - index * 2);
    await manager.insert(LicenseCheck, {
      facilityId: facility.id,
      userId: owner.id,
      note,
      status: 'pending',
      createdAt,
    });
  }
}

/** The reported post and message no longer exist, which keeps them out of the feed and the chats. */
async function seedReports(context: SeedContext): Promise<void> {
  const { manager, now, workspaces } = context;
  const author = await seedUser(context, 'Rex Dalton', 'rex@sabal.example');
  const post = {
    targetType: 'post',
    targetId: randomUUID(),
    contentCopy: 'Guaranteed deficiency-free survey! Wire $900 today and our inside contact takes care of the rest.',
  } as const;
  const reports: Partial<Report>[] = [
    { ...post, reason: 'spam' },
    { ...post, reason: 'misleading' },
    {
      targetType: 'message',
      targetId: randomUUID(),
      reason: 'harassment',
      contentCopy: 'This is my fifth message. Pay the referral fee or I will tell every agent to avoid your home.',
    },
    { targetType: 'user', targetId: author.id, reason: 'impersonation', contentCopy: author.displayName },
  ];
  await manager.insert(
    Report,
    reports.map((report, index) => ({
      ...report,
      reporterId: getCyclicItem(workspaces.others, index).owner.id,
      authorId: author.id,
      status: 'open' as const,
      createdAt: subDays(now, reports.length - 1 - index),
    })),
  );
}

async function seedDecisions(context: SeedContext): Promise<void> {
  const { manager, now, users, workspaces, unclaimedFacilities } = context;
  const { id: claimId, facilityId } = await seedClaim(
    context,
    getCyclicItem(unclaimedFacilities, 12),
    users.otherOwner,
    8,
    {
      status: 'rejected',
      rejectionReason: 'The photo is too blurry to read. Please take it again in good light.',
      reviewedAt: subDays(now, 7),
    },
  );
  const { casaMirasol, mirasolGardens } = workspaces;
  const decisions: [ageDays: number, values: Partial<Decision>][] = [
    [7, { action: 'claim_rejected', subjectId: users.otherOwner.id, claimId, facilityId }],
    [12, { action: 'report_dismissed', subjectId: users.otherOwner.id, targetType: 'room' }],
    [30, { action: 'ai_enabled', subjectId: users.learner.id }],
    [40, { action: 'claim_confirmed', subjectId: users.owner.id, facilityId: mirasolGardens.facility.id }],
    [119, { action: 'listing_approved', subjectId: users.owner.id, facilityId: casaMirasol.facility.id }],
  ];
  await manager.insert(
    Decision,
    decisions.map(([ageDays, values]) => ({
      ...values,
      moderatorId: users.moderator.id,
      createdAt: subDays(now, ageDays),
    })),
  );
}

export async function seedReviewQueue(context: SeedContext): Promise<void> {
  await seedPendingClaims(context);
  await seedLicenseChecks(context);
  await seedReports(context);
  await seedDecisions(context);
}
