import { Injectable } from '@nestjs/common';
import { EntityManager, In, MoreThanOrEqual } from 'typeorm';
import { addToDate, countDaysBetween, formatFloridaDate } from '../common/calendar-date.js';
import { Clock } from '../common/clock.js';
import { ChecklistService } from '../library/checklist.service.js';
import { createLibraryItemsQuery } from '../library/library-items.js';
import { listReadableTiers } from '../library/readable-tiers.js';
import { Membership } from '../members/membership.entity.js';
import { IS_OPEN_POST_SQL } from '../rooms/room-eligibility.js';
import { RoomPost } from '../rooms/room-post.entity.js';
import { listWorkspaceAssignments } from '../training/assignment-queries.js';
import type { User } from '../users/user.entity.js';
import { ATTENTION_KINDS, type AttentionItem, type AttentionList } from './attention.schemas.js';
import { listLicenseAttention } from './license-attention.js';

const MAX_ROOM_POST_AGE_DAYS = 14;
const NO_DUE_DATE = '9999-12-31';

/** The earliest due date comes first, which puts overdue items at the top and undated ones at the end. */
function compareItems(first: AttentionItem, second: AttentionItem): number {
  return (
    (first.dueOn ?? NO_DUE_DATE).localeCompare(second.dueOn ?? NO_DUE_DATE) ||
    ATTENTION_KINDS.indexOf(first.kind) - ATTENTION_KINDS.indexOf(second.kind)
  );
}

@Injectable()
export class AttentionService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly checklistService: ChecklistService,
  ) {}

  /** Covers every facility that `user` owns or manages, with a fixed number of queries. */
  async listAttentionItems(user: User): Promise<AttentionList> {
    const today = this.clock.getToday();
    const memberships = await this.manager.find(Membership, {
      where: { userId: user.id, status: 'active', role: In(['owner', 'manager']) },
      relations: { workspace: { facility: true } },
      order: { createdAt: 'ASC', id: 'ASC' },
    });
    const workspaceIds = memberships.map(({ workspaceId }) => workspaceId);
    const licenseItems = memberships.flatMap(({ workspaceId, workspace: { facility } }) =>
      listLicenseAttention(facility, today).map((item) => ({ ...item, refId: facility.id, workspaceId })),
    );
    const otherItems = await Promise.all([
      this.listOverdueChecklistItems(workspaceIds),
      this.listOverdueAssignments(workspaceIds, today),
      this.listUnreadLawWatchEntries(user, memberships, today),
      this.listOldRoomPosts(user, memberships, today),
    ]);
    return { items: [...licenseItems, ...otherItems.flat()].toSorted(compareItems) };
  }

  private async listOverdueChecklistItems(workspaceIds: string[]): Promise<AttentionItem[]> {
    const lines = await this.checklistService.listChecklistLines(workspaceIds);
    return lines
      .filter(({ status }) => status === 'overdue')
      .map(({ workspaceId, item: { id, title }, progress: { dueOn } }) => {
        return { kind: 'checklist', refId: id, workspaceId, title: { en: title, es: title }, dueOn };
      });
  }

  private async listOverdueAssignments(workspaceIds: string[], today: string): Promise<AttentionItem[]> {
    const assignments = await listWorkspaceAssignments(this.manager, { workspaceIds, today, filter: 'overdue' });
    return assignments.map(({ id, workspaceId, moduleTitle, assignee, dueDate }) => ({
      kind: 'training',
      refId: id,
      workspaceId,
      title: moduleTitle,
      assigneeName: assignee?.displayName,
      dueOn: dueDate,
    }));
  }

  private async listUnreadLawWatchEntries(
    user: User,
    memberships: Membership[],
    today: string,
  ): Promise<AttentionItem[]> {
    const entries = await createLibraryItemsQuery(this.manager)
      .andWhere({
        section: 'lawwatch',
        tier: In(listReadableTiers(user, memberships[0]?.role ?? null)),
        publishedOn: MoreThanOrEqual(addToDate(today, { years: -1 })),
      })
      .andWhere('NOT EXISTS (SELECT 1 FROM law_watch_reads WHERE user_id = :userId AND item_id = item.id)', {
        userId: user.id,
      })
      .getMany();
    return entries.map(({ id, title, publishedOn }) => ({
      kind: 'law_watch',
      refId: id,
      workspaceId: null,
      title: { en: title, es: title },
      dueOn: null,
      sinceOn: publishedOn ?? undefined,
    }));
  }

  /** Only its author can confirm or close a post. */
  private async listOldRoomPosts(user: User, memberships: Membership[], today: string): Promise<AttentionItem[]> {
    const posts = await this.manager
      .createQueryBuilder(RoomPost, 'post')
      .innerJoin('post.facility', 'facility')
      .where({ authorId: user.id, isHidden: false })
      .andWhere(IS_OPEN_POST_SQL, { today })
      .orderBy({ 'post.updatedAt': 'ASC', 'post.id': 'ASC' })
      .getMany();
    return posts.flatMap(({ id, facilityId, updatedAt }) => {
      const workspaceId = memberships.find(({ workspace }) => workspace.facilityId === facilityId)?.workspaceId;
      const sinceOn = formatFloridaDate(updatedAt);
      if (!workspaceId || countDaysBetween(sinceOn, today) <= MAX_ROOM_POST_AGE_DAYS) return [];
      return [{ kind: 'room_post', refId: id, workspaceId, dueOn: null, sinceOn }];
    });
  }
}
