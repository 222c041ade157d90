import { Injectable, Logger } from '@nestjs/common';
import { EntityManager, LessThan } from 'typeorm';
import { describeError } from '../common/describe-error.js';
import { SourcesService } from '../sources/sources.service.js';
import { isDraftRequest, selectTemplate } from './draft-request.js';
import type { DraftTemplate } from './draft-template.entity.js';
import { ChatCompletionsClient } from './model/chat-completions.client.js';
import { buildAnswerPrompt, buildDraftPrompt, formatSources, type AnswerContext } from './model/prompts.js';
import { verifyAnswer, verifyDraft } from './model/verify-completion.js';
import { RetrievalService } from './retrieval/retrieval.service.js';
import { SetupService } from './setup.service.js';
import { loadTurnTiers } from './turn-tiers.js';
import { Turn, type StoredAnswer } from './turn.entity.js';

const NO_SOURCE_ANSWER: StoredAnswer = { citations: [], libraryItemIds: [] };

@Injectable()
export class AnswersService {
  private readonly logger = new Logger(AnswersService.name);

  constructor(
    private readonly manager: EntityManager,
    private readonly retrievalService: RetrievalService,
    private readonly sourcesService: SourcesService,
    private readonly setupService: SetupService,
    private readonly modelClient: ChatCompletionsClient,
  ) {}

  /** An error fails the turn in place of a retry with backoff, because the user is waiting and can ask again. */
  async answerTurn(id: string): Promise<void> {
    const where = { id, status: 'pending' } as const;
    const turn = await this.manager.findOne(Turn, { where, relations: { conversation: { user: true } } });
    if (!turn) return;
    try {
      await this.manager.update(Turn, where, { status: 'answered', answer: await this.composeAnswer(turn) });
    } catch (error) {
      this.logger.error({ event: 'assistant_answer_failed', turnId: id, ...describeError(error) });
      await this.manager.update(Turn, where, { status: 'failed' });
    }
  }

  private async composeAnswer(turn: Turn): Promise<StoredAnswer> {
    const { question, conversation } = turn;
    const previousQuestions = await this.listPreviousQuestions(turn);
    const isModelAllowed = (await this.setupService.getModelConsent(conversation.userId)) === 'granted';
    const templates = isDraftRequest(question) ? await this.setupService.listTemplates() : [];
    const template = selectTemplate(templates, question, previousQuestions.at(-1));
    if (template) {
      const answer = { citations: template.citations, libraryItemIds: [], templateId: template.id };
      return isModelAllowed ? { ...answer, ...(await this.rewordDraft(template, question)) } : answer;
    }

    const listTiers = await loadTurnTiers(this.manager, conversation.user);
    const request = { question, previousQuestions, readableTiers: listTiers(turn) };
    const { passages, guidance } = await this.retrievalService.findPassages(request);
    if (passages.length === 0) return NO_SOURCE_ANSWER;
    const answer = {
      citations: passages.map(({ citation }) => citation),
      libraryItemIds: guidance.map(({ libraryItemId }) => libraryItemId),
    };
    if (!isModelAllowed) return answer;
    const [sources = []] = await this.sourcesService.resolveCitations([answer]);
    return this.rewordAnswer(answer, { question, previousQuestions, sources, guidance });
  }

  private async listPreviousQuestions({ conversationId, position }: Turn): Promise<string[]> {
    const turns = await this.manager.find(Turn, {
      select: { question: true },
      where: { conversationId, position: LessThan(position) },
      order: { position: 'ASC' },
    });
    return turns.map(({ question }) => question);
  }

  private async rewordAnswer(answer: StoredAnswer, context: AnswerContext): Promise<StoredAnswer> {
    const completion = await this.modelClient.completeChat(buildAnswerPrompt(context));
    if (completion === null) return { ...answer, hasModelFailed: true };
    const { text, citations } = verifyAnswer(completion, answer.citations, formatSources(context));
    return citations.length > 0 ? { ...answer, citations, modelText: text } : NO_SOURCE_ANSWER;
  }

  private async rewordDraft(template: DraftTemplate, request: string): Promise<Partial<StoredAnswer>> {
    const completion = await this.modelClient.completeChat(buildDraftPrompt(template, request));
    const modelText = completion && verifyDraft(completion, template);
    return modelText ? { modelText } : { hasModelFailed: true };
  }
}
