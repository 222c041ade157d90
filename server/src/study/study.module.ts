import { Module } from '@nestjs/common';
import { SourcesModule } from '../sources/sources.module.js';
import { AttemptsService } from './attempts.service.js';
import { QuestionsService } from './questions.service.js';
import { RecordingsController } from './recordings.controller.js';
import { RecordingsService } from './recordings.service.js';
import { StudyController } from './study.controller.js';

@Module({
  imports: [SourcesModule],
  controllers: [RecordingsController, StudyController],
  providers: [AttemptsService, QuestionsService, RecordingsService],
})
export class StudyModule {}
