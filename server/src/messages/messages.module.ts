import { Module } from '@nestjs/common';
import { MessagesController } from './messages.controller.js';
import { MessagesService } from './messages.service.js';
import { ThreadsService } from './threads.service.js';
import { UnreadMailService } from './unread-mail.service.js';

@Module({ controllers: [MessagesController], providers: [MessagesService, ThreadsService, UnreadMailService] })
export class MessagesModule {}
