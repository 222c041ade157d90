import { Controller, Get, Put, Query } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { ContentIdParam, Returns, ReturnsNoContent } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import {
  libraryQuerySchema,
  librarySchema,
  libraryVersionSchema,
  type Library,
  type LibraryQuery,
  type LibraryVersion,
} from './library.schemas.js';
import { LibraryService } from './library.service.js';

@Controller('library')
@Access('signed_in')
export class LibraryController {
  constructor(private readonly libraryService: LibraryService) {}

  @Get('content')
  @Returns(librarySchema)
  downloadLibrary(
    @CurrentUser() user: User,
    @Query({ schema: libraryQuerySchema }) query: LibraryQuery,
  ): Promise<Library> {
    return this.libraryService.downloadLibrary(user, query);
  }

  @Get('version')
  @Returns(libraryVersionSchema)
  getLibraryVersion(
    @CurrentUser() user: User,
    @Query({ schema: libraryQuerySchema }) query: LibraryQuery,
  ): Promise<LibraryVersion> {
    return this.libraryService.getLibraryVersion(user, query);
  }

  @Put('reads/:itemId')
  @ReturnsNoContent()
  markLawWatchRead(@CurrentUser() user: User, @ContentIdParam('itemId') itemId: string): Promise<void> {
    return this.libraryService.markLawWatchRead(user.id, itemId);
  }
}
