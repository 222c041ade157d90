import { Injectable, StreamableFile } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Clock } from '../../common/clock.js';
import type { Language } from '../../common/schemas.js';
import { Workspace } from '../../members/workspace.entity.js';
import { listWorkspaceAssignments } from '../../training/assignment-queries.js';
import type { User } from '../../users/user.entity.js';
import { ChecklistService } from '../checklist.service.js';
import { buildSummary } from './build-summary.js';
import { renderSummary } from './render-summary.js';

@Injectable()
export class SurveySummaryService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly checklistService: ChecklistService,
  ) {}

  async createSurveySummary(user: User, workspaceId: string, language: Language): Promise<StreamableFile> {
    const workspaceIds = [workspaceId];
    const [{ facility }, lines, assignments] = await Promise.all([
      this.manager.findOneOrFail(Workspace, { where: { id: workspaceId }, relations: { facility: true } }),
      this.checklistService.listChecklistLines(workspaceIds),
      listWorkspaceAssignments(this.manager, { workspaceIds, today: this.clock.getToday() }),
    ]);
    const now = this.clock.getNow();
    const summary = buildSummary({ facility, authorName: user.displayName, lines, assignments, language, now });
    return new StreamableFile(await renderSummary(summary), { type: 'application/pdf' });
  }
}
