import { NetworkPost } from '../../network/network-post.entity.js';
import { createVisiblePostsQuery } from '../../network/visible-posts.js';
import type { ReportTarget } from './report-target.js';

export const postTarget: ReportTarget = {
  async readContent(manager, id, reporter) {
    const post = await createVisiblePostsQuery(manager, reporter.id).andWhere({ id }).getOne();
    return post && { authorId: post.authorId, text: post.text };
  },
  hideContent: (manager, id) => manager.update(NetworkPost, { id }, { isHidden: true }),
};
