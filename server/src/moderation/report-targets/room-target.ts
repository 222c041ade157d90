import { buildVisibleUserSql } from '../../blocks/user-visibility.js';
import { RoomPost } from '../../rooms/room-post.entity.js';
import type { ReportTarget } from './report-target.js';

export const roomTarget: ReportTarget = {
  async readContent(manager, id, reporter) {
    const post = await manager
      .createQueryBuilder(RoomPost, 'post')
      .innerJoinAndSelect('post.facility', 'facility')
      .innerJoin('post.author', 'author')
      .where({ id, isHidden: false })
      .andWhere(buildVisibleUserSql('author'), { viewerId: reporter.id })
      .getOne();
    if (!post) return null;
    const terms = `${post.count} × ${post.roomType.replace('_', '-')}, $${post.monthlyRate.toLocaleString('en-US')}`;
    return { authorId: post.authorId, text: `${post.facility.name}\n${terms}\n${post.notes}`.trim() };
  },
  hideContent: (manager, id) => manager.update(RoomPost, { id }, { isHidden: true, status: 'closed' }),
};
