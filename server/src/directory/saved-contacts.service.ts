import { Injectable } from '@nestjs/common';
import { EntityManager, Not } from 'typeorm';
import { ConflictError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { acquireTransactionLock } from '../database/advisory-lock.js';
import { mapFacility } from './directory.schemas.js';
import { DirectoryService } from './directory.service.js';
import { SavedContact } from './saved-contact.entity.js';
import type { SaveContactRequest, SavedContactList, SavedContactResponse } from './saved-contacts.schemas.js';

/** The app reads all contacts in one response, for its bookmarks and its offline copy. */
export const MAX_CONTACT_COUNT = 500;

@Injectable()
export class SavedContactsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly directoryService: DirectoryService,
  ) {}

  /** Ordered by facility name, with which the search text starts. */
  async listSavedContacts(userId: string): Promise<SavedContactList> {
    const contacts = await this.manager.find(SavedContact, {
      where: { userId },
      relations: { facility: true },
      order: { facility: { searchText: 'ASC' }, id: 'ASC' },
    });
    const today = this.clock.getToday();
    return { items: contacts.map(({ id, note, facility }) => ({ id, note, facility: mapFacility(facility, today) })) };
  }

  async saveContact(userId: string, facilityId: string, { note }: SaveContactRequest): Promise<SavedContactResponse> {
    const facility = await this.directoryService.getFacility(facilityId);
    return this.manager.transaction(async (manager) => {
      await acquireTransactionLock(manager, `saved-contacts:${userId}`);
      if ((await manager.countBy(SavedContact, { userId, facilityId: Not(facilityId) })) >= MAX_CONTACT_COUNT) {
        throw new ConflictError('too_many_contacts', `The user already has ${MAX_CONTACT_COUNT} saved contacts`);
      }
      const [contact] = await manager.query<[Pick<SavedContact, 'id' | 'note'>]>(
        `INSERT INTO saved_contacts (user_id, facility_id, note, created_at) VALUES ($1, $2, COALESCE($3, ''), $4)
         ON CONFLICT (user_id, facility_id) DO UPDATE SET note = COALESCE($3, saved_contacts.note)
         RETURNING id, note`,
        [userId, facilityId, note, this.clock.getNow()],
      );
      return { ...contact, facility };
    });
  }

  async removeSavedContact(userId: string, facilityId: string): Promise<void> {
    await this.manager.delete(SavedContact, { userId, facilityId });
  }
}
