import { Body, Controller, Delete, Get, Put } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import {
  saveContactRequestSchema,
  savedContactListSchema,
  savedContactSchema,
  type SaveContactRequest,
  type SavedContactList,
  type SavedContactResponse,
} from './saved-contacts.schemas.js';
import { SavedContactsService } from './saved-contacts.service.js';

@Controller('saved-contacts')
@Access('signed_in')
export class SavedContactsController {
  constructor(private readonly savedContactsService: SavedContactsService) {}

  @Get()
  @Returns(savedContactListSchema)
  listSavedContacts(@CurrentUser() user: User): Promise<SavedContactList> {
    return this.savedContactsService.listSavedContacts(user.id);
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
