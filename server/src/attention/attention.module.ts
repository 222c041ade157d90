import { Module } from '@nestjs/common';
import { LibraryModule } from '../library/library.module.js';
import { AttentionController } from './attention.controller.js';
import { AttentionService } from './attention.service.js';

@Module({ imports: [LibraryModule], controllers: [AttentionController], providers: [AttentionService] })
export class AttentionModule {}
