import { Injectable } from '@nestjs/common';
import { EntityManager, IsNull, type SelectQueryBuilder } from 'typeorm';
import { ForbiddenError } from '../common/api-error.js';
import { buildNotReportedSql } from '../reports/report-visibility.js';
import { SourcesService } from '../sources/sources.service.js';
import type { User } from '../users/user.entity.js';
import { LatestAttempt } from './latest-attempt.entity.js';
import { Question, TOPICS } from './question.entity.js';
import {
  EXAM_QUESTION_COUNT,
  type SessionQuery,
  type StudyProgress,
  type StudyQuestionList,
  type TopicProgress,
} from './study.schemas.js';

const SAMPLE_QUESTION_COUNT = 3;
const IS_OPEN_SQL = '(question.is_free OR :hasAccess)';
const MISSED_THEN_UNSEEN_SQL =
  'CASE WHEN NOT latest.is_correct THEN 0 WHEN latest.is_correct IS NULL THEN 1 ELSE 2 END';

@Injectable()
export class QuestionsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly sourcesService: SourcesService,
  ) {}

  /** A free question replaces a sample that is hidden or retired, so that a guest still gets three. */
  async listSampleQuestions(): Promise<StudyQuestionList> {
    const questions = await this.manager.find(Question, {
      where: { isFree: true, isHidden: false, retiredAt: IsNull() },
      order: { isSample: 'DESC', topic: 'ASC', id: 'ASC' },
      take: SAMPLE_QUESTION_COUNT,
    });
    return this.buildQuestionList(questions);
  }

  /** Returns missed questions, then unseen ones in random order, then those answered longest ago. */
  async selectSessionQuestions(user: User, { scope, questionCount }: SessionQuery): Promise<StudyQuestionList> {
    const query = this.createQuestionsQuery(user).andWhere(IS_OPEN_SQL);
    if (scope === 'missed') query.andWhere('NOT latest.is_correct');
    else if (scope !== 'all') query.andWhere('question.topic = :scope', { scope });
    const questions = await query
      .orderBy(MISSED_THEN_UNSEEN_SQL)
      .addOrderBy('latest.answered_at')
      .addOrderBy('random()')
      .limit(Number(questionCount))
      .getMany();
    return this.buildQuestionList(questions);
  }

  /** Takes one random question from each topic per round, which spreads the exam evenly over the topics. */
  async selectExamQuestions(user: User): Promise<StudyQuestionList> {
    if (!user.examPrepAccess) throw new ForbiddenError('The practice exam requires examPrepAccess');
    const questions = await this.createQuestionsQuery(user)
      .orderBy('row_number() OVER (PARTITION BY question.topic ORDER BY random())')
      .addOrderBy('random()')
      .limit(EXAM_QUESTION_COUNT)
      .getMany();
    return this.buildQuestionList(questions);
  }

  async getProgress(user: User): Promise<StudyProgress> {
    const rows = await this.createQuestionsQuery(user)
      .select('question.topic', 'topic')
      .addSelect(`CAST(count(*) FILTER (WHERE ${IS_OPEN_SQL}) AS int)`, 'questionCount')
      .addSelect(`CAST(count(*) FILTER (WHERE NOT ${IS_OPEN_SQL}) AS int)`, 'lockedCount')
      .addSelect(`CAST(count(latest.is_correct) FILTER (WHERE ${IS_OPEN_SQL}) AS int)`, 'seenCount')
      .addSelect(`CAST(count(*) FILTER (WHERE ${IS_OPEN_SQL} AND latest.is_correct) AS int)`, 'correctCount')
      .groupBy('question.topic')
      .getRawMany<TopicProgress>();
    const zeroCounts = { questionCount: 0, lockedCount: 0, seenCount: 0, correctCount: 0 };
    return { topics: TOPICS.map((topic) => rows.find((row) => row.topic === topic) ?? { topic, ...zeroCounts }) };
  }

  /** Selects the current questions that `user` has not reported, locked ones included, with the latest attempt. */
  private createQuestionsQuery(user: User): SelectQueryBuilder<Question> {
    return this.manager
      .createQueryBuilder(Question, 'question')
      .leftJoin(LatestAttempt, 'latest', 'latest.question_id = question.id AND latest.user_id = :viewerId')
      .where({ isHidden: false, retiredAt: IsNull() })
      .andWhere(buildNotReportedSql('question', 'question.id'))
      .setParameters({ viewerId: user.id, hasAccess: user.examPrepAccess });
  }

  private async buildQuestionList(questions: Question[]): Promise<StudyQuestionList> {
    const citations = await this.sourcesService.resolveCitations(questions);
    return { items: questions.map((question, index) => ({ ...question, citations: citations[index] ?? [] })) };
  }
}
