import { Injectable } from '@nestjs/common';
import { subMinutes } from 'date-fns';
import { EntityManager, LessThanOrEqual } from 'typeorm';
import { ConflictError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { applyNewestFirstPage, buildPage, type PageQuery } from '../common/pagination.js';
import { insertOnce } from '../database/insert-once.js';
import { JobsService, type JobQueue } from '../jobs/jobs.service.js';
import { Membership } from '../members/membership.entity.js';
import { SourcesService } from '../sources/sources.service.js';
import { AnswersService } from './answers.service.js';
import type { AskQuestionRequest, ConversationPage, ConversationResponse } from './assistant.schemas.js';
import { Conversation } from './conversation.entity.js';
import { readTurns } from './read-turns.js';
import { truncateText } from './truncate-text.js';
import { MAX_TURN_COUNT, Turn } from './turn.entity.js';

const MAX_TITLE_LENGTH = 80;
// Longer than the maximum of ASSISTANT_MODEL_TIMEOUT_SECONDS.
const PENDING_TIMEOUT_MINUTES = 3;

@Injectable()
export class ConversationsService {
  private readonly answerQueue: JobQueue<{ turnId: string }>;

  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly sourcesService: SourcesService,
    answersService: AnswersService,
    jobsService: JobsService,
  ) {
    this.answerQueue = jobsService.createQueue({
      name: 'answer-assistant-turn',
      isInteractive: true,
      workerCount: 4,
      handle: ({ turnId }) => answersService.answerTurn(turnId),
    });
  }

  /** Most recently used first. */
  async listConversations(userId: string, { cursor }: PageQuery): Promise<ConversationPage> {
    const builder = this.manager.createQueryBuilder(Conversation, 'conversation').where({ userId });
    applyNewestFirstPage(builder, ['conversation.last_asked_at', 'conversation.id'], cursor);
    const conversations = await builder.getMany();
    const items = conversations.map(({ id, title, lastAskedAt }) => ({
      id,
      title,
      lastAskedAt: lastAskedAt.toISOString(),
    }));
    return buildPage(items, ({ lastAskedAt }) => lastAskedAt);
  }

  async getConversation(userId: string, id: string): Promise<ConversationResponse> {
    const conversation = await this.manager.findOneBy(Conversation, { id, userId });
    if (!conversation) throw new NotFoundError('Conversation', id);
    await this.failExpiredTurn(this.manager, id);
    const turns = await readTurns(this.manager, userId, { conversationId: id });
    const citations = await this.sourcesService.resolveCitations(
      turns.map(({ answer }) => answer ?? { citations: [] }),
    );
    return {
      ...conversation,
      turns: turns.map((turn, index) => ({
        ...turn,
        answer: turn.answer && { ...turn.answer, citations: citations[index] ?? [] },
      })),
      turnCount: turns.filter(({ status }) => status !== 'failed').length,
    };
  }

  async deleteConversation(userId: string, id: string): Promise<void> {
    const { affected } = await this.manager.delete(Conversation, { id, userId });
    if (!affected) throw new NotFoundError('Conversation', id);
  }

  /** Adds a pending turn, which a job answers. The first question creates the conversation. */
  async askQuestion(userId: string, id: string, request: AskQuestionRequest): Promise<ConversationResponse> {
    const now = this.clock.getNow();
    const title = truncateText(request.question.replace(/\s+/g, ' '), MAX_TITLE_LENGTH);
    await this.manager.transaction(async (manager) => {
      const values = { id, userId, title, createdAt: now, lastAskedAt: now };
      await insertOnce(manager, Conversation, values, { userId });
      // The row lock of this update serializes the questions of one conversation.
      const { affected } = await manager.update(Conversation, { id }, { lastAskedAt: now });
      if (!affected) throw new NotFoundError('Conversation', id);
      if (await manager.existsBy(Turn, { id: request.id, conversationId: id })) return;
      await this.insertTurn(manager, values, request);
    });
    return this.getConversation(userId, id);
  }

  private async insertTurn(
    manager: EntityManager,
    { id: conversationId, userId }: Pick<Conversation, 'id' | 'userId'>,
    { id, question, workspaceId }: AskQuestionRequest,
  ): Promise<void> {
    await this.failExpiredTurn(manager, conversationId);
    // The new turn replaces a failed one, which therefore never counts.
    await manager.delete(Turn, { conversationId, status: 'failed' });
    const turns = await manager.find(Turn, { select: { status: true }, where: { conversationId } });
    if (turns.some(({ status }) => status !== 'answered' && status !== 'hidden')) {
      throw new ConflictError('answer_pending', `Conversation ${conversationId} has a pending turn`);
    }
    if (turns.length >= MAX_TURN_COUNT) {
      throw new ConflictError('turn_limit_reached', `Conversation ${conversationId} has ${MAX_TURN_COUNT} turns`);
    }
    const isMember = workspaceId && (await manager.existsBy(Membership, { workspaceId, userId, status: 'active' }));
    const values = { id, conversationId, question, position: turns.length, workspaceId: isMember ? workspaceId : null };
    await insertOnce(manager, Turn, { ...values, status: 'pending', askedAt: this.clock.getNow() }, { conversationId });
    await this.answerQueue.enqueue(manager, { turnId: id });
  }

  /** Fails a turn whose job was lost, so that the user can ask again. */
  private async failExpiredTurn(manager: EntityManager, conversationId: string): Promise<void> {
    const askedAt = LessThanOrEqual(subMinutes(this.clock.getNow(), PENDING_TIMEOUT_MINUTES));
    await manager.update(Turn, { conversationId, status: 'pending', askedAt }, { status: 'failed' });
  }
}
