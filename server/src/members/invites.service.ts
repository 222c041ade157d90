import { Inject, Injectable } from '@nestjs/common';
import { subHours, subMinutes } from 'date-fns';
import { EntityManager, In, MoreThan, Not } from 'typeorm';
import { ApiError, ConflictError, ForbiddenError, InvalidFieldError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { CONFIG, type Config } from '../config/config.js';
import { listStoreLinks } from '../config/store-links.js';
import { insertOnce } from '../database/insert-once.js';
import { JobsService, type JobQueue } from '../jobs/jobs.service.js';
import { MailTransport } from '../mail/mail-transport.js';
import { User } from '../users/user.entity.js';
import { INVITABLE_ROLES } from './invitable-roles.js';
import { buildInviteMail } from './invite.mail.js';
import type { InviteRequest } from './members.schemas.js';
import { Membership } from './membership.entity.js';
import { lockWorkspaceAs } from './workspace-lock.js';

export const MAX_MEMBER_COUNT = 500;
export const MAX_INVITES_PER_DAY = 50;
export const MAX_RESEND_COUNT = 5;
const RESEND_INTERVAL_MINUTES = 10;

@Injectable()
export class InvitesService {
  private readonly mailQueue: JobQueue<{ membershipId: string }>;

  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly mailTransport: MailTransport,
    @Inject(CONFIG) private readonly config: Config,
    jobsService: JobsService,
  ) {
    this.mailQueue = jobsService.createQueue({
      name: 'send-invite',
      handle: ({ membershipId }) => this.sendInvite(membershipId),
    });
  }

  /** Always adds a row, so a revoked membership stays revoked when its address is invited again. */
  async inviteMember(actor: Membership, { id, email, role, language }: InviteRequest): Promise<void> {
    if (!INVITABLE_ROLES[actor.role].includes(role)) {
      throw new ForbiddenError(`Role ${actor.role} cannot invite role ${role}`);
    }
    const invite = { id, workspaceId: actor.workspaceId, invitedEmail: email, role };
    await this.manager.transaction(async (manager) => {
      await lockWorkspaceAs(manager, actor);
      const isReplay = await manager.existsBy(Membership, invite);
      if (isReplay) return;
      await this.assertNewAddress(manager, actor.workspaceId, email);
      await this.assertBelowLimits(manager, actor.workspaceId);
      const values = { ...invite, inviteLanguage: language, createdAt: this.clock.getNow() };
      await insertOnce(manager, Membership, { ...values, status: 'invited' }, invite);
      await this.mailQueue.enqueue(manager, { membershipId: id });
    });
  }

  async resendInvite(actor: Membership, inviteId: string): Promise<void> {
    await this.manager.transaction(async (manager) => {
      const { resendCount, resentAt, createdAt } = await this.lockPendingInvite(manager, actor, inviteId);
      const now = this.clock.getNow();
      if (resendCount >= MAX_RESEND_COUNT) {
        throw new ConflictError('resend_limit_reached', `Invite ${inviteId} was resent ${MAX_RESEND_COUNT} times`);
      }
      if ((resentAt ?? createdAt) > subMinutes(now, RESEND_INTERVAL_MINUTES)) {
        const detail = `Invite ${inviteId} was sent less than ${RESEND_INTERVAL_MINUTES} minutes ago`;
        throw new ApiError(429, 'invite_sent_recently', detail);
      }
      await manager.update(Membership, { id: inviteId }, { resentAt: now, resendCount: resendCount + 1 });
      await this.mailQueue.enqueue(manager, { membershipId: inviteId });
    });
  }

  async cancelInvite(actor: Membership, inviteId: string): Promise<void> {
    await this.manager.transaction(async (manager) => {
      await this.lockPendingInvite(manager, actor, inviteId);
      await manager.update(Membership, { id: inviteId }, { status: 'revoked' });
    });
  }

  private async lockPendingInvite(manager: EntityManager, actor: Membership, inviteId: string): Promise<Membership> {
    const invite = await manager.findOne(Membership, {
      where: { id: inviteId, workspaceId: actor.workspaceId, role: In(INVITABLE_ROLES[actor.role]) },
      lock: { mode: 'pessimistic_write' },
    });
    if (!invite) throw new NotFoundError('Invite', inviteId);
    if (invite.status !== 'invited') {
      throw new ConflictError('invite_not_pending', `Invite ${inviteId} has status ${invite.status}`);
    }
    return invite;
  }

  /** Also compares account addresses, because a membership that a claim created has no `invitedEmail`. */
  private async assertNewAddress(manager: EntityManager, workspaceId: string, email: string): Promise<void> {
    const membership = await manager.findOneBy(Membership, [
      { workspaceId, status: 'invited', invitedEmail: email },
      { workspaceId, status: 'active', user: { email } },
    ]);
    if (!membership) return;
    const code = membership.status === 'active' ? 'already_member' : 'already_invited';
    throw new InvalidFieldError('email', code, `email has a membership with status ${membership.status}`);
  }

  /** Cancelled invites count toward the daily limit, because each one sent an e-mail. */
  private async assertBelowLimits(manager: EntityManager, workspaceId: string): Promise<void> {
    if ((await manager.countBy(Membership, { workspaceId, status: Not('revoked') })) >= MAX_MEMBER_COUNT) {
      throw new ConflictError('member_limit_reached', `The workspace has ${MAX_MEMBER_COUNT} members and invites`);
    }
    const createdAt = MoreThan(subHours(this.clock.getNow(), 24));
    if ((await manager.countBy(Membership, { workspaceId, role: Not('owner'), createdAt })) >= MAX_INVITES_PER_DAY) {
      throw new ApiError(429, 'too_many_invites', `The workspace sent ${MAX_INVITES_PER_DAY} invites in 24 hours`);
    }
  }

  /** An invite that a signed-in account has already activated is still announced. */
  private async sendInvite(membershipId: string): Promise<void> {
    const invite = await this.manager.findOne(Membership, {
      where: { id: membershipId, status: Not('revoked') },
      relations: { workspace: { facility: true } },
    });
    if (!invite?.invitedEmail) return;
    const { invitedEmail: email, role, workspace } = invite;
    const language = (await this.manager.findOneBy(User, { email }))?.language ?? invite.inviteLanguage;
    const storeLinks = listStoreLinks(this.config);
    const mail = buildInviteMail(language, { facilityName: workspace.facility.name, role, email, storeLinks });
    await this.mailTransport.sendMail({ to: email, ...mail });
  }
}
