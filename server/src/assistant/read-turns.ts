import { In, type EntityManager, type FindOptionsWhere } from 'typeorm';
import { LibraryItem, type AccessTier } from '../library/library-item.entity.js';
import { buildNotReportedSql } from '../reports/report-visibility.js';
import { User } from '../users/user.entity.js';
import type { Answer } from './assistant.schemas.js';
import { DraftTemplate } from './draft-template.entity.js';
import { loadTurnTiers } from './turn-tiers.js';
import { Turn, type StoredAnswer } from './turn.entity.js';

type ReadableAnswer = Omit<Answer, 'citations'> & Pick<StoredAnswer, 'citations'>;

export interface ReadableTurn extends Pick<Turn, 'id' | 'conversationId' | 'question' | 'status' | 'askedAt'> {
  answer: ReadableAnswer | null;
}

interface AnswerContent {
  itemsById: Map<string, LibraryItem>;
  templates: DraftTemplate[];
}

function resolveAnswer(answer: StoredAnswer, content: AnswerContent, readableTiers: AccessTier[]): ReadableAnswer {
  const { citations, libraryItemIds, templateId, modelText = null, hasModelFailed = false } = answer;
  const readableItems = libraryItemIds
    .flatMap((id) => content.itemsById.get(id) ?? [])
    .filter(({ tier }) => readableTiers.includes(tier));
  const hasLockedText = readableItems.length < libraryItemIds.length;
  const template = content.templates.find(({ id }) => id === templateId);
  return {
    citations,
    guidance: readableItems
      .filter(({ retiredAt }) => !retiredAt)
      .map(({ id, title, summary, body }) => ({ id, title, summary, body })),
    modelText: hasLockedText || template ? null : modelText,
    draft: template
      ? {
          title: template.title,
          guidance: template.guidance,
          body: modelText ?? template.body,
          isModelWritten: modelText !== null,
        }
      : null,
    hasLockedText,
    hasModelFailed,
  };
}

async function loadAnswerContent(manager: EntityManager, turns: Turn[]): Promise<AnswerContent> {
  const itemIds = new Set(turns.flatMap(({ answer }) => answer?.libraryItemIds ?? []));
  const templateIds = new Set(turns.flatMap(({ answer }) => answer?.templateId ?? []));
  const items = await manager.findBy(LibraryItem, { id: In([...itemIds]) });
  const templates = await manager.findBy(DraftTemplate, { id: In([...templateIds]) });
  return { itemsById: new Map(items.map((item) => [item.id, item])), templates };
}

/** Returns the user's turns that match `condition`, in order, with only the text that the user may read now. */
export async function readTurns(
  manager: EntityManager,
  userId: string,
  condition: FindOptionsWhere<Turn> = {},
): Promise<ReadableTurn[]> {
  const { entities: turns, raw } = await manager
    .createQueryBuilder(Turn, 'turn')
    .innerJoin('turn.conversation', 'parent', 'parent.user_id = :viewerId', { viewerId: userId })
    .addSelect(`NOT ${buildNotReportedSql('assistant_answer', 'turn.id')}`, 'isReported')
    .where(condition)
    .orderBy('turn.conversationId')
    .addOrderBy('turn.position')
    .getRawAndEntities<{ isReported: boolean }>();
  const content = await loadAnswerContent(manager, turns);
  const listTiers = await loadTurnTiers(manager, await manager.findOneByOrFail(User, { id: userId }));
  return turns.map((turn, index) => {
    const { id, conversationId, question, askedAt } = turn;
    const status = raw[index]?.isReported ? 'hidden' : turn.status;
    const answer = status === 'answered' && turn.answer ? resolveAnswer(turn.answer, content, listTiers(turn)) : null;
    return { id, conversationId, question, status, askedAt, answer };
  });
}
