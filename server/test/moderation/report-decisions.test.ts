import { describe, expect, it } from 'vitest';
import { Report } from '../../src/reports/report.entity.js';
import { RoomPost } from '../../src/rooms/room-post.entity.js';
import { createReport } from '../factories/cases.js';
import { createRoomPost } from '../factories/rooms.js';
import { createModerator, createUser, type TestUser } from '../factories/users.js';
import { createClaimedFacility } from '../factories/workspaces.js';
import { resolveReport, waitForMail } from '../support/moderation.js';
import { signInWithCode } from '../support/sign-in.js';
import { clock, createClient, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

async function createReportedRoom() {
  const claimed = await createClaimedFacility();
  const { id: targetId, authorId } = await createRoomPost(claimed);
  return { author: claimed.owner, report: await createReport({ targetId, authorId }) };
}

function decideAccount(moderator: TestUser, user: TestUser, action: string) {
  return createClient(moderator).post(`/moderation/accounts/${user.id}/decisions`).send({ action });
}

describe('reading a report', () => {
  it('withholds the reporters from a moderator who wrote the content', async () => {
    const moderator = await createModerator();
    const report = await createReport({ authorId: moderator.id });

    const response = await createClient(moderator).get(`/moderation/reports/${report.id}`);

    expect(response.body).toMatchObject({ isOwnCase: true, reportCount: 1, reports: [] });
  });
});

describe('resolving a report', () => {
  it('dismisses it without touching the content or telling the author', async () => {
    const { author, report } = await createReportedRoom();

    await resolveReport(await createModerator(), report, 'dismiss').expect(204);

    expect(await getManager().find(RoomPost)).toMatchObject([{ isHidden: false }]);
    expect(await waitForMail(author)).toEqual([]);
    expect(await waitForMail(report.reporter)).toMatchObject([{ subject: 'We reviewed your report' }]);
  });

  it('hides the content and tells the author', async () => {
    const { author, report } = await createReportedRoom();

    await resolveReport(await createModerator(), report, 'hide').expect(204);

    expect(await getManager().find(RoomPost)).toMatchObject([{ isHidden: true }]);
    expect(await waitForMail(author)).toMatchObject([{ subject: 'Something you shared on Sabal was hidden' }]);
  });

  it('suspends the author and hides the content', async () => {
    const { author, report } = await createReportedRoom();

    await resolveReport(await createModerator(), report, 'suspend').expect(204);

    expect((await createClient(author).get('/memberships')).status).toBe(401);
    expect(await getManager().find(RoomPost)).toMatchObject([{ isHidden: true }]);
  });

  it('resolves every open report of the same target, and no other', async () => {
    const { report } = await createReportedRoom();
    const secondReport = await createReport({ targetId: report.targetId });
    const unrelatedReport = await createReport();

    await resolveReport(await createModerator(), report, 'hide');

    expect(await getManager().findBy(Report, { status: 'open' })).toMatchObject([{ id: unrelatedReport.id }]);
    expect(await waitForMail(secondReport.reporter)).toMatchObject([{ subject: 'We acted on your report' }]);
  });

  it('refuses a second decision', async () => {
    const [moderator, report] = [await createModerator(), await createReport()];
    await resolveReport(moderator, report, 'dismiss');

    expect((await resolveReport(moderator, report, 'hide')).body).toMatchObject({ code: 'already_decided' });
  });

  it('refuses a moderator who wrote or reported the content', async () => {
    const moderator = await createModerator();
    const reports = [await createReport({ authorId: moderator.id }), await createReport({ reporter: moderator })];

    const responses = await Promise.all(reports.map((report) => resolveReport(moderator, report, 'dismiss')));

    expect(responses.map(({ body }) => body.code)).toEqual(['own_case', 'own_case']);
  });

  it('refuses to suspend when the content has no author', async () => {
    const report = await createReport({ targetType: 'question', targetId: 'sample-question' });

    expect((await resolveReport(await createModerator(), report, 'suspend')).body.code).toBe('action_not_applicable');
  });
});

describe('the account look-up', () => {
  it('finds an address in any case, and returns null for an unknown one', async () => {
    const { id } = await createUser({ email: 'maria@example.com' });
    const client = createClient(await createModerator());

    const knownResult = await client.post('/moderation/account-lookup').send({ email: ' Maria@Example.com ' });
    const unknownResult = await client.post('/moderation/account-lookup').send({ email: 'mario@example.com' });

    expect([knownResult.body, unknownResult.body]).toMatchObject([{ account: { id } }, { account: null }]);
  });

  it('grants AI eligibility', async () => {
    const user = await createUser();

    await decideAccount(await createModerator(), user, 'ai_enabled').expect(204);

    expect((await signInWithCode(user.email)).body.profile.aiEligible).toBe(true);
  });

  it('lets a reinstated user sign in, but not with an earlier session', async () => {
    const [moderator, user] = [await createModerator(), await createUser()];
    await decideAccount(moderator, user, 'account_suspended').expect(204);

    await decideAccount(moderator, user, 'account_reinstated').expect(204);

    expect((await createClient(user).get('/memberships')).status).toBe(401);
    expect((await signInWithCode(user.email)).status).toBe(200);
  });

  it('refuses to suspend a suspended account', async () => {
    const user = await createUser({ suspendedAt: clock.getNow() });

    expect((await decideAccount(await createModerator(), user, 'account_suspended')).body.code).toBe('already_decided');
  });

  it("refuses the moderator's own account", async () => {
    const moderator = await createModerator();

    expect((await decideAccount(moderator, moderator, 'ai_enabled')).body.code).toBe('own_case');
  });
});
