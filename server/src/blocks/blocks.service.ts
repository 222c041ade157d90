import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { ConflictError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { applyNewestFirstPage, buildPage, type PageQuery } from '../common/pagination.js';
import { insertMissing } from '../database/insert-missing.js';
import { User } from '../users/user.entity.js';
import { Block } from './block.entity.js';
import type { BlockedUserPage } from './blocks.schemas.js';

@Injectable()
export class BlocksService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  async blockUser(blockerId: string, blockedId: string): Promise<void> {
    if (blockerId === blockedId) throw new ConflictError('own_account', 'userId is the id of the caller');
    if (!(await this.manager.existsBy(User, { id: blockedId }))) throw new NotFoundError('User', blockedId);
    await insertMissing(this.manager, Block, { blockerId, blockedId, createdAt: this.clock.getNow() });
  }

  async unblockUser(blockerId: string, blockedId: string): Promise<void> {
    await this.manager.delete(Block, { blockerId, blockedId });
  }

  /** Newest first. */
  async listBlockedUsers(blockerId: string, { cursor }: PageQuery): Promise<BlockedUserPage> {
    const builder = this.manager
      .createQueryBuilder(Block, 'block')
      .innerJoinAndSelect('block.blocked', 'blocked')
      .where({ blockerId });
    const blocks = await applyNewestFirstPage(builder, ['block.created_at', 'block.blocked_id'], cursor).getMany();
    const blockedUsers = blocks.map(({ blocked, createdAt }) => ({
      id: blocked.id,
      displayName: blocked.displayName,
      blockedAt: createdAt.toISOString(),
    }));
    return buildPage(blockedUsers, ({ blockedAt }) => blockedAt);
  }
}
