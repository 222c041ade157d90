import { subHours } from 'date-fns';
import { Conversation } from '../../src/assistant/conversation.entity.js';
import { Turn, type StoredAnswer } from '../../src/assistant/turn.entity.js';
import type { SeedContext } from './seed-context.js';

const CONVERSATIONS: { ageHours: number; turns: (StoredAnswer & { question: string })[] }[] = [
  {
    ageHours: 3,
    turns: [
      {
        question: 'How often do we review the front desk binder?',
        citations: ['SAMPLE-2(2)'],
        libraryItemIds: ['sample-front-desk-binder'],
      },
    ],
  },
  {
    ageHours: 50,
    turns: [
      {
        question: 'What does staff do when an inspector is at the door?',
        citations: ['SAMPLE-1(1)'],
        libraryItemIds: ['sample-welcome-inspector'],
      },
      { question: 'Do meals continue during the visit?', citations: ['SAMPLE-1(2)'], libraryItemIds: [] },
    ],
  },
];

export async function seedConversations({ manager, now, users, workspaces }: SeedContext): Promise<void> {
  for (const { ageHours, turns } of CONVERSATIONS) {
    const askedAt = subHours(now, ageHours);
    const values = { userId: users.owner.id, title: turns[0]?.question, createdAt: askedAt, lastAskedAt: askedAt };
    const conversation = await manager.save(manager.create(Conversation, values));
    const turnValues = { conversationId: conversation.id, workspaceId: workspaces.casaMirasol.workspace.id, askedAt };
    for (const [position, { question, ...answer }] of turns.entries()) {
      await manager.insert(Turn, { ...turnValues, position, question, answer, status: 'answered' });
    }
  }
}
