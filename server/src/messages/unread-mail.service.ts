import { Injectable } from '@nestjs/common';
import { subMinutes } from 'date-fns';
import { EntityManager, LessThanOrEqual } from 'typeorm';
import { Clock } from '../common/clock.js';
import { JobsService, type JobQueue } from '../jobs/jobs.service.js';
import { MailTransport } from '../mail/mail-transport.js';
import { AVAILABLE_USER } from '../users/available-user.js';
import { User } from '../users/user.entity.js';
import { ThreadMember } from './thread-member.entity.js';
import { createVisibleThreadsQuery, UNREAD_COUNT_SQL } from './thread-queries.js';
import { buildUnreadMessageMail } from './unread-message.mail.js';

const MAIL_DELAY_MINUTES = 10;
const SWEEP_BATCH_SIZE = 100;

/** Sends one e-mail per thread for messages that stay unread, and no other until the user has read that thread. */
@Injectable()
export class UnreadMailService {
  private readonly mailQueue: JobQueue<{ threadId: string; userId: string }>;

  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly mailTransport: MailTransport,
    jobsService: JobsService,
  ) {
    this.mailQueue = jobsService.createQueue({
      name: 'send-unread-message-mail',
      handle: ({ threadId, userId }) => this.sendMail(threadId, userId),
    });
    jobsService.createQueue({
      name: 'queue-unread-message-mail',
      schedule: '* * * * *',
      handle: () => this.queueDueMail(),
    });
  }

  async queueDueMail(): Promise<void> {
    let queuedCount;
    do {
      queuedCount = await this.manager.transaction((manager) => this.queueBatch(manager));
    } while (queuedCount === SWEEP_BATCH_SIZE);
  }

  /** Locked rows are skipped, so a sweep on another instance takes different ones. */
  private async queueBatch(manager: EntityManager): Promise<number> {
    const members = await manager.find(ThreadMember, {
      where: {
        unreadSince: LessThanOrEqual(subMinutes(this.clock.getNow(), MAIL_DELAY_MINUTES)),
        isEmailQueued: false,
      },
      take: SWEEP_BATCH_SIZE,
      lock: { mode: 'pessimistic_write', onLocked: 'skip_locked' },
    });
    for (const { threadId, userId } of members) {
      await manager.update(ThreadMember, { threadId, userId }, { isEmailQueued: true });
      await this.mailQueue.enqueue(manager, { threadId, userId });
    }
    return members.length;
  }

  private async sendMail(threadId: string, userId: string): Promise<void> {
    const recipient = await this.manager.findOneBy(User, {
      id: userId,
      isMessageEmailEnabled: true,
      ...AVAILABLE_USER,
    });
    const thread = await createVisibleThreadsQuery(this.manager, userId)
      .select('counterpart.display_name', 'senderName')
      .andWhere({ threadId, isEmailQueued: true })
      .andWhere(`${UNREAD_COUNT_SQL} > 0`)
      .getRawOne<{ senderName: string }>();
    if (!recipient || !thread) return;
    const mail = buildUnreadMessageMail(recipient.language, thread.senderName);
    await this.mailTransport.sendMail({ to: recipient.email, ...mail });
  }
}
