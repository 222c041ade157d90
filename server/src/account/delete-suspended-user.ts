import { Not, type EntityManager } from 'typeorm';
import { acquireOwnershipLock } from '../claims/ownership-lock.js';
import type { Clock } from '../common/clock.js';
import type { Membership } from '../members/membership.entity.js';
import { transferOwnership } from '../ownership/ownership-changes.js';
import { revokeMemberships } from '../ownership/revoke-memberships.js';
import { User } from '../users/user.entity.js';
import { listOwnerships, listPossibleSuccessors, scheduleDeletion } from './schedule-deletion.js';

interface SuspendedUserDeletion {
  email: string;
  /** Each facility goes to the first of these addresses that belongs to one of its members. */
  successorEmails: string[];
  /** Applies to each facility that has no successor. */
  shouldRemoveMembers: boolean;
}

function describeMembers(members: Membership[]): string {
  return members.map(({ user, role }) => `${user?.email} (${role})`).join(', ');
}

/** Otherwise a mistyped address, together with `shouldRemoveMembers`, would remove the intended successor. */
function assertAllAreMembers(emails: string[], members: Membership[]): void {
  const unknownEmail = emails.find((email) => !members.some(({ user }) => user?.email === email));
  if (unknownEmail) throw new Error(`${unknownEmail} is not an active member of a facility that the account owns.`);
}

/**
 * Does for a suspended owner, who cannot sign in, what other owners do in the app: transfers each facility or removes
 * its members, then requests deletion. Returns one line per changed facility. `manager` must be in a transaction.
 */
export async function deleteSuspendedUser(
  manager: EntityManager,
  { email, successorEmails, shouldRemoveMembers }: SuspendedUserDeletion,
  clock: Clock,
): Promise<string[]> {
  await acquireOwnershipLock(manager);
  const user = await manager.findOneBy(User, { email });
  if (!user?.suspendedAt) throw new Error(`No suspended account has the email ${email}.`);

  const ownerships = await listOwnerships(manager, user.id);
  assertAllAreMembers(successorEmails, await listPossibleSuccessors(manager, ownerships));

  const changes = [];
  for (const owner of ownerships) {
    const members = await listPossibleSuccessors(manager, [owner]);
    if (!members[0]) continue;
    const facilityName = members[0].workspace.facility.name;
    const [successor] = successorEmails.flatMap((address) =>
      members.filter((member) => member.user?.email === address),
    );
    if (successor) {
      await transferOwnership(manager, { userId: user.id, owner, membershipId: successor.id }, clock.getToday());
      changes.push(`${facilityName}: transferred to ${describeMembers([successor])}.`);
    } else if (shouldRemoveMembers) {
      await revokeMemberships(manager, { workspaceId: owner.workspaceId, role: Not('owner') });
      changes.push(`${facilityName}: removed ${describeMembers(members)}.`);
    } else {
      throw new Error(
        `${facilityName} has members: ${describeMembers(members)}. Pass one of them to --transfer-to, or pass ` +
          '--remove-members. Nothing was changed.',
      );
    }
  }
  await scheduleDeletion(manager, user, clock.getNow());
  return changes;
}
