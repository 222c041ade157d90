import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { applyNewestFirstPage, buildPage } from '../common/pagination.js';
import { insertOnce } from '../database/insert-once.js';
import { NetworkPost } from './network-post.entity.js';
import type {
  CreateNetworkPostRequest,
  NetworkPostPage,
  NetworkPostResponse,
  NetworkPostsQuery,
} from './network.schemas.js';
import { createVisiblePostsQuery } from './visible-posts.js';

function mapPost({ id, text, createdAt, author, workspace }: NetworkPost, viewerId: string): NetworkPostResponse {
  const isOwn = author.id === viewerId;
  return { id, text, createdAt: createdAt.toISOString(), isOwn, author, facility: workspace.facility };
}

@Injectable()
export class NetworkService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  /** Newest first. */
  async listPosts(viewerId: string, { county, cursor }: NetworkPostsQuery): Promise<NetworkPostPage> {
    const builder = createVisiblePostsQuery(this.manager, viewerId);
    if (county) builder.andWhere('post.county = :county', { county });
    const posts = await applyNewestFirstPage(builder, ['post.created_at', 'post.id'], cursor).getMany();
    return buildPage(
      posts.map((post) => mapPost(post, viewerId)),
      (post) => post.createdAt,
    );
  }

  /** A replay stores its text, because the author may have edited the draft after a response was lost. */
  async createPost(authorId: string, workspaceId: string, { id, text }: CreateNetworkPostRequest): Promise<void> {
    const values = { id, authorId, workspaceId, text, createdAt: this.clock.getNow() };
    const { isCreated } = await insertOnce(this.manager, NetworkPost, values, { authorId });
    if (!isCreated) await this.manager.update(NetworkPost, { id, isHidden: false }, { workspaceId, text });
  }

  async deletePost(authorId: string, id: string): Promise<void> {
    const { affected } = await this.manager.delete(NetworkPost, { id, authorId });
    if (!affected) throw new NotFoundError('NetworkPost', id);
  }
}
