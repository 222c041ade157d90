import { IsNull } from 'typeorm';
import { User } from '../../users/user.entity.js';
import type { ReportTarget } from './report-target.js';

/** Ignores blocks: a user may block first and report afterwards, and a 404 would disclose the other user's block. */
export const userTarget: ReportTarget = {
  async readContent(manager, id) {
    const user = await manager.findOneBy(User, { id, deletionRequestedAt: IsNull() });
    return user && { authorId: user.id, text: user.displayName };
  },
};
