import { Module } from '@nestjs/common';
import { DirectoryController } from './directory.controller.js';
import { DirectoryService } from './directory.service.js';
import { FacilitySearchService } from './facility-search.service.js';
import { SavedContactsController } from './saved-contacts.controller.js';
import { SavedContactsService } from './saved-contacts.service.js';
import { SearchIndexService } from './search-index.service.js';

@Module({
  controllers: [DirectoryController, SavedContactsController],
  providers: [DirectoryService, FacilitySearchService, SavedContactsService, SearchIndexService],
  exports: [DirectoryService],
})
export class DirectoryModule {}
