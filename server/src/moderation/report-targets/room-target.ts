import { RoomPost } from '../../rooms/room-post.entity.js';
import { createVisibleRoomPostsQuery } from '../../rooms/visible-room-posts.js';
import type { ReportTarget } from './report-target.js';

export const roomTarget: ReportTarget = {
  async readContent(manager, id, reporter) {
    const post = await createVisibleRoomPostsQuery(manager, reporter.id).andWhere({ id }).getOne();
    if (!post) return null;
    const terms = `${post.count} × ${post.roomType.replace('_', '-')}, $${post.monthlyRate.toLocaleString('en-US')}`;
    return { authorId: post.authorId, text: `${post.facility.name}\n${terms}\n${post.notes}`.trim() };
  },
  hideContent: (manager, id) => manager.update(RoomPost, { id }, { isHidden: true, status: 'closed' }),
};
