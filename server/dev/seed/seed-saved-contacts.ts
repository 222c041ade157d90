import { subDays } from 'date-fns';
import { SavedContact } from '../../src/directory/saved-contact.entity.js';
import type { SeedContext } from './seed-context.js';

const UNCLAIMED_FACILITY_NOTES = ['Toured in the fall. Quiet street, all ground floor.', 'Call before noon.', ''];

export async function seedSavedContacts(context: SeedContext): Promise<void> {
  const { manager, now, users, workspaces, unclaimedFacilities } = context;
  const contacts = [
    { facilityId: workspaces.casaMirasol.facility.id, note: 'Spanish-speaking staff. Answers the same day.' },
    { facilityId: workspaces.egretPointe.facility.id, note: 'Tours on Tuesdays and Thursdays. Allows small pets.' },
    ...UNCLAIMED_FACILITY_NOTES.map((note, index) => ({ facilityId: unclaimedFacilities[index]?.id, note })),
  ];
  await manager.insert(
    SavedContact,
    contacts.map((contact, index) => ({ ...contact, userId: users.agent.id, createdAt: subDays(now, 3 + index * 9) })),
  );
}
