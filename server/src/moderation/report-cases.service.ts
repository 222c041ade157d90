import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { ConflictError, NotFoundError } from '../common/api-error.js';
import { PAGE_SIZE } from '../common/pagination.js';
import { Report } from '../reports/report.entity.js';
import { AccountsService } from './accounts.service.js';
import { assertNotOwnCase, createAlreadyDecidedError } from './case-rules.js';
import { mapAccount, type ReportCase } from './cases.schemas.js';
import type { ReportAction } from './decisions.schemas.js';
import { DecisionsService } from './decisions.service.js';
import { REPORT_TARGETS } from './report-targets/report-targets.js';

const LOGGED_ACTIONS = { dismiss: 'report_dismissed', hide: 'content_hidden', suspend: 'account_suspended' } as const;

async function loadReport(manager: EntityManager, id: string): Promise<Report> {
  const report = await manager.findOne(Report, { where: { id }, relations: { author: true } });
  if (!report) throw new NotFoundError('Report', id);
  return report;
}

function buildOpenReportsCondition({ targetType, targetId }: Report) {
  return { targetType, targetId, status: 'open' as const };
}

async function isPartyToReport(manager: EntityManager, report: Report, moderatorId: string): Promise<boolean> {
  if (report.authorId === moderatorId) return true;
  return manager.existsBy(Report, { ...buildOpenReportsCondition(report), reporterId: moderatorId });
}

function listActions({ targetType, author }: Report): ReportAction[] {
  const actions: ReportAction[] = ['dismiss'];
  if (REPORT_TARGETS[targetType].hideContent) actions.push('hide');
  if (author && !author.suspendedAt) actions.push('suspend');
  return actions;
}

/** All open reports of one target are one case, and one decision resolves them all. */
@Injectable()
export class ReportCasesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly decisionsService: DecisionsService,
    private readonly accountsService: AccountsService,
  ) {}

  async getReportCase(moderatorId: string, reportId: string): Promise<ReportCase> {
    const report = await loadReport(this.manager, reportId);
    if (report.status !== 'open') throw new NotFoundError('Open report', reportId);
    const [reports, reportCount] = await this.manager.findAndCount(Report, {
      where: buildOpenReportsCondition(report),
      relations: { reporter: true },
      order: { createdAt: 'ASC', id: 'ASC' },
      take: PAGE_SIZE,
    });
    return {
      targetType: report.targetType,
      author: report.author && mapAccount(report.author),
      actions: listActions(report),
      isOwnCase: await isPartyToReport(this.manager, report, moderatorId),
      reportCount,
      // A moderator who is the reported author must not learn who reported.
      reports: (report.authorId === moderatorId ? [] : reports).map(
        ({ id, reporter, reason, contentCopy, createdAt }) => ({
          id,
          reporterName: reporter.displayName,
          reason,
          contentCopy,
          createdAt: createdAt.toISOString(),
        }),
      ),
    };
  }

  /** Suspending also hides the content, so that it stays hidden if the author is reinstated. */
  resolveReport(moderatorId: string, reportId: string, action: ReportAction): Promise<void> {
    return this.decisionsService.runDecision(moderatorId, async (manager) => {
      const report = await loadReport(manager, reportId);
      const { targetType, targetId, authorId } = report;
      if (report.status !== 'open') throw createAlreadyDecidedError(reportId);
      assertNotOwnCase(await isPartyToReport(manager, report, moderatorId));
      if (!listActions(report).includes(action)) {
        throw new ConflictError('action_not_applicable', `action ${action} does not apply to report ${reportId}`);
      }

      const isDismissed = action === 'dismiss';
      if (!isDismissed) await REPORT_TARGETS[targetType].hideContent?.(manager, targetId);
      if (action === 'suspend' && authorId) await this.accountsService.suspendUser(manager, authorId);
      const { raw } = await manager
        .createQueryBuilder()
        .update(Report, { status: isDismissed ? 'dismissed' : 'actioned' })
        .where(buildOpenReportsCondition(report))
        .returning('reporter_id AS "userId"')
        .execute();
      const template = isDismissed ? 'report_dismissed' : 'report_actioned';
      return {
        logEntry: { action: LOGGED_ACTIONS[action], subjectId: authorId, targetType },
        otherMails: (raw as { userId: string }[]).map(({ userId }) => ({ userId, template })),
      };
    });
  }
}
