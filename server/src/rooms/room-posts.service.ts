import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { ConflictError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { insertOnce } from '../database/insert-once.js';
import { RoomBoardService } from './room-board.service.js';
import { RoomEligibilityService } from './room-eligibility.service.js';
import { RoomPost } from './room-post.entity.js';
import type { CreateRoomPostRequest, RoomPostResponse, RoomTerms } from './rooms.schemas.js';

export const MAX_OPEN_POSTS_PER_FACILITY = 20;

/** Writes the caller's own room posts. */
@Injectable()
export class RoomPostsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly boardService: RoomBoardService,
    private readonly eligibilityService: RoomEligibilityService,
  ) {}

  /** A replay stores its terms, because the author may have edited the form after a response was lost. */
  createPost(authorId: string, request: CreateRoomPostRequest): Promise<RoomPostResponse> {
    const { id, facilityId } = request;
    this.eligibilityService.assertAvailableFrom(request.availableFrom);
    return this.manager.transaction(async (manager) => {
      await this.eligibilityService.assertEligible(manager, authorId, facilityId);
      const now = this.clock.getNow();
      const values = { ...request, authorId, status: 'open' as const, createdAt: now, updatedAt: now };
      const { isCreated } = await insertOnce(manager, RoomPost, values, { authorId });
      if (!isCreated) await manager.update(RoomPost, { id, status: 'open' }, request);
      if ((await manager.countBy(RoomPost, { authorId, facilityId, status: 'open' })) > MAX_OPEN_POSTS_PER_FACILITY) {
        throw new ConflictError(
          'too_many_room_posts',
          `facilityId ${facilityId} has ${MAX_OPEN_POSTS_PER_FACILITY} open posts`,
        );
      }
      return this.boardService.getOwnPost(authorId, id, manager);
    });
  }

  /** Without `terms`, only renews `updatedAt`. */
  async updatePost(authorId: string, id: string, terms?: RoomTerms): Promise<RoomPostResponse> {
    if (terms) this.eligibilityService.assertAvailableFrom(terms.availableFrom);
    const { status } = await this.boardService.getOwnPost(authorId, id);
    const values = { ...terms, updatedAt: this.clock.getNow() };
    const isUpdated = status === 'open' && (await this.manager.update(RoomPost, { id, status }, values)).affected === 1;
    if (!isUpdated) throw new ConflictError('room_post_closed', `RoomPost ${id} is closed`);
    return this.boardService.getOwnPost(authorId, id);
  }

  async closePost(authorId: string, id: string): Promise<RoomPostResponse> {
    await this.manager.update(RoomPost, { id, authorId }, { status: 'closed' });
    return this.boardService.getOwnPost(authorId, id);
  }

  /** Succeeds when the caller has no such post, so that a retry is safe. */
  async deletePost(authorId: string, id: string): Promise<void> {
    await this.manager.delete(RoomPost, { id, authorId });
  }
}
