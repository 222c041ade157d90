import { Body, Controller, Delete, Get, Put, Query } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { pageQuerySchema, type PageQuery } from '../common/pagination.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import {
  saveContactRequestSchema,
  savedContactPageSchema,
  savedContactSchema,
  savedContactStateSchema,
  type SaveContactRequest,
  type SavedContactPage,
  type SavedContactResponse,
  type SavedContactState,
} from './saved-contacts.schemas.js';
import { SavedContactsService } from './saved-contacts.service.js';

@Controller('saved-contacts')
@Access('signed_in')
export class SavedContactsController {
  constructor(private readonly savedContactsService: SavedContactsService) {}

  @Get()
  @Returns(savedContactPageSchema)
  listSavedContacts(
    @CurrentUser() user: User,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<SavedContactPage> {
    return this.savedContactsService.listSavedContacts(user.id, query);
  }

  @Get(':facilityId')
  @Returns(savedContactStateSchema)
  getSavedContact(@CurrentUser() user: User, @IdParam('facilityId') facilityId: string): Promise<SavedContactState> {
    return this.savedContactsService.getSavedContact(user.id, facilityId);
  }

  @Put(':facilityId')
  @Returns(savedContactSchema)
  saveContact(
    @CurrentUser() user: User,
    @IdParam('facilityId') facilityId: string,
    @Body({ schema: saveContactRequestSchema }) body: SaveContactRequest,
  ): Promise<SavedContactResponse> {
    return this.savedContactsService.saveContact(user.id, facilityId, body);
  }

  @Delete(':facilityId')
  @ReturnsNoContent()
  removeSavedContact(@CurrentUser() user: User, @IdParam('facilityId') facilityId: string): Promise<void> {
    return this.savedContactsService.removeSavedContact(user.id, facilityId);
  }
}
