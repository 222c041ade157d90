import { Message } from '../../messages/message.entity.js';
import { ThreadMember } from '../../messages/thread-member.entity.js';
import type { ReportTarget } from './report-target.js';

/** Ignores blocks, so that a sender cannot prevent a report by blocking its recipient. */
export const messageTarget: ReportTarget = {
  async readContent(manager, id, reporter) {
    const message = await manager.findOneBy(Message, { id, isHidden: false });
    if (!message) return null;
    const isMember = await manager.existsBy(ThreadMember, { threadId: message.threadId, userId: reporter.id });
    return isMember ? { authorId: message.senderId, text: message.text } : null;
  },
  hideContent: (manager, id) => manager.update(Message, { id }, { isHidden: true }),
};
