import { subMinutes } from 'date-fns';
import { Message } from '../../src/messages/message.entity.js';
import { ThreadMember } from '../../src/messages/thread-member.entity.js';
import { Thread } from '../../src/messages/thread.entity.js';
import type { ThreadTopic } from '../../src/messages/topic.js';
import { RoomPost } from '../../src/rooms/room-post.entity.js';
import type { User } from '../../src/users/user.entity.js';
import type { OwnedFacility, SeedContext } from './seed-context.js';
import { getCyclicItem } from './seed-facilities.js';

const DAY_MINUTES = 24 * 60;

interface SeedThread {
  starter: User;
  recipient: OwnedFacility;
  /** Starts the thread from the facility's open room post. */
  isAboutRoom?: boolean;
  lines: [sender: 'starter' | 'owner', ageMinutes: number, text: string][];
  /** How many of the last lines the owner has not read. */
  unreadCount?: number;
}

function buildThreads({ users, workspaces }: SeedContext): SeedThread[] {
  return [
    {
      starter: users.agent,
      recipient: workspaces.casaMirasol,
      isAboutRoom: true,
      unreadCount: 2,
      lines: [
        ['starter', DAY_MINUTES + 50, 'Good morning! Is the private room still open?'],
        ['owner', DAY_MINUTES + 35, 'It is. The rate includes meals and laundry.'],
        ['starter', DAY_MINUTES + 30, 'Wonderful. The family prefers Spanish. Is that a problem at night?'],
        ['owner', DAY_MINUTES + 28, 'Not at all, every shift speaks it.'],
        ['starter', 26, 'They would love to visit.'],
        ['starter', 25, 'Would Thursday at 10 work for a tour?'],
      ],
    },
    {
      starter: users.consultant,
      recipient: workspaces.mirasolGardens,
      unreadCount: 1,
      lines: [['starter', 190, 'Congratulations on the second home! I have a mock survey slot open next month.']],
    },
    {
      starter: users.owner,
      recipient: workspaces.egretPointe,
      lines: [
        ['starter', 3 * DAY_MINUTES + 90, 'Walter, could we borrow your training room this Friday?'],
        ['owner', 3 * DAY_MINUTES + 40, 'Of course. It is yours from 2 to 5.'],
        ['starter', 3 * DAY_MINUTES + 38, 'Thank you! We will bring the pastelitos.'],
      ],
    },
    {
      starter: users.owner,
      recipient: getCyclicItem(workspaces.others, 0),
      lines: [
        ['starter', 9 * DAY_MINUTES + 200, 'Hola, Lucía. ¿Quién le da mantenimiento a su generador?'],
        ['owner', 9 * DAY_MINUTES, 'Un taller pequeño, muy cumplido. Mañana le paso el número.'],
      ],
    },
    {
      starter: users.agent,
      recipient: workspaces.egretPointe,
      lines: [
        ['starter', 2 * DAY_MINUTES + 60, 'Do you have a waiting list for private rooms?'],
        ['owner', 2 * DAY_MINUTES, 'A short one. I expect an opening next month.'],
      ],
    },
  ];
}

async function seedThread({ manager, now }: SeedContext, seed: SeedThread): Promise<void> {
  const { starter, recipient, isAboutRoom, lines, unreadCount = 0 } = seed;
  const { owner, facility } = recipient;
  const room = isAboutRoom
    ? await manager.findOneByOrFail(RoomPost, { facilityId: facility.id, status: 'open' })
    : null;
  const topic: ThreadTopic = {
    sourceType: room ? 'room' : 'facility',
    sourceId: (room ?? facility).id,
    facilityId: facility.id,
    facilityName: facility.name,
    room: room && { roomType: room.roomType, monthlyRate: room.monthlyRate },
  };
  const [firstUserId, secondUserId] = [starter.id, owner.id].toSorted();
  const { id: threadId } = await manager.save(
    manager.create(Thread, { firstUserId, secondUserId, topic, lastSequenceNumber: lines.length }),
  );
  const messages = lines.map(([sender, ageMinutes, text], index) => ({
    threadId,
    sequenceNumber: index + 1,
    senderId: sender === 'owner' ? owner.id : starter.id,
    text,
    topic: index === 0 ? topic : null,
    sentAt: subMinutes(now, ageMinutes),
  }));
  await manager.insert(Message, messages);

  const readCount = lines.length - unreadCount;
  const member = { threadId, lastMessageAt: messages.at(-1)?.sentAt };
  await manager.insert(ThreadMember, [
    { ...member, userId: starter.id, lastReadSequenceNumber: lines.length },
    {
      ...member,
      userId: owner.id,
      lastReadSequenceNumber: readCount,
      unreadSince: messages[readCount]?.sentAt,
      isEmailQueued: unreadCount > 0,
    },
  ]);
}

export async function seedMessages(context: SeedContext): Promise<void> {
  for (const thread of buildThreads(context)) await seedThread(context, thread);
}
