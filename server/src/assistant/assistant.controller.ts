import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { pageQuerySchema, type PageQuery } from '../common/pagination.js';
import { IdParam, Returns, ReturnsNoContent, StrictRateLimit } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import {
  askQuestionRequestSchema,
  assistantSetupSchema,
  conversationPageSchema,
  conversationSchema,
  modelConsentRequestSchema,
  type AskQuestionRequest,
  type AssistantSetup,
  type ConversationPage,
  type ConversationResponse,
  type ModelConsentRequest,
} from './assistant.schemas.js';
import { ConversationsService } from './conversations.service.js';
import { SetupService } from './setup.service.js';

@Controller('assistant')
@Access('ai_eligible')
export class AssistantController {
  constructor(
    private readonly conversationsService: ConversationsService,
    private readonly setupService: SetupService,
  ) {}

  @Get('setup')
  @Returns(assistantSetupSchema)
  getAssistantSetup(@CurrentUser() user: User): Promise<AssistantSetup> {
    return this.setupService.getSetup(user.id);
  }

  @Put('model-consent')
  @ReturnsNoContent()
  saveModelConsent(
    @CurrentUser() user: User,
    @Body({ schema: modelConsentRequestSchema }) body: ModelConsentRequest,
  ): Promise<void> {
    return this.setupService.saveModelConsent(user.id, body.isGranted);
  }

  @Get('conversations')
  @Returns(conversationPageSchema)
  listConversations(
    @CurrentUser() user: User,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<ConversationPage> {
    return this.conversationsService.listConversations(user.id, query);
  }

  @Get('conversations/:conversationId')
  @Returns(conversationSchema)
  getConversation(@CurrentUser() user: User, @IdParam('conversationId') id: string): Promise<ConversationResponse> {
    return this.conversationsService.getConversation(user.id, id);
  }

  @Delete('conversations/:conversationId')
  @ReturnsNoContent()
  deleteConversation(@CurrentUser() user: User, @IdParam('conversationId') id: string): Promise<void> {
    return this.conversationsService.deleteConversation(user.id, id);
  }

  @Post('conversations/:conversationId/turns')
  @StrictRateLimit()
  @Returns(conversationSchema)
  askQuestion(
    @CurrentUser() user: User,
    @IdParam('conversationId') id: string,
    @Body({ schema: askQuestionRequestSchema }) body: AskQuestionRequest,
  ): Promise<ConversationResponse> {
    return this.conversationsService.askQuestion(user.id, id, body);
  }
}
