import { Inject, Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { acquireOwnershipLock } from '../claims/ownership-lock.js';
import { Clock } from '../common/clock.js';
import { applyNewestFirstPage, buildPage, type PageQuery } from '../common/pagination.js';
import { CONFIG, type Config } from '../config/config.js';
import { JobsService, type JobQueue } from '../jobs/jobs.service.js';
import { MailTransport } from '../mail/mail-transport.js';
import { User } from '../users/user.entity.js';
import { Decision } from './decision.entity.js';
import { buildDecisionMail, type DecisionMailTemplate } from './decision.mail.js';
import type { DecisionPage } from './decisions.schemas.js';

export interface DecisionOutcome {
  logEntry: Pick<Decision, 'action'> & Partial<Decision>;
  /** Mail for people other than the subject, who gets the mail of the action. */
  otherMails?: { userId: string; template: DecisionMailTemplate }[];
}

function getRejectionReason({ claim, licenseCheck, listingRequest }: Decision): string | null {
  return (claim ?? licenseCheck ?? listingRequest)?.rejectionReason ?? null;
}

@Injectable()
export class DecisionsService {
  private readonly mailQueue: JobQueue<{ decisionId: string; userId: string; template: DecisionMailTemplate }>;

  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly mailTransport: MailTransport,
    @Inject(CONFIG) private readonly config: Config,
    jobsService: JobsService,
  ) {
    this.mailQueue = jobsService.createQueue({
      name: 'send-decision-mail',
      handle: ({ decisionId, userId, template }) => this.sendDecisionMail(decisionId, userId, template),
    });
  }

  /** Runs `decide` under the ownership lock and records its outcome, in one transaction. */
  runDecision(moderatorId: string, decide: (manager: EntityManager) => Promise<DecisionOutcome>): Promise<void> {
    return this.manager.transaction(async (manager) => {
      await acquireOwnershipLock(manager);
      await this.recordDecision(manager, moderatorId, await decide(manager));
    });
  }

  /** Logs a decision and queues its mail. `manager` must be in the transaction that applies the decision. */
  async recordDecision(manager: EntityManager, moderatorId: string, outcome: DecisionOutcome): Promise<void> {
    const { logEntry, otherMails = [] } = outcome;
    const values = { ...logEntry, moderatorId, createdAt: this.clock.getNow() };
    const { id: decisionId, subjectId, action } = await manager.save(manager.create(Decision, values));
    // The subject of a dismissed report is not notified.
    if (subjectId && action !== 'report_dismissed') {
      await this.mailQueue.enqueue(manager, { decisionId, userId: subjectId, template: action });
    }
    for (const mail of otherMails) await this.mailQueue.enqueue(manager, { decisionId, ...mail });
  }

  /** Newest first. */
  async listDecisions({ cursor }: PageQuery): Promise<DecisionPage> {
    const builder = applyNewestFirstPage(this.createDecisionsQuery(), ['decision.created_at', 'decision.id'], cursor);
    const items = (await builder.getMany()).map((decision) => ({
      id: decision.id,
      action: decision.action,
      moderatorName: decision.moderator?.displayName ?? null,
      subjectName: decision.subject?.displayName ?? null,
      facilityName: decision.facility?.name ?? null,
      targetType: decision.targetType,
      rejectionReason: getRejectionReason(decision),
      verifiedLicenseExpires: decision.verifiedLicenseExpires,
      createdAt: decision.createdAt.toISOString(),
    }));
    return buildPage(items, ({ createdAt }) => createdAt);
  }

  private createDecisionsQuery() {
    const builder = this.manager.createQueryBuilder(Decision, 'decision');
    for (const relation of ['moderator', 'subject', 'facility', 'claim', 'licenseCheck', 'listingRequest']) {
      builder.leftJoinAndSelect(`decision.${relation}`, relation);
    }
    return builder;
  }

  private async sendDecisionMail(decisionId: string, userId: string, template: DecisionMailTemplate): Promise<void> {
    const decision = await this.createDecisionsQuery().where({ id: decisionId }).getOne();
    const user = await this.manager.findOneBy(User, { id: userId });
    if (!decision || !user) return;
    const mail = buildDecisionMail(user.language, template, {
      facilityName: decision.facility?.name ?? '',
      reason: getRejectionReason(decision) ?? '',
      supportEmail: this.config.SUPPORT_EMAIL,
    });
    await this.mailTransport.sendMail({ to: user.email, ...mail });
  }
}
