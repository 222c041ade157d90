import { Injectable } from '@nestjs/common';
import { EntityManager, In } from 'typeorm';
import { LibraryItem, type AccessTier } from '../../library/library-item.entity.js';
import { getSectionCitation } from '../../sources/citation.js';
import { isConfident } from './confidence.js';
import { isFollowUp, MAX_CONTEXT_QUESTION_COUNT, resolveQuestion, type ResolvedQuestion } from './follow-up.js';
import { QuestionAnalyzer } from './question-analyzer.js';
import { rankPassages, type Passage } from './rank-passages.js';
import { scoreDocuments, type ScoredDocument } from './score-documents.js';
import { findTypedCitations, removeTypedCitations } from './typed-citations.js';

const MAX_GUIDANCE_COUNT = 2;
const MIN_GUIDANCE_SHARE_OF_BEST_SCORE = 0.65;

export interface RetrievalRequest {
  question: string;
  /** The earlier questions of the conversation, oldest first. */
  previousQuestions: string[];
  readableTiers: AccessTier[];
}

export interface Guidance extends Pick<LibraryItem, 'title' | 'summary' | 'body' | 'citations'> {
  libraryItemId: string;
}

/** Both lists are best first, and both are empty when no source was found. */
export interface RetrievalResult {
  passages: Passage[];
  guidance: Guidance[];
}

@Injectable()
export class RetrievalService {
  private analyzer?: QuestionAnalyzer;

  constructor(private readonly manager: EntityManager) {}

  async findPassages({ question, previousQuestions, readableTiers }: RetrievalRequest): Promise<RetrievalResult> {
    const typedCitations = await findTypedCitations(this.manager, question);
    const resolvedQuestion = await this.analyzeInContext(question, typedCitations.length > 0 ? [] : previousQuestions);
    if (resolvedQuestion.isOutOfScope) return { passages: [], guidance: [] };
    const documents = await this.findDocuments(resolvedQuestion, readableTiers);
    const passages = rankPassages(documents, typedCitations);
    return { passages, guidance: await this.loadGuidance(documents, passages) };
  }

  private async analyzeInContext(question: string, previousQuestions: string[]): Promise<ResolvedQuestion> {
    const analyzer = (this.analyzer ??= await QuestionAnalyzer.create(this.manager));
    const analyzeQuestion = (text: string) => analyzer.analyzeQuestion(removeTypedCitations(text));
    const analyzedQuestion = await analyzeQuestion(question);
    const contextQuestions = isFollowUp(analyzedQuestion) ? previousQuestions.slice(-MAX_CONTEXT_QUESTION_COUNT) : [];
    return resolveQuestion(analyzedQuestion, await Promise.all(contextQuestions.map(analyzeQuestion)));
  }

  /** Returns the matching documents, best first, or none when they explain too little of the question. */
  private async findDocuments(question: ResolvedQuestion, readableTiers: AccessTier[]): Promise<ScoredDocument[]> {
    const { concepts, contextConcepts } = question;
    // Only what the question itself names is required and judged, so that context cannot answer a new topic.
    const topicConcepts = concepts.every(({ isWeak }) => isWeak) ? contextConcepts : concepts;
    const documents = await scoreDocuments(this.manager, {
      concepts: [...concepts, ...contextConcepts],
      subjectConcepts: topicConcepts.filter(({ isWeak }) => !isWeak),
      readableTiers,
    });
    return (await isConfident(this.manager, { ...question, concepts: topicConcepts }, documents)) ? documents : [];
  }

  /** Returns the library items that match about as well as the best document and cite a section of `passages`. */
  private async loadGuidance(documents: ScoredDocument[], passages: Passage[]): Promise<Guidance[]> {
    const sections = new Set(passages.map(({ citation }) => getSectionCitation(citation)));
    const minScore = (documents[0]?.score ?? 0) * MIN_GUIDANCE_SHARE_OF_BEST_SCORE;
    const libraryDocuments = documents
      .filter(({ kind, score }) => kind === 'library' && score >= minScore)
      .filter(({ citations }) => citations.some((citation) => sections.has(getSectionCitation(citation))))
      .slice(0, MAX_GUIDANCE_COUNT);
    const ids = libraryDocuments.map(({ libraryItemId }) => libraryItemId);
    const items = await this.manager.findBy(LibraryItem, { id: In(ids) });
    return libraryDocuments.flatMap(({ libraryItemId, citations }) =>
      items
        .filter(({ id }) => id === libraryItemId)
        .map(({ id, title, summary, body }) => ({ libraryItemId: id, title, summary, body, citations })),
    );
  }
}
