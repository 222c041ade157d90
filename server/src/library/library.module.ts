import { Module } from '@nestjs/common';
import { SourcesModule } from '../sources/sources.module.js';
import { ChecklistController } from './checklist.controller.js';
import { ChecklistService } from './checklist.service.js';
import { LibraryController } from './library.controller.js';
import { LibraryService } from './library.service.js';

@Module({
  imports: [SourcesModule],
  controllers: [ChecklistController, LibraryController],
  providers: [ChecklistService, LibraryService],
  exports: [ChecklistService],
})
export class LibraryModule {}
