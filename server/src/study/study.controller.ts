import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { Returns, ReturnsNoContent } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import { AttemptsService } from './attempts.service.js';
import { QuestionsService } from './questions.service.js';
import {
  recordAttemptsRequestSchema,
  sessionQuerySchema,
  studyProgressSchema,
  studyQuestionListSchema,
  type RecordAttemptsRequest,
  type SessionQuery,
  type StudyProgress,
  type StudyQuestionList,
} from './study.schemas.js';

@Controller('study')
export class StudyController {
  constructor(
    private readonly questionsService: QuestionsService,
    private readonly attemptsService: AttemptsService,
  ) {}

  @Get('sample-questions')
  @Access('public')
  @Returns(studyQuestionListSchema)
  listSampleQuestions(): Promise<StudyQuestionList> {
    return this.questionsService.listSampleQuestions();
  }

  @Get('session-questions')
  @Access('signed_in')
  @Returns(studyQuestionListSchema)
  selectSessionQuestions(
    @CurrentUser() user: User,
    @Query({ schema: sessionQuerySchema }) query: SessionQuery,
  ): Promise<StudyQuestionList> {
    return this.questionsService.selectSessionQuestions(user, query);
  }

  @Get('exam-questions')
  @Access('signed_in')
  @Returns(studyQuestionListSchema)
  selectExamQuestions(@CurrentUser() user: User): Promise<StudyQuestionList> {
    return this.questionsService.selectExamQuestions(user);
  }

  @Get('progress')
  @Access('signed_in')
  @Returns(studyProgressSchema)
  getStudyProgress(@CurrentUser() user: User): Promise<StudyProgress> {
    return this.questionsService.getProgress(user);
  }

  @Post('attempts')
  @Access('signed_in')
  @ReturnsNoContent()
  recordStudyAttempts(
    @CurrentUser() user: User,
    @Body({ schema: recordAttemptsRequestSchema }) body: RecordAttemptsRequest,
  ): Promise<void> {
    return this.attemptsService.recordAttempts(user.id, body);
  }
}
