import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { ConflictError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { insertMissing } from '../database/insert-missing.js';
import { Report } from '../reports/report.entity.js';
import type { User } from '../users/user.entity.js';
import type { SubmitReportRequest } from './report-submission.schemas.js';
import { REPORT_TARGETS } from './report-targets/report-targets.js';

@Injectable()
export class ReportSubmissionService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  async submitReport(reporter: User, { targetType, targetId, reason }: SubmitReportRequest): Promise<void> {
    const reportKey = { reporterId: reporter.id, targetType, targetId };
    // The first report hid the target from the reporter, so a retry could no longer read it.
    if (await this.manager.existsBy(Report, reportKey)) return;
    const content = await REPORT_TARGETS[targetType].readContent(this.manager, targetId, reporter);
    if (!content) throw new NotFoundError(targetType, targetId);
    const { authorId, text } = content;
    if (authorId === reporter.id)
      throw new ConflictError('own_account', `The caller is the author of targetId ${targetId}`);
    await insertMissing(this.manager, Report, {
      ...reportKey,
      reason,
      authorId,
      contentCopy: text,
      status: 'open',
      createdAt: this.clock.getNow(),
    });
  }
}
