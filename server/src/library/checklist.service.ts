import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { ForbiddenError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { correctEditTime } from '../common/queued-edit.js';
import { insertOnce } from '../database/insert-once.js';
import type { Membership } from '../members/membership.entity.js';
import type { User } from '../users/user.entity.js';
import { ChecklistEdit } from './checklist-edit.entity.js';
import { loadChecklistEvents } from './checklist-events.js';
import type {
  ChecklistEditRequest,
  ChecklistHistory,
  ChecklistProgress,
  ChecklistProgressList,
} from './checklist.schemas.js';
import { deriveProgress, getChecklistStatus, type ChecklistStatus } from './derive-progress.js';
import type { LibraryItem } from './library-item.entity.js';
import { createLibraryItemsQuery, loadLibraryItem } from './library-items.js';
import { listReadableTiers } from './readable-tiers.js';

const HISTORY_LENGTH = 30;
/** Enough edits of one field to find the completion before a run of ticks and unticks. */
const PROGRESS_EDIT_COUNT = 12;

export interface ChecklistLine {
  workspaceId: string;
  item: Pick<LibraryItem, 'id' | 'title' | 'checklistGroup' | 'recurrence'>;
  progress: ChecklistProgress;
  status: ChecklistStatus;
}

@Injectable()
export class ChecklistService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  /** Returns every checklist item of each workspace, in display order. Runs two queries. */
  async listChecklistLines(workspaceIds: string[]): Promise<ChecklistLine[]> {
    const items = await createLibraryItemsQuery(this.manager)
      .select(['item.id', 'item.title', 'item.checklistGroup', 'item.recurrence'])
      .andWhere({ section: 'checklist' })
      .getMany();
    const getEvents = await loadChecklistEvents(this.manager, {
      workspaceIds,
      itemIds: items.map(({ id }) => id),
      limitPerField: PROGRESS_EDIT_COUNT,
    });
    const today = this.clock.getToday();
    return workspaceIds.flatMap((workspaceId) =>
      items.map((item) => {
        const progress = deriveProgress(item, getEvents(workspaceId, item.id));
        return { workspaceId, item, progress, status: getChecklistStatus(progress, item.recurrence !== null, today) };
      }),
    );
  }

  async listChecklistProgress(workspaceId: string): Promise<ChecklistProgressList> {
    const lines = await this.listChecklistLines([workspaceId]);
    return { items: lines.map(({ progress }) => progress) };
  }

  async getChecklistHistory(workspaceId: string, itemId: string): Promise<ChecklistHistory> {
    await loadLibraryItem(this.manager, 'checklist', itemId);
    const events = await this.loadItemEvents(workspaceId, itemId, HISTORY_LENGTH);
    return { items: events.slice(0, HISTORY_LENGTH) };
  }

  /** Stores the edit unless its `editId` is known, and returns the item's progress, whichever edit won. */
  async editChecklistItem(
    user: User,
    { workspaceId, role }: Pick<Membership, 'workspaceId' | 'role'>,
    itemId: string,
    request: ChecklistEditRequest,
  ): Promise<ChecklistProgress> {
    const item = await loadLibraryItem(this.manager, 'checklist', itemId);
    if (!listReadableTiers(user, role).includes(item.tier)) throw new ForbiddenError(`Tier ${item.tier} is locked`);
    const { field, value } = request.change;
    const scope = { workspaceId, itemId, userId: user.id };
    const values = {
      ...scope,
      id: request.editId,
      field,
      isSet: Boolean(value),
      dueOn: field === 'due_date' ? value : null,
      editedAt: await this.computeEditTime(request, scope),
    };
    await insertOnce(this.manager, ChecklistEdit, values, scope);
    return deriveProgress(item, await this.loadItemEvents(workspaceId, itemId, PROGRESS_EDIT_COUNT));
  }

  /** The correction counts network latency as clock error, which alone could reorder two quick edits of one phone. */
  private async computeEditTime(
    request: ChecklistEditRequest,
    scope: Pick<ChecklistEdit, 'workspaceId' | 'itemId'> & { userId: string },
  ): Promise<Date> {
    const correctedTime = correctEditTime(request, this.clock.getNow());
    const previousEdit =
      request.previousEditId && (await this.manager.findOneBy(ChecklistEdit, { ...scope, id: request.previousEditId }));
    if (!previousEdit || previousEdit.editedAt < correctedTime) return correctedTime;
    return new Date(previousEdit.editedAt.getTime() + 1);
  }

  private async loadItemEvents(workspaceId: string, itemId: string, limitPerField: number) {
    const options = { workspaceIds: [workspaceId], itemIds: [itemId], limitPerField };
    const getEvents = await loadChecklistEvents(this.manager, options);
    return getEvents(workspaceId, itemId);
  }
}
