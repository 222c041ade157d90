import { Module } from '@nestjs/common';
import { SourcesModule } from '../sources/sources.module.js';
import { AnswersService } from './answers.service.js';
import { AssistantController } from './assistant.controller.js';
import { ConversationsService } from './conversations.service.js';
import { ChatCompletionsClient } from './model/chat-completions.client.js';
import { RetrievalModule } from './retrieval/retrieval.module.js';
import { SetupService } from './setup.service.js';

@Module({
  imports: [RetrievalModule, SourcesModule],
  controllers: [AssistantController],
  providers: [AnswersService, ChatCompletionsClient, ConversationsService, SetupService],
})
export class AssistantModule {}
