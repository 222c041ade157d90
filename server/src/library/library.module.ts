import { Module } from '@nestjs/common';
import { SourcesModule } from '../sources/sources.module.js';
import { ChecklistController } from './checklist.controller.js';
import { ChecklistService } from './checklist.service.js';
import { LibraryController } from './library.controller.js';
import { LibraryService } from './library.service.js';
import { SurveySummaryController } from './survey-summary/survey-summary.controller.js';
import { SurveySummaryService } from './survey-summary/survey-summary.service.js';

@Module({
  imports: [SourcesModule],
  controllers: [ChecklistController, LibraryController, SurveySummaryController],
  providers: [ChecklistService, LibraryService, SurveySummaryService],
  exports: [ChecklistService],
})
export class LibraryModule {}
