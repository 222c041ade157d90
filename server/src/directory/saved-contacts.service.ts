import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { buildPage, decodeCursor, PAGE_SIZE, textSortKeySchema, type PageQuery } from '../common/pagination.js';
import { mapFacility } from './directory.schemas.js';
import { DirectoryService } from './directory.service.js';
import { SavedContact } from './saved-contact.entity.js';
import type {
  SaveContactRequest,
  SavedContactPage,
  SavedContactResponse,
  SavedContactState,
} from './saved-contacts.schemas.js';

@Injectable()
export class SavedContactsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly directoryService: DirectoryService,
  ) {}

  /** Ordered by facility name, with which the search text starts. */
  async listSavedContacts(userId: string, { cursor }: PageQuery): Promise<SavedContactPage> {
    const builder = this.createContactsQuery(userId);
    if (cursor) {
      builder.andWhere('(facility.search_text, contact.id) > (:sortKey, :id)', decodeCursor(cursor, textSortKeySchema));
    }
    const contacts = await builder
      .orderBy('facility.searchText')
      .addOrderBy('contact.id')
      .limit(PAGE_SIZE + 1)
      .getMany();
    const { items, nextCursor } = buildPage(contacts, ({ facility }) => facility.searchText);
    return { items: items.map((contact) => this.mapContact(contact)), nextCursor };
  }

  async getSavedContact(userId: string, facilityId: string): Promise<SavedContactState> {
    const contact = await this.createContactsQuery(userId).andWhere({ facilityId }).getOne();
    return { contact: contact && this.mapContact(contact) };
  }

  async saveContact(userId: string, facilityId: string, { note }: SaveContactRequest): Promise<SavedContactResponse> {
    const facility = await this.directoryService.getFacility(facilityId);
    const [contact] = await this.manager.query<[Pick<SavedContact, 'id' | 'note'>]>(
      `INSERT INTO saved_contacts (user_id, facility_id, note, created_at) VALUES ($1, $2, COALESCE($3, ''), $4)
       ON CONFLICT (user_id, facility_id) DO UPDATE SET note = COALESCE($3, saved_contacts.note)
       RETURNING id, note`,
      [userId, facilityId, note, this.clock.getNow()],
    );
    return { ...contact, facility };
  }

  async removeSavedContact(userId: string, facilityId: string): Promise<void> {
    await this.manager.delete(SavedContact, { userId, facilityId });
  }

  private createContactsQuery(userId: string) {
    return this.manager
      .createQueryBuilder(SavedContact, 'contact')
      .innerJoinAndSelect('contact.facility', 'facility')
      .where({ userId });
  }

  private mapContact({ id, note, facility }: SavedContact): SavedContactResponse {
    return { id, note, facility: mapFacility(facility, this.clock.getToday()) };
  }
}
